import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { spacing } from '@/design-system/spacing';

/** The explanation or error beneath a control, aligned with the label above it. */
export function FieldMessage({ message, isError }: { message: string; isError?: boolean }) {
  return (
    <View style={styles.inset}>
      {isError ? (
        <FieldError message={message} />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
});
