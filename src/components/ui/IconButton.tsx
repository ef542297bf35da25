import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { MIN_TOUCH_SIZE } from '@/design-system/spacing';

import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';
import { useSurfaceStyle } from './useSurfaceStyle';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `outlined` stands on the background; `plain` sits inside a row or field. */
  variant?: 'outlined' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
  ...iconProps
}: IconButtonProps) {
  const surfaceStyle = useSurfaceStyle();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[layoutStyles.centered, styles.button, variant === 'outlined' && surfaceStyle]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.round },
});
