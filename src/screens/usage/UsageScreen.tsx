import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UsagePeriod } from '@/api/gateway/generated/types';
import { ReportFallback } from '@/components/network/ReportFallback';
import { ReportNotice } from '@/components/network/ReportNotice';
import { UsagePeriodControl } from '@/components/network/UsagePeriodControl';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import { loadUsage } from '@/store/actions/reportActions';

import { UsageReportView } from './UsageReportView';

export function UsageScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling();
  const [period, setPeriod] = useState<UsagePeriod>('week');
  const report = useNetwork((state) => state.usageByPeriod[period]);
  const { error, reloadData } = useGatewayRead(period, () => loadUsage(runtime, period));

  return (
    <ScrollScreen
      header={<StackHeader title={t('usage.title')} />}
      onRefresh={() => Promise.all([refreshNetwork(), reloadData()])}
    >
      <UsagePeriodControl period={period} onChange={setPeriod} />
      {report ? (
        <>
          <ReportNotice resource={period} error={error} onRetry={reloadData} />
          <UsageReportView key={period} report={report} />
        </>
      ) : (
        <ReportFallback error={error} errorTitle={t('usage.errorTitle')} onRetry={reloadData} />
      )}
    </ScrollScreen>
  );
}
