import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import type { RootScreenProps } from '@/navigation/routes';
import { DEVICE_POLLING_PLAN } from '@/store/network/Poller';
import { selectHasContent } from '@/store/network/selectors';

import { DeviceDetailSkeleton } from './DeviceDetailSkeleton';
import { DeviceOverview } from './DeviceOverview';

export function DeviceDetailScreen({ route, navigation }: RootScreenProps<'DeviceDetail'>) {
  const { mac } = route.params;
  const { t } = useTranslation();
  const refreshNetwork = usePolling(DEVICE_POLLING_PLAN);
  const hasContent = useNetwork(selectHasContent);
  const hasDevice = useNetwork((state) => mac in state.devicesByMac);

  if (hasDevice) return <DeviceOverview key={mac} mac={mac} onRefresh={refreshNetwork} />;
  return (
    <ScrollScreen header={<StackHeader />} onRefresh={refreshNetwork}>
      {hasContent ? (
        <EmptyState
          icon={Unlink}
          color="textSecondary"
          title={t('deviceDetail.missing.title')}
          message={t('deviceDetail.missing.message')}
        >
          <Button label={t('deviceDetail.missing.goBack')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <ConnectionFallback>
          <DeviceDetailSkeleton />
        </ConnectionFallback>
      )}
    </ScrollScreen>
  );
}
