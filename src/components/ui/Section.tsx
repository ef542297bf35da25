import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { layoutStyles } from './layoutStyles';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={layoutStyles.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already spaces it from the card above.
  section: { marginTop: -spacing.xs },
});
