import type { ViewStyle } from 'react-native';

import { useColors } from '@/design-system/useColors';

/** The fill and border that cards, fields and outlined controls share. */
export function useSurfaceStyle(): ViewStyle {
  const colors = useColors();
  return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
}
