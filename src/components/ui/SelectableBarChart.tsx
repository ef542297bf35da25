import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { createTint, type ColorName } from '@/design-system/colors';
import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { getAxisTicks } from '@/domain/chartScale';

import { AppText } from './AppText';
import { BarSelector } from './BarSelector';
import { layoutStyles } from './layoutStyles';
import { CHART_TOP_INSET, useChartAxes } from './useChartAxes';

const BAR_WIDTH_RATIO = 0.64;
const MAX_BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;
const UNSELECTED_BAR_OPACITY = 0.4;
const AXIS_LABEL_WIDTH = 56;
const AXIS_LABEL_ROW_HEIGHT = 22;

interface ChartBar {
  value: number;
  /** The bar's hour or day, shown with `valueText` while it is selected. */
  title: string;
  valueText: string;
}

interface SelectableBarChartProps {
  /** Read by screen readers. */
  summary: string;
  bars: ChartBar[];
  /** One entry per column, null for no label. Columns beyond `bars` stay empty. */
  columnLabels: (string | null)[];
  color: ColorName;
  height: number;
  minTickStep?: number;
  formatTick: (value: number) => string;
}

/** A bar chart that shows the value of the selected bar, which is the last one at first. */
export function SelectableBarChart({
  summary,
  bars,
  columnLabels,
  color,
  height,
  minTickStep,
  formatTick,
}: SelectableBarChartProps) {
  const colors = useColors();
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const ticks = getAxisTicks(Math.max(0, ...bars.map((bar) => bar.value)), minTickStep);
  const { axisProps, axisWidth, plotWidth, measureContainer } = useChartAxes(ticks, formatTick);

  const selectedIndex = Math.min(requestedIndex, bars.length - 1);
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) return null;

  // The outer bars touch the ends of the plot, so there is one gap fewer than there are columns.
  const columnWidth = plotWidth / (columnLabels.length - 1 + BAR_WIDTH_RATIO);
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const gapWidth = columnWidth - barWidth;
  const getColumnCenter = (index: number) => (index + 0.5) * columnWidth;
  const minVisibleValue = (axisProps.maxValue * MIN_BAR_HEIGHT) / height;
  const chartData = bars.map(({ value }, index) => ({
    value: value > 0 ? Math.max(value, minVisibleValue) : 0,
    frontColor: createTint(colors[color], index === selectedIndex ? 1 : UNSELECTED_BAR_OPACITY),
  }));
  const markerStyle = {
    left: getColumnCenter(selectedIndex),
    height: CHART_TOP_INSET + height * (1 - selectedBar.value / axisProps.maxValue),
    backgroundColor: createTint(colors[color], UNSELECTED_BAR_OPACITY),
  };

  return (
    <View testID="bar-chart" onLayout={measureContainer}>
      <View aria-hidden style={[styles.tooltipRow, { marginLeft: axisWidth }]}>
        <View style={{ flexGrow: selectedIndex }} />
        <View
          style={[layoutStyles.shrink, styles.tooltip, { backgroundColor: colors.surfaceRaised }]}
        >
          <AppText variant="pill" color="textSecondary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {selectedBar.title}
          </AppText>
          <AppText variant="pill" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {selectedBar.valueText}
          </AppText>
        </View>
        <View style={{ flexGrow: columnLabels.length - 1 - selectedIndex }} />
      </View>
      <View style={{ height: CHART_TOP_INSET + height + AXIS_LABEL_ROW_HEIGHT }}>
        {plotWidth > 0 && (
          <View aria-hidden style={styles.plot}>
            <BarChart
              {...axisProps}
              data={chartData}
              height={height}
              barWidth={barWidth}
              barBorderRadius={Math.min(MAX_BAR_RADIUS, barWidth / 3)}
              spacing={gapWidth}
              initialSpacing={0}
              disablePress
            />
          </View>
        )}
        <View style={[StyleSheet.absoluteFill, { left: axisWidth - gapWidth / 2 }]}>
          <View style={[styles.marker, markerStyle]} />
          {columnLabels.map(
            (label, index) =>
              label !== null && (
                <AppText
                  key={index}
                  aria-hidden
                  variant="axis"
                  color={index === selectedIndex ? 'text' : 'textSecondary'}
                  maxFontSizeMultiplier={1}
                  isCentered
                  style={[styles.columnLabel, { left: getColumnCenter(index) }]}
                >
                  {label}
                </AppText>
              ),
          )}
          <BarSelector
            label={summary}
            valueText={`${selectedBar.title}, ${selectedBar.valueText}`}
            columnWidth={columnWidth}
            selectedIndex={selectedIndex}
            maxIndex={bars.length - 1}
            onSelect={setRequestedIndex}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRow: { flexDirection: 'row' },
  tooltip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: spacing.sm,
  },
  // The library's views extend below the chart, where they would intercept touches.
  plot: { pointerEvents: 'none' },
  marker: { position: 'absolute', width: 1, marginLeft: -0.5 },
  columnLabel: {
    position: 'absolute',
    bottom: 0,
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
  },
});
