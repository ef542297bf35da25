export function DeviceDetailScreen() {
  return null;
}
