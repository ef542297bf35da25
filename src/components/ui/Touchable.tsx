import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: ViewProps['style'];
  isDisabled?: boolean;
}

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, isDisabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
