import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '@/design-system/spacing';
import { typography } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';

/** The widest digit of the axis font, rounded up. The library truncates a label that is too wide. */
const LABEL_CHARACTER_WIDTH = 7.6;
/** The space above the highest rule, which the upper half of its label needs. */
export const CHART_TOP_INSET = 10;

/** Fits a react-native-gifted-charts chart to its container and styles its value axis and rules. */
export function useChartAxes(ticks: number[], formatTick: (value: number) => string) {
  const colors = useColors();
  const [containerWidth, setContainerWidth] = useState(0);
  const labels = ticks.map((tick) => (tick === 0 ? '0' : formatTick(tick)));
  const axisWidth =
    Math.max(...labels.map((label) => label.length)) * LABEL_CHARACTER_WIDTH + spacing.sm;
  const plotWidth = Math.max(0, containerWidth - axisWidth);

  return {
    axisWidth,
    plotWidth,
    measureContainer: (event: LayoutChangeEvent) =>
      setContainerWidth(event.nativeEvent.layout.width),
    axisProps: {
      width: plotWidth,
      maxValue: Math.max(...ticks),
      noOfSections: ticks.length - 1,
      endSpacing: 0,
      disableScroll: true,
      allowFontScaling: false,
      rulesType: 'solid',
      rulesColor: colors.border,
      xAxisColor: colors.border,
      xAxisLabelsHeight: 0,
      yAxisThickness: 0,
      yAxisExtraHeight: CHART_TOP_INSET,
      yAxisLabelTexts: labels,
      yAxisLabelWidth: axisWidth,
      yAxisLabelContainerStyle: { justifyContent: 'flex-end', paddingRight: spacing.sm } as const,
      yAxisTextStyle: { ...typography.axis, color: colors.textSecondary },
    },
  };
}
