import { use } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { SheetContext } from './sheetContext';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: ViewProps['style'];
  isDisabled?: boolean;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, isDisabled, onPress, ...pressableProps }: TouchableProps) {
  const sheet = use(SheetContext);
  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled}
      // The second tap of a double tap lands on a sheet that is already sliding away.
      onPress={(event) => (sheet === null || sheet.isOpen()) && onPress?.(event)}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
