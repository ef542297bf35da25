import { StyleSheet, View, type TextInputProps } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';
import { layoutStyles } from './layoutStyles';

// `ascii-capable` is the only setting that turns off the smart quotes of iOS.
const VERBATIM_INPUT_PROPS: TextInputProps = {
  keyboardType: 'ascii-capable',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  hint?: string;
  /** Stops the keyboard from correcting codes, addresses and passwords. */
  isVerbatim?: boolean;
}

export function TextField({ label, error, hint, isVerbatim, ...inputProps }: TextFieldProps) {
  return (
    <View style={layoutStyles.compactStack}>
      <AppText variant="label" color="textSecondary" style={styles.inset}>
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        {...(isVerbatim && VERBATIM_INPUT_PROPS)}
        {...inputProps}
      />
      {Boolean(error || hint) && (
        <View style={styles.inset}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <AppText variant="secondary" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
