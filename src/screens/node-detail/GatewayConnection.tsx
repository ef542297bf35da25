import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { joinDetails } from '@/i18n/formatters';

import type { NodeDetail } from './selectNodeDetail';

const STATUS_COLORS = {
  internetOnline: 'info',
  internetDown: 'danger',
  internetUnknown: 'textSecondary',
} as const;

export function GatewayConnection({ node, isLive }: NodeDetail) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const liveStatus = useNetwork((state) =>
    state.info?.isInternetOnline ? 'internetOnline' : 'internetDown',
  );
  const status = isLive ? liveStatus : 'internetUnknown';
  return (
    <Section title={t('node.connection.title')}>
      <ListCard>
        <ListRow
          icon={Globe}
          iconColor={STATUS_COLORS[status]}
          title={t(`node.connection.${status}`)}
          subtitle={joinDetails(
            t(`node.connection.backhaul.${node.backhaul}`),
            node.uplinkMbps !== null && t('format.rate', { rate: formatCount(node.uplinkMbps) }),
          )}
        />
      </ListCard>
    </Section>
  );
}
