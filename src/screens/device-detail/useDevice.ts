import type { ClientDevice } from '@/api/gateway/generated/types';
import { useNetwork } from '@/hooks/useNetwork';
import type { NetworkState } from '@/store/network/NetworkStore';

/** `useNetwork` for one device. Returns undefined when no device has `mac`. */
export function useDevice<Selection>(
  mac: string,
  selectValue: (device: ClientDevice, state: NetworkState) => Selection,
): Selection | undefined {
  return useNetwork((state) => {
    const device = state.devicesByMac[mac];
    return device && selectValue(device, state);
  });
}
