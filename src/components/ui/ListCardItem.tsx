import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/design-system/radius';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that the rows of a virtualised list look like one card. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.border },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isLast && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  separator: { height: 1, marginHorizontal: spacing.lg },
});
