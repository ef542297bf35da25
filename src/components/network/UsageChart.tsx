import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { UsageReport, UsageSample } from '@/api/gateway/generated/types';
import { BYTES_PER_MB, formatByteTick, listChartHours, sumUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';
import { useRuntime } from '@/hooks/useRuntime';

import { SelectableBarChart } from '../ui/SelectableBarChart';
import { formatReportDay } from './reportFormatters';

const CHART_HEIGHT = 124;
const HOURS_PER_LABEL = 6;
const DAYS_PER_LABEL = 8;
/** Keeps the month's outer labels inside the card. */
const FIRST_LABELLED_DAY_INDEX = 2;

export function UsageChart({ report: { period, samples } }: { report: UsageReport }) {
  const { t } = useTranslation();
  const { formatBytes, formatHour, formatTimeOfDay } = useFormatters();
  const locale = useStore(useRuntime().localeSettings, (settings) => settings.locale);

  function formatSampleTitle({ localDate, localHour }: UsageSample): string {
    return localHour === null
      ? formatReportDay(localDate, 'weekdayAndDate')
      : formatTimeOfDay(`${String(localHour).padStart(2, '0')}:00`);
  }

  function formatDayLabel({ localDate }: UsageSample, index: number): string | null {
    if (period === 'week') return formatReportDay(localDate, 'weekday');
    const hasLabel = index % DAYS_PER_LABEL === FIRST_LABELLED_DAY_INDEX;
    return hasLabel ? formatReportDay(localDate, 'date') : null;
  }

  const bars = samples.map((sample) => {
    const { totalBytes } = sumUsage([sample]);
    return {
      value: totalBytes,
      title: formatSampleTitle(sample),
      valueText: formatBytes(totalBytes),
    };
  });
  const peakBytes = Math.max(0, ...bars.map((bar) => bar.value));
  const columnLabels =
    period === 'day'
      ? listChartHours(samples).map((hour) =>
          hour % HOURS_PER_LABEL === 0 ? formatHour(hour) : null,
        )
      : samples.map(formatDayLabel);

  return (
    <SelectableBarChart
      key={period}
      summary={t(`usage.chartSummary.${period}`, { peak: formatBytes(peakBytes) })}
      bars={bars}
      columnLabels={columnLabels}
      color="accent"
      height={CHART_HEIGHT}
      minTickStep={BYTES_PER_MB}
      formatTick={(byteCount) => formatByteTick(byteCount, locale)}
    />
  );
}
