import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UsageReport } from '@/api/gateway/generated/types';
import { convertToWallClock } from '@/domain/homeTime';
import { sumUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { selectTimeZone } from '@/store/network/selectors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { UsageChart } from './UsageChart';

/** The total of a period, its split into download and upload, and its bar chart. */
export function UsageCard({ report }: { report: UsageReport }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const homeDate = useNetwork((state) =>
    format(convertToWallClock(state.now, selectTimeZone(state)), 'yyyy-MM-dd'),
  );
  const { bytesDown, bytesUp, totalBytes } = sumUsage(report.samples);
  // A cached report can be days old, and must not be titled "Today".
  const endDate = report.samples.at(-1)?.localDate ?? homeDate;
  const title =
    endDate < homeDate
      ? t(`usage.pastRange.${report.period}`, { date: format(parseISO(endDate), 'EEE d MMM') })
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
