import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UsagePeriod } from '@/api/gateway/generated/types';
import { UsageCard } from '@/components/network/UsageCard';
import { UsagePeriodControl } from '@/components/network/UsagePeriodControl';
import { Sheet } from '@/components/ui/Sheet';
import { getDisplayName } from '@/domain/device';

import { useDevice } from '../useDevice';
import type { UsageByPeriod } from './useDeviceHistory';

interface UsageSheetProps {
  mac: string;
  usageByPeriod: UsageByPeriod;
  onClose: () => void;
}

export function UsageSheet({ mac, usageByPeriod, onClose }: UsageSheetProps) {
  const { t } = useTranslation();
  const deviceName = useDevice(mac, getDisplayName);
  const [period, setPeriod] = useState<UsagePeriod>('day');
  return (
    <Sheet title={t('deviceDetail.usage.title')} subtitle={deviceName} onClose={onClose}>
      <UsagePeriodControl period={period} onChange={setPeriod} />
      <UsageCard key={period} report={usageByPeriod[period]} />
    </Sheet>
  );
}
