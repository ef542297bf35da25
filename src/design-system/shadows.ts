import type { ViewStyle } from 'react-native';

import { createTint } from './colors';

/** The soft light under a primary button or a floating element. */
export function createGlow(color: string): ViewStyle {
  return { boxShadow: `0 6px 20px ${createTint(color, 0.22)}` };
}

/** The ring of light around a network node. */
export function createHalo(color: string): ViewStyle {
  return { boxShadow: `0 0 0 6px ${createTint(color)}` };
}
