import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { OrbitIllustration, type OrbitIllustrationProps } from './OrbitIllustration';
import { useIllustrationSize } from './useIllustrationSize';

interface EmptyStateProps extends Pick<OrbitIllustrationProps, 'icon' | 'color' | 'satellites'> {
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
}

/** With `satellites` it suits a whole screen; without, a part of one, such as "no results". */
export function EmptyState({ title, message, children, ...illustrationProps }: EmptyStateProps) {
  const size = useIllustrationSize(illustrationProps.satellites ? 270 : 170);
  return (
    <View style={styles.container}>
      <OrbitIllustration size={size} {...illustrationProps} />
      <AppText accessibilityRole="header" variant="heading" isCentered style={styles.spaced}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.spaced}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  spaced: { marginTop: spacing.md, gap: spacing.sm },
});
