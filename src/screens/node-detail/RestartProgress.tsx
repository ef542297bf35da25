import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { CountdownCard } from '@/components/network/CountdownCard';
import { RESTART_TIMEOUT_MS } from '@/domain/nodeRestart';
import { useGatewayTimeout } from '@/hooks/useGatewayTimeout';

export function RestartProgress({ deadlineMs }: { deadlineMs: number }) {
  const { t } = useTranslation();
  // The poll at the deadline stores the outcome, which replaces this card.
  useGatewayTimeout(deadlineMs);
  return (
    <CountdownCard
      icon={RotateCw}
      color="info"
      title={t('node.restart.progressTitle')}
      message={t('node.restart.progressMessage')}
      deadlineMs={deadlineMs}
      durationMs={RESTART_TIMEOUT_MS}
    />
  );
}
