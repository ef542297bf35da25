export function SpeedTestScreen() {
  return null;
}
