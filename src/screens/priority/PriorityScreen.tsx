export function PriorityScreen() {
  return null;
}
