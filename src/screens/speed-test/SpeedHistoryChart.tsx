import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CurveType, LineChart } from 'react-native-gifted-charts';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusDot } from '@/components/ui/StatusDot';
import { CHART_TOP_INSET, useChartAxes } from '@/components/ui/useChartAxes';
import { spacing } from '@/design-system/spacing';
import { useColors } from '@/design-system/useColors';
import { getAxisTicks } from '@/domain/chartScale';
import { useFormatters } from '@/hooks/useFormatters';

import { PHASE_COLORS } from './gaugeAppearance';

const CHART_HEIGHT = 96;
const POINT_RADIUS = 3;
const AREA_OPACITY = 0.2;
/** Above this count, the points would hide the line. */
const MAX_MARKED_POINT_COUNT = 16;
const SERIES = [
  { phase: 'download', field: 'downMbps' },
  { phase: 'upload', field: 'upMbps' },
] as const;

/** Plots successful `tests`, oldest first. It renders nothing for fewer than two. */
export function SpeedHistoryChart({ tests }: { tests: SpeedTestResult[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatCount, formatDay, formatRate } = useFormatters();
  const downRatesMbps = tests.map((test) => test.downMbps);
  const ticks = getAxisTicks(Math.max(0, ...downRatesMbps, ...tests.map((test) => test.upMbps)));
  const { axisProps, axisWidth, plotWidth, measureContainer } = useChartAxes(ticks, formatCount);

  const [firstTest, ...laterTests] = tests;
  const lastTest = laterTests.at(-1);
  if (!firstTest || !lastTest) return null;

  const dataSet = SERIES.map(({ phase, field }) => {
    const color = colors[PHASE_COLORS[phase]];
    return {
      data: tests.map((test) => ({
        value: test[field],
        hideDataPoint: tests.length > MAX_MARKED_POINT_COUNT && test !== lastTest,
      })),
      color,
      dataPointsColor: color,
      dataPointsRadius: POINT_RADIUS,
      startFillColor: color,
      endFillColor: color,
      startOpacity: AREA_OPACITY,
      endOpacity: 0,
    };
  });
  const summary = t('speedTest.history.chartSummary', {
    count: tests.length,
    lowest: formatRate(Math.min(...downRatesMbps)),
    highest: formatRate(Math.max(...downRatesMbps)),
  });

  return (
    <Card accessible accessibilityRole="image" aria-label={summary} style={styles.card}>
      <View style={layoutStyles.row}>
        <AppText variant="axis" color="textSecondary" style={layoutStyles.fill}>
          {t('format.rateUnit')}
        </AppText>
        {SERIES.map(({ phase }) => (
          <View key={phase} style={layoutStyles.compactRow}>
            <StatusDot color={PHASE_COLORS[phase]} />
            <AppText variant="axis" color="textSecondary">
              {t(`network.${phase}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View testID="history-plot" onLayout={measureContainer} style={styles.plot}>
        {plotWidth > 0 && (
          <LineChart
            {...axisProps}
            dataSet={dataSet}
            height={CHART_HEIGHT}
            initialSpacing={spacing.xs}
            spacing={(plotWidth - 2 * spacing.xs) / laterTests.length}
            areaChart
            curved
            curveType={CurveType.QUADRATIC}
          />
        )}
      </View>
      <View style={[layoutStyles.wrappingRow, { marginLeft: axisWidth }]}>
        {[firstTest, lastTest].map((test) => (
          <AppText key={test.id} variant="axis" color="textSecondary">
            {formatDay(test.startedAt)}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chart's views extend below the card, where they would intercept touches.
  card: { gap: spacing.sm, pointerEvents: 'box-only' },
  plot: { height: CHART_TOP_INSET + CHART_HEIGHT },
});
