import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system/spacing';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  /** Puts its two children at opposite ends, and on two lines when they do not fit on one. */
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  stack: { gap: spacing.md },
  compactStack: { gap: spacing.sm },
});
