import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { DeviceAccessNotice } from '@/components/network/DeviceAccessNotice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { getDisplayName } from '@/domain/device';

import { ActionBar } from './actions/ActionBar';
import { RemoveDeviceButton } from './actions/RemoveDeviceButton';
import { ConnectionSection } from './connection/ConnectionSection';
import { DetailsSection } from './DetailsSection';
import { DeviceIdentity } from './DeviceIdentity';
import { ActivitySection } from './history/ActivitySection';
import { UsageSummary } from './history/UsageSummary';
import { useDeviceHistory } from './history/useDeviceHistory';
import { LastSeenNotice } from './LastSeenNotice';
import { LiveTrafficCard } from './LiveTrafficCard';
import { MergeOffer } from './merge/MergeOffer';
import { MergeRow } from './merge/MergeRow';
import { useDevice } from './useDevice';

interface DeviceOverviewProps {
  mac: string;
  onRefresh: () => Promise<void>;
}

/** Each part selects its own data, and renders nothing when it does not apply to the device. */
export function DeviceOverview({ mac, onRefresh }: DeviceOverviewProps) {
  const name = useDevice(mac, getDisplayName);
  const { usageRead, eventsRead, reloadHistory } = useDeviceHistory(mac);
  return (
    <ScrollScreen
      header={<StackHeader scrolledTitle={name} />}
      onRefresh={() => Promise.all([onRefresh(), reloadHistory()])}
    >
      <DeviceIdentity mac={mac} />
      <ConnectionNotice />
      <ActionBar mac={mac} />
      <DeviceAccessNotice mac={mac} />
      <MergeOffer mac={mac} />
      <LastSeenNotice mac={mac} />
      <LiveTrafficCard mac={mac} />
      <ConnectionSection mac={mac} />
      <UsageSummary mac={mac} read={usageRead} />
      <ActivitySection mac={mac} read={eventsRead} />
      <DetailsSection mac={mac} />
      <MergeRow mac={mac} />
      <RemoveDeviceButton mac={mac} />
    </ScrollScreen>
  );
}
