import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';

import { useSurfaceStyle } from './useSurfaceStyle';

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.card, useSurfaceStyle(), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
});
