import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceUsageSample } from '@/api/gateway/generated/types';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { rankDevicesByUsage } from '@/domain/usage';
import { useFormatters } from '@/hooks/useFormatters';

import { DeviceUsageRow } from './DeviceUsageRow';

const INITIAL_DEVICE_COUNT = 8;
const DEVICE_PAGE_SIZE = 20;

export function TopDevicesSection({ deviceSamples }: { deviceSamples: DeviceUsageSample[] }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [maxCount, setMaxCount] = useState(INITIAL_DEVICE_COUNT);
  const { topDevices, otherCount, otherBytes } = rankDevicesByUsage(deviceSamples, maxCount);
  const peakBytes = topDevices[0]?.totalBytes ?? 0;
  if (peakBytes === 0) return null;

  return (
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
  );
}
