import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';

const VARIANTS_WITH_LIMITED_SCALE: TextVariant[] = ['display', 'title', 'heading', 'axis'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, so that a changing number does not shift its neighbours. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        VARIANTS_WITH_LIMITED_SCALE.includes(variant) ? LIMITED_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
