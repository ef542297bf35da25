import { format } from 'date-fns/format';

import { getDisplayName, sortDevicesByName } from '@/domain/device';
import { convertToWallClock } from '@/domain/homeTime';
import { sumUsage } from '@/domain/usage';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectDeviceAccess, selectTimeZone } from '@/store/network/selectors';

/** What Profile Edit shows of each device in `deviceMacs`, by name. */
export function selectDeviceRows(state: NetworkState, deviceMacs: string[]) {
  const bytesByMac = selectBytesTodayByMac(state);
  const devices = deviceMacs.flatMap((mac) => state.devicesByMac[mac] ?? []);
  return sortDevicesByName(devices).map((device) => ({
    mac: device.mac,
    name: getDisplayName(device),
    category: device.category,
    profileId: device.profileId,
    isOnline: device.online,
    blockReason: selectDeviceAccess(state, device).blockReason,
    bytesToday: bytesByMac && (bytesByMac.get(device.mac) ?? 0),
  }));
}

/** Null until today's report has loaded. The cached one may be of an earlier day. */
function selectBytesTodayByMac(state: NetworkState): Map<string, number> | null {
  const report = state.usageByPeriod.day;
  const today = format(convertToWallClock(state.now, selectTimeZone(state)), 'yyyy-MM-dd');
  if (report?.samples[0]?.localDate !== today) return null;
  return new Map(report.deviceSamples.map((sample) => [sample.mac, sumUsage([sample]).totalBytes]));
}
