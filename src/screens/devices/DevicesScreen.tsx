import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { DEVICE_POLLING_PLAN } from '@/store/network/Poller';
import { selectHasContent } from '@/store/network/selectors';

import { DeviceListView } from './DeviceListView';
import { DevicesHeader } from './DevicesHeader';

export function DevicesScreen() {
  const refreshNetwork = usePolling(DEVICE_POLLING_PLAN);
  const hasContent = useNetwork(selectHasContent);

  if (!hasContent) {
    return (
      <ScrollScreen header={<DevicesHeader />} onRefresh={refreshNetwork}>
        <ConnectionFallback>
          <SkeletonBlock height={48} />
          <SkeletonBlock height={46} />
          <SkeletonBlock height={20} width={72} />
          <SkeletonRows rowCount={6} />
        </ConnectionFallback>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <DevicesHeader />
      <DeviceListView onRefresh={refreshNetwork} />
    </Screen>
  );
}
