import { useFormatters } from './useFormatters';
import { useNetwork } from './useNetwork';

/** False while the phone's offset differs from the home's, when schedule times need a label. */
export function useIsPhoneOnHomeTime(): boolean {
  const { isPhoneOnHomeTime } = useFormatters();
  return useNetwork((state) => isPhoneOnHomeTime(state.now));
}
