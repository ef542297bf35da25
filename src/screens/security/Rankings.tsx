import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useReportedDevice } from '@/components/network/useReportedDevice';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import type { ValueCount } from '@/domain/securityEvents';

/** At the default text size. The columns stack when they do not fit side by side. */
const MIN_COLUMN_WIDTHS = { topSites: 170, topDevices: 115 };

interface RankingsProps {
  topSites: ValueCount[];
  topDevices: ValueCount[];
  formatCount: (count: number) => string;
}

/** The websites and devices with the most events. */
export function Rankings({ formatCount, ...rankings }: RankingsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  function renderColumn(name: keyof typeof rankings, renderValue: (value: string) => ReactNode) {
    if (rankings[name].length === 0) return null;
    return (
      <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTHS[name] * fontScale }]}>
        <AppText accessibilityRole="header" variant="pill" color="textSecondary">
          {t(`security.summary.${name}`)}
        </AppText>
        {rankings[name].map(({ value, count }) => (
          <View key={value} accessible role="group" style={layoutStyles.compactRow}>
            <AppText variant="secondary" numberOfLines={1} style={layoutStyles.fill}>
              {renderValue(value)}
            </AppText>
            <AppText variant="label" isTabular>
              {formatCount(count)}
            </AppText>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={[styles.columns, { borderColor: colors.border }]}>
      {renderColumn('topSites', (hostName) => hostName)}
      {renderColumn('topDevices', (mac) => (
        <DeviceName mac={mac} />
      ))}
    </View>
  );
}

function DeviceName({ mac }: { mac: string }) {
  return useReportedDevice(mac).name;
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
