import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SecurityEvent } from '@/api/gateway/generated/types';
import { formatReportDay } from '@/components/network/reportFormatters';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SelectableBarChart } from '@/components/ui/SelectableBarChart';
import { summarizeWeek } from '@/domain/securityEvents';
import { useFormatters } from '@/hooks/useFormatters';

import { Rankings } from './Rankings';

const CHART_HEIGHT = 56;
const COUNT_NAMES = ['siteCount', 'intrusionCount', 'deviceCount'] as const;

interface WeeklySummaryProps {
  events: SecurityEvent[];
  todayStartMs: number;
  /** Whether events older than those in `events` can be missing. */
  canBeTruncated: boolean;
}

export function WeeklySummary({ events, todayStartMs, canBeTruncated }: WeeklySummaryProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const summary = summarizeWeek(events, todayStartMs);
  const isLowerBound = canBeTruncated && !summary.hasEarlierEvents;

  function formatEventCount(count: number): string {
    const value = formatCount(count);
    return isLowerBound ? t('security.summary.lowerBound', { value }) : value;
  }

  const peakCount = Math.max(...summary.days.map((day) => day.count));
  const bars = summary.days.map(({ dayStartMs, count }) => ({
    value: count,
    title: formatReportDay(dayStartMs, 'weekdayAndDate'),
    valueText: t('security.summary.barValue', { value: formatEventCount(count) }),
  }));

  return (
    <Card>
      <View>
        <AppText accessibilityRole="header" variant="secondary" color="textSecondary">
          {t('security.summary.title')}
        </AppText>
        <View style={layoutStyles.wrappingRow}>
          {COUNT_NAMES.map((name) => {
            const value = formatEventCount(summary[name]);
            const label = t(`security.summary.${name}`, { count: summary[name] });
            return (
              <View
                key={name}
                accessible
                role="group"
                aria-label={`${value} ${label}`}
                style={styles.count}
              >
                <AppText variant="title">{value}</AppText>
                <AppText variant="secondary" color="textSecondary">
                  {label}
                </AppText>
              </View>
            );
          })}
        </View>
      </View>
      {isLowerBound && (
        <AppText variant="secondary" color="textSecondary">
          {t('security.summary.partial')}
        </AppText>
      )}
      {peakCount > 0 && (
        <>
          <SelectableBarChart
            summary={t('security.summary.chart', { peak: formatEventCount(peakCount) })}
            bars={bars}
            columnLabels={summary.days.map((day) => formatReportDay(day.dayStartMs, 'weekday'))}
            color="info"
            height={CHART_HEIGHT}
            formatTick={formatCount}
          />
          <Rankings
            topSites={summary.topSites}
            topDevices={summary.topDevices}
            formatCount={formatEventCount}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '28%' },
});
