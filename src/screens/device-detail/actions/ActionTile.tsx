import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useSurfaceStyle } from '@/components/ui/useSurfaceStyle';
import type { ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

interface ActionTileProps extends Pick<
  TouchableProps,
  'accessibilityRole' | 'aria-checked' | 'aria-label'
> {
  icon: LucideIcon;
  iconColor?: ColorName;
  isFilled?: boolean;
  label: string;
  onPress: () => void;
}

/** Starts a write, so it is disabled while the gateway is not live. */
export function ActionTile({ icon, iconColor, isFilled, label, ...props }: ActionTileProps) {
  const surfaceStyle = useSurfaceStyle();
  const isLive = useNetwork(selectIsLive);
  return (
    <Touchable
      isDisabled={!isLive}
      style={[layoutStyles.centered, styles.tile, surfaceStyle]}
      {...props}
    >
      <Icon icon={icon} color={iconColor} isFilled={isFilled} />
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  label: { maxWidth: '94%' },
});
