import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { getDisplayName } from '@/domain/device';
import { useNetwork } from '@/hooks/useNetwork';

import { DEVICE_ICONS } from './networkIcons';

/** The last two octets, which tell one removed device from another. */
const MAC_SUFFIX_LENGTH = 5;

/** The name and icon of a device in a report. The gateway may have deleted it since. */
export function useReportedDevice(mac: string) {
  const { t } = useTranslation();
  const identity = useNetwork((state) => {
    const device = state.devicesByMac[mac];
    return device && { name: getDisplayName(device), category: device.category };
  });
  if (identity) {
    return { name: identity.name, icon: DEVICE_ICONS[identity.category], isRemoved: false };
  }
  const name = t('usage.report.removedDevice', { macSuffix: mac.slice(-MAC_SUFFIX_LENGTH) });
  return { name, icon: CircleDashed, isRemoved: true };
}
