import { StyleSheet } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';

export interface TextButtonProps extends Pick<TouchableProps, 'isDisabled' | 'aria-label'> {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isSmall?: boolean;
}

export function TextButton({ label, color = 'accent', isSmall, ...props }: TextButtonProps) {
  return (
    <Touchable style={[layoutStyles.centered, styles.button]} {...props}>
      <AppText variant={isSmall ? 'label' : 'button'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
