import { getDeviceDescription, getDisplayName, isNewDevice } from '@/domain/device';
import { isPrivateMac } from '@/domain/macAddress';
import { roundRate } from '@/domain/numberFormat';
import { getDeviceLinkQuality } from '@/domain/signal';
import type { NetworkState } from '@/store/network/NetworkStore';
import {
  selectDeviceAccess,
  selectIsLive,
  selectNode,
  selectProfile,
} from '@/store/network/selectors';

export type DeviceRowData = NonNullable<ReturnType<typeof selectDeviceRowData>>;

/** Only what a row displays, at the displayed precision, so that no other change renders it. */
export function selectDeviceRowData(state: NetworkState, mac: string) {
  const device = state.devicesByMac[mac];
  if (!device) return null;
  const isLive = selectIsLive(state);
  const { online, rateMbps } = device;
  return {
    isLive,
    name: getDisplayName(device),
    description: getDeviceDescription(device),
    hasPrivateMac: isPrivateMac(mac),
    category: device.category,
    profileName: selectProfile(state, device.profileId)?.name,
    linkQuality: getDeviceLinkQuality(device),
    band: device.band,
    nodeName: selectNode(state, device.nodeId)?.name,
    rateMbps: isLive && online && rateMbps !== null ? roundRate(rateMbps) : null,
    lastSeen: online ? null : device.lastSeen,
    hasPriority: device.priorityRank !== null,
    blockReason: selectDeviceAccess(state, device).blockReason,
    isNew: isNewDevice(device, state.now),
    isGuest: device.isGuest,
    isOwnPhone: mac === state.info?.requesterMac,
  };
}
