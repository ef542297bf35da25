import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UsageReport } from '@/api/gateway/generated/types';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { sumUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';

import { HistoryFallback } from './HistoryFallback';
import { UsageSheet } from './UsageSheet';
import type { HistoryRead, UsageByPeriod } from './useDeviceHistory';

export function UsageSummary({ mac, read }: { mac: string; read: HistoryRead<UsageByPeriod> }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!read.data) return <HistoryFallback resource="usage" read={read} skeletonRowCount={1} />;

  const formatTotal = (report: UsageReport) => formatBytes(sumUsage(report.samples).totalBytes);
  const today = t('deviceDetail.usage.today', { amount: formatTotal(read.data.day) });
  const week = t('deviceDetail.usage.week', { amount: formatTotal(read.data.week) });
  return (
    <>
      <ListCard>
        <ListRow
          icon={ChartColumn}
          iconColor="info"
          title={today}
          subtitle={week}
          aria-label={t('deviceDetail.usage.summary', { today, week })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <UsageSheet mac={mac} usageByPeriod={read.data} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
