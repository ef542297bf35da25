import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { selectNetworkStatus } from '@/store/network/selectors';

import { SortSheet } from './SortSheet';

export function DevicesHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRate } = useFormatters();
  const status = useNetwork(selectNetworkStatus);
  const rateMbps = useNetwork(({ info }) => (info ? info.downMbps + info.upMbps : 0));
  const isCompact = useIsCompactLayout();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  // A subtitle that wraps at some rates would move the list on each poll.
  const liveRate = t(isCompact ? 'devices.liveRateShort' : 'devices.liveRate', {
    rate: formatRate(rateMbps),
  });

  return (
    <>
      <LargeHeader
        title={t('devices.title')}
        subtitle={status === 'online' ? liveRate : t(`network.status.${status}`)}
        hasLiveDot={status === 'online'}
        trailing={
          <>
            <IconButton
              icon={ArrowUpDown}
              label={t('devices.sort.title')}
              onPress={() => setIsSortSheetOpen(true)}
            />
            <IconButton
              icon={Star}
              label={t('priority.title')}
              onPress={() => navigation.navigate('Priority')}
            />
          </>
        }
      />
      {isSortSheetOpen && <SortSheet onClose={() => setIsSortSheetOpen(false)} />}
    </>
  );
}
