import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UsageReport } from '@/api/gateway/generated/types';
import { getPastEndDate, sumUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { selectTimeZone } from '@/store/network/selectors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { formatReportDay } from './reportFormatters';
import { UsageChart } from './UsageChart';

/** The total of a period, its split into download and upload, and its bar chart. */
export function UsageCard({ report }: { report: UsageReport }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const pastEndDate = useNetwork((state) =>
    getPastEndDate(report.samples, state.now, selectTimeZone(state)),
  );
  const { bytesDown, bytesUp, totalBytes } = sumUsage(report.samples);
  // A cached report can be days old, and must not be titled "Today".
  const date = pastEndDate && formatReportDay(pastEndDate, 'weekdayAndDate');
  const title = date
    ? t(`usage.pastRange.${report.period}`, { date })
    : t(`usage.range.${report.period}`);

  return (
    <Card>
      <View accessible>
        <AppText variant="secondary" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="display">{formatBytes(totalBytes)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('usage.split', { down: formatBytes(bytesDown), up: formatBytes(bytesUp) })}
        </AppText>
      </View>
      <UsageChart report={report} />
    </Card>
  );
}
