import { useMemo } from 'react';

import { buildDeviceList, type DeviceList, type DeviceListOptions } from '@/domain/deviceList';
import { createDeviceSorter, type DeviceSort } from '@/domain/deviceSort';
import { useNetwork } from '@/hooks/useNetwork';
import { selectDevices } from '@/store/network/selectors';

export interface DeviceListResult extends DeviceList {
  options: DeviceListOptions & { sort: DeviceSort };
}

/** The list as of the latest poll. Its identity changes only when an item or an option does. */
export function useDeviceList(options: DeviceListResult['options']): DeviceListResult {
  // The sorter holds the keys of earlier polls, so it must outlive a render.
  const sortDevices = useMemo(() => createDeviceSorter(options.sort), [options.sort]);
  return useNetwork((state) => {
    const { nodes, profiles, now, updatedAtMs } = state;
    const sortedDevices = sortDevices(selectDevices(state), updatedAtMs ?? 0);
    return { ...buildDeviceList({ sortedDevices, nodes, profiles, now }, options), options };
  });
}
