export function AddExtenderScreen() {
  return null;
}
