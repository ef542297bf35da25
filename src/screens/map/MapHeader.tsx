import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/ui/LargeHeader';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { useNetwork } from '@/hooks/useNetwork';
import {
  selectHasContent,
  selectIsLive,
  selectNetworkStatus,
  selectOnlineDeviceCount,
} from '@/store/network/selectors';

const BADGES = {
  online: { color: 'accent', hasDot: true },
  internetDown: { color: 'danger', hasDot: true },
  connecting: { hasDot: true },
  restarting: { color: 'info', icon: RotateCw },
  notConnected: { icon: WifiOff },
} satisfies Record<string, Omit<PillProps, 'label'>>;

export function MapHeader() {
  const { t } = useTranslation();
  const { ssid, count, hasContent, isLive, badge } = useNetwork((state) => ({
    ssid: state.info?.ssid,
    count: selectOnlineDeviceCount(state),
    hasContent: selectHasContent(state),
    isLive: selectIsLive(state),
    badge: selectNetworkStatus(state),
  }));
  const subtitle = t(isLive ? 'map.onlineCount' : 'map.lastOnlineCount', { count });
  return (
    <LargeHeader
      title={ssid ?? t('map.title')}
      subtitle={hasContent ? subtitle : undefined}
      trailing={<Pill label={t(`network.status.${badge}`)} {...BADGES[badge]} />}
    />
  );
}
