import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { createTint, type ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { StatusDot } from './StatusDot';

export interface PillProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  hasDot?: boolean;
  /** As tall as one line of a row title. */
  isSmall?: boolean;
}

export function Pill({ label, color = 'textSecondary', icon, hasDot, isSmall }: PillProps) {
  const backgroundColor = createTint(useColors()[color]);
  return (
    <View
      style={[layoutStyles.compactRow, styles.pill, isSmall && styles.small, { backgroundColor }]}
    >
      {hasDot && <StatusDot color={color} />}
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText variant="pill" color={color} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: radius.tile },
  small: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
