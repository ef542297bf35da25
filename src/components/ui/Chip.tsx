import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { createTint } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of choices. Without it, the chip is a button. */
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const colors = useColors();
  const labelColor = isSelected ? 'accent' : 'text';
  const fillStyle = isSelected
    ? { backgroundColor: createTint(colors.accent), borderColor: colors.accent }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.border };
  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[layoutStyles.compactRow, styles.chip, fillStyle]}>
        {icon && <Icon icon={icon} color={labelColor} size={16} />}
        <AppText variant="label" color={labelColor} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
