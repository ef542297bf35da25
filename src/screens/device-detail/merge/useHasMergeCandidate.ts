import { isMergeCandidate } from '@/domain/deviceMerge';
import { useNetwork } from '@/hooks/useNetwork';
import { selectDevices } from '@/store/network/selectors';

export function useHasMergeCandidate(mac: string): boolean {
  return useNetwork((state) => selectDevices(state).some((other) => isMergeCandidate(other, mac)));
}
