import Check from 'lucide-react-native/icons/check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import type { DiscoveredGateway } from '@/api/gateway/GatewayClient';
import { NODE_ICONS } from '@/components/network/networkIcons';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { getSerialSuffix } from '@/domain/gatewayLabel';
import { isSupportedModel } from '@/domain/supportedModels';

const BADGES = {
  known: { color: 'accent', icon: UserCheck },
  supported: { color: 'accent', icon: Check },
  notSupported: { color: 'warning' },
} as const;

interface GatewayRowProps {
  gateway: DiscoveredGateway;
  /** The account has paired this gateway before. */
  isKnown: boolean;
  onPress?: () => void;
}

export function GatewayRow({ gateway, isKnown, onPress }: GatewayRowProps) {
  const { t } = useTranslation();
  const supportedBadge = isKnown ? 'known' : 'supported';
  const badge = isSupportedModel('gateway', gateway.model) ? supportedBadge : 'notSupported';
  return (
    <ListRow
      icon={NODE_ICONS.gateway}
      iconColor={BADGES[badge].color}
      title={gateway.model}
      subtitle={t('network.serialEnding', { suffix: getSerialSuffix(gateway.serial) })}
      badge={<Pill label={t(`pairing.badge.${badge}`)} {...BADGES[badge]} />}
      onPress={onPress}
    />
  );
}
