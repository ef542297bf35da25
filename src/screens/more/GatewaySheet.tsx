import { useTranslation } from 'react-i18next';

import { NODE_ICONS } from '@/components/network/networkIcons';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { Pairing } from '@/store/session/sessionState';

interface GatewaySheetProps {
  pairing: Pairing;
  onClose: () => void;
}

export function GatewaySheet({ pairing, onClose }: GatewaySheetProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <Sheet
      title={t('more.gateway.title', { model: pairing.model })}
      subtitle={t('more.gateway.detailsHint')}
      leading={<IconTile icon={NODE_ICONS.gateway} color="accent" />}
      onClose={onClose}
    >
      <ListCard>
        <DetailRow label={t('more.gateway.model')} value={pairing.model} />
        <DetailRow isCopyable label={t('more.gateway.serial')} value={pairing.serial} />
        <DetailRow label={t('more.gateway.firmware')} value={pairing.firmware} />
        <DetailRow isCopyable label={t('more.gateway.address')} value={pairing.lanHost} />
        <DetailRow label={t('more.gateway.pairedAt')} value={formatDay(pairing.pairedAt)} />
      </ListCard>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
