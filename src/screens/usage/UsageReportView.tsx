import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UsageReport } from '@/api/gateway/generated/types';
import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { UsageCard } from '@/components/network/UsageCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { rankDevicesByUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';

import { DeviceUsageRow } from './DeviceUsageRow';

const INITIAL_DEVICE_COUNT = 8;
const DEVICE_PAGE_SIZE = 20;
const { laptop, phone, speaker, tv } = DEVICE_ICONS;
const SATELLITES = [tv, phone, speaker, laptop].map((icon) => ({ icon }));

export function UsageReportView({ report }: { report: UsageReport }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [maxCount, setMaxCount] = useState(INITIAL_DEVICE_COUNT);
  const { topDevices, otherCount, otherBytes } = rankDevicesByUsage(report.deviceSamples, maxCount);
  const peakBytes = topDevices[0]?.totalBytes ?? 0;

  if (peakBytes === 0) {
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
      <Section title={t('usage.topDevices')}>
        <ListCard>
          {topDevices.map(({ mac, totalBytes }) => (
            <DeviceUsageRow key={mac} mac={mac} totalBytes={totalBytes} peakBytes={peakBytes} />
          ))}
          {otherCount > 0 && (
            <ListRow
              icon={Ellipsis}
              title={t('usage.otherDevices', { count: otherCount })}
              subtitle={formatBytes(otherBytes)}
              badge={
                <AppText variant="label" color="accent">
                  {t('usage.showMore')}
                </AppText>
              }
              trailing={null}
              onPress={() => setMaxCount(maxCount + DEVICE_PAGE_SIZE)}
            />
          )}
        </ListCard>
      </Section>
    </>
  );
}
