import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { StatusDot } from './StatusDot';

/** With less room than this at 100 % text, `trailing` moves below the titles. */
const MIN_TITLES_WIDTH = 110;

interface LargeHeaderProps {
  title: string;
  subtitle?: string;
  /** Marks the subtitle as a live value. */
  hasLiveDot?: boolean;
  trailing?: ReactNode;
}

/** The title of a tab. */
export function LargeHeader({ title, subtitle, hasLiveDot, trailing }: LargeHeaderProps) {
  const { fontScale } = useWindowDimensions();
  const titleVariant = useIsCompactLayout() ? 'heading' : 'title';
  return (
    <View style={[layoutStyles.wrappingRow, styles.header]}>
      <View style={[styles.titles, { flexBasis: MIN_TITLES_WIDTH * fontScale }]}>
        <AppText accessibilityRole="header" variant={titleVariant} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <View style={layoutStyles.compactRow}>
            {hasLiveDot && <StatusDot color="accent" />}
            <AppText variant="secondary" color="textSecondary" style={layoutStyles.shrink}>
              {subtitle}
            </AppText>
          </View>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
  trailing: { flexDirection: 'row', gap: spacing.sm },
});
