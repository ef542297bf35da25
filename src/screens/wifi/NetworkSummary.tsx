import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/network/networkIcons';
import { OrbitIllustration } from '@/components/ui/OrbitIllustration';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { selectIsLive } from '@/store/network/selectors';

import { IllustratedHeading } from './IllustratedHeading';

const { phone, laptop, tv, speaker } = DEVICE_ICONS;
const SATELLITES = [phone, laptop, tv, speaker].map((icon) => ({ icon }));

interface NetworkSummaryProps {
  ssid: string;
  updatedAt?: string;
}

export function NetworkSummary({ ssid, updatedAt }: NetworkSummaryProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const color = useNetwork(selectIsLive) ? 'accent' : 'textSecondary';
  return (
    <IllustratedHeading
      illustration={
        <OrbitIllustration icon={Wifi} color={color} satellites={SATELLITES} size={168} />
      }
      title={ssid}
      message={updatedAt && t('wifi.lastChanged', { time: formatTimestamp(updatedAt) })}
    />
  );
}
