import Check from 'lucide-react-native/icons/check';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Radar from 'lucide-react-native/icons/radar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import type { MeshNode } from '@/api/gateway/generated/types';
import type { LinkQuality } from '@/domain/signal';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { formatSignal, joinDetails } from '@/i18n/formatters';
import { selectIsLive } from '@/store/network/selectors';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { CardHeading } from './CardHeading';
import { LINK_TEXT_COLORS } from './linkColors';
import { SignalScale } from './SignalScale';

const QUALITY_ICONS = {
  good: Check,
  fair: Wifi,
  poor: TriangleAlert,
  wired: EthernetPort,
  unknown: Radar,
  offline: Unplug,
};
const MEASURED_QUALITIES: LinkQuality[] = ['good', 'fair', 'poor'];

interface BackhaulCardProps {
  link: Pick<MeshNode, 'signalDbm' | 'uplinkMbps'>;
  linkQuality: LinkQuality;
  title: string;
  advice?: string;
}

/** The signal and rate of an extender's link to its parent. */
export function BackhaulCard({ link, linkQuality, title, advice }: BackhaulCardProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const isCompact = useIsCompactLayout();
  const isConnected = linkQuality !== 'offline';
  const hasLiveBadge = isLive && isConnected && !isCompact;
  const signalDbm = MEASURED_QUALITIES.includes(linkQuality) ? link.signalDbm : null;
  const uplinkMbps = isConnected ? link.uplinkMbps : null;
  return (
    <Card>
      <CardHeading
        icon={QUALITY_ICONS[linkQuality]}
        color={isLive ? LINK_TEXT_COLORS[linkQuality] : 'textSecondary'}
        title={title}
        detail={joinDetails(
          signalDbm !== null && formatSignal(signalDbm),
          uplinkMbps !== null && t('format.rate', { rate: formatCount(uplinkMbps) }),
        )}
        badge={hasLiveBadge && <Pill hasDot color="accent" label={t('network.live')} />}
      />
      {linkQuality !== 'wired' && <SignalScale signalDbm={signalDbm} />}
      {advice !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {advice}
        </AppText>
      )}
    </Card>
  );
}
