import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system/spacing';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** An avatar or icon before the title. */
  leading?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading }: SheetHeaderProps) {
  return (
    <View style={[layoutStyles.row, styles.header]}>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText accessibilityRole="header" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
});
