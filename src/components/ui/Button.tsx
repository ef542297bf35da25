import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { createTint, type ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { createGlow } from '@/design-system/shadows';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { labelColor: 'onAccent', fillColor: 'accent', fillOpacity: 1 },
  secondary: { labelColor: 'text', fillColor: 'surfaceRaised', fillOpacity: 1 },
  tinted: { labelColor: 'accent', fillColor: 'accent', fillOpacity: 0.12 },
  destructive: { labelColor: 'danger', fillColor: 'danger', fillOpacity: 0.12 },
} satisfies Record<string, { labelColor: ColorName; fillColor: ColorName; fillOpacity: number }>;

interface ButtonProps extends Pick<TouchableProps, 'isDisabled' | 'style' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** A lower, rounder shape for headers and notices. */
  isCompact?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isCompact,
  style,
  ...touchableProps
}: ButtonProps) {
  const colors = useColors();
  // A dimmed accent fill would still draw the eye to a button that does nothing.
  const shownVariant = variant === 'primary' && touchableProps.isDisabled ? 'secondary' : variant;
  const { labelColor, fillColor, fillOpacity } = VARIANTS[shownVariant];
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: createTint(colors[fillColor], fillOpacity) },
        shownVariant === 'primary' && createGlow(colors.accent),
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} size={18} />}
      <AppText variant="button" color={labelColor} isCentered style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radius.card },
});
