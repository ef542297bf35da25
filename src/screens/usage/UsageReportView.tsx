import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import type { UsageReport } from '@/api/gateway/generated/types';
import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { UsageCard } from '@/components/network/UsageCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { sumUsage } from '@/domain/usage';

import { TopDevicesSection } from './TopDevicesSection';

const { laptop, phone, speaker, tv } = DEVICE_ICONS;
const SATELLITES = [tv, phone, speaker, laptop].map((icon) => ({ icon }));

export function UsageReportView({ report }: { report: UsageReport }) {
  const { t } = useTranslation();
  if (sumUsage(report.samples).totalBytes === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        satellites={SATELLITES}
        title={t('usage.empty.title')}
        message={t('usage.empty.message')}
      />
    );
  }
  return (
    <>
      <UsageCard report={report} />
      <TopDevicesSection deviceSamples={report.deviceSamples} />
    </>
  );
}
