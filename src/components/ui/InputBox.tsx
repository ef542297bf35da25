import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { MAX_FONT_SCALE, typography } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';

import { SheetContext } from './sheetContext';
import { useSurfaceStyle } from './useSurfaceStyle';
import { useTypedText } from './useTypedText';

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input of `TextField` and `SearchField`. */
export function InputBox({ hasError, leading, trailing, style, ...inputProps }: InputBoxProps) {
  const colors = useColors();
  const surfaceStyle = useSurfaceStyle();
  const [isFocused, setIsFocused] = useState(false);
  const textProps = useTypedText(inputProps);
  // A sheet moves above the keyboard only for its own input component.
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <View
      style={[
        styles.box,
        Boolean(trailing) && styles.boxWithTrailing,
        surfaceStyle,
        isFocused && { borderColor: colors.accent },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {leading}
      <Input
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: inputProps.readOnly ? colors.textSecondary : colors.text },
          style,
        ]}
        {...inputProps}
        {...textProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderRadius: radius.button,
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.rowTitle.fontSize,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
