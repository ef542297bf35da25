import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const typography = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  rowTitle: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
/** For text that is large already, and for labels inside a drawing of fixed size. */
export const LIMITED_FONT_SCALE = 1.4;
