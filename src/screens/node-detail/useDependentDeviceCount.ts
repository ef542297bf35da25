import { countDependentDevices } from '@/domain/nodeDetail';
import { useNetwork } from '@/hooks/useNetwork';
import { selectDevices } from '@/store/network/selectors';

export function useDependentDeviceCount(nodeId: string): number {
  return useNetwork((state) => countDependentDevices(state.nodes, selectDevices(state), nodeId));
}
