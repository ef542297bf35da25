import { t } from 'i18next';

import type { ClientDevice } from '@/api/gateway/generated/types';
import { BLOCK_BADGES } from '@/components/network/networkIcons';
import type { PillProps } from '@/components/ui/Pill';
import { isNewDevice } from '@/domain/device';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectDeviceAccess, selectIsLive } from '@/store/network/selectors';

export function selectStatusPill(state: NetworkState, device: ClientDevice): PillProps {
  if (!device.online) return { label: t('network.offline'), color: 'textSecondary' };
  const { blockReason } = selectDeviceAccess(state, device);
  if (blockReason) {
    return { label: t(`network.block.${blockReason}`), ...BLOCK_BADGES[blockReason] };
  }
  return selectIsLive(state)
    ? { label: t('network.online'), color: 'accent', hasDot: true }
    : { label: t('deviceDetail.status.wasOnline'), color: 'textSecondary' };
}

export function selectTagPills(state: NetworkState, device: ClientDevice): PillProps[] {
  const pills: PillProps[] = [];
  if (isNewDevice(device, state.now)) {
    pills.push({ label: t('network.new'), color: 'info' });
  }
  if (device.isGuest) pills.push({ label: t('network.guest') });
  if (device.mac === state.info?.requesterMac) pills.push({ label: t('network.thisPhone') });
  return pills;
}
