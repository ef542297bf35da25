export function WifiSettingsScreen() {
  return null;
}
