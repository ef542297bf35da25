import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'isDisabled' | 'accessibilityRole' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  /** An avatar in place of `icon`. */
  leading?: ReactNode;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** A pill or value after the titles. It moves below them when it does not fit. */
  badge?: ReactNode;
  /** Replaces the chevron. It may hold a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  icon,
  iconColor,
  badge,
  trailing,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View style={layoutStyles.shrink}>
          <AppText variant="rowTitle">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress) return <View style={[layoutStyles.row, styles.row]}>{content}</View>;

  return (
    <Touchable style={[layoutStyles.row, styles.row]} {...props}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
