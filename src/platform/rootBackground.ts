import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { darkColors, lightColors } from '@/design-system/colors';

function applyRootBackground(): void {
  const colors = Appearance.getColorScheme() === 'dark' ? darkColors : lightColors;
  void setBackgroundColorAsync(colors.background);
}

/** The native root view shows during screen and keyboard transitions, so it follows the theme. */
export function synchronizeRootBackground(): void {
  applyRootBackground();
  Appearance.addChangeListener(applyRootBackground);
}
