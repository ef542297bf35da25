export function GuestAccessScreen() {
  return null;
}
