import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/useFormatters';

import { useDevice } from './useDevice';

/** Replaces the live traffic and the connection path while the device is offline. */
export function LastSeenNotice({ mac }: { mac: string }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const lastSeen = useDevice(mac, (device) => (device.online ? null : device.lastSeen));
  if (!lastSeen) return null;

  return (
    <Notice
      icon={WifiOff}
      color="textSecondary"
      title={t('network.lastSeen', { time: formatTimestamp(lastSeen) })}
      message={t('deviceDetail.offlineMessage')}
    />
  );
}
