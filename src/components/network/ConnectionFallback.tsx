import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { useConnectionProblem } from './useConnectionProblem';

/**
 * Replaces content that has never loaded: `children` as a skeleton while it can still
 * arrive, otherwise the connection problem.
 */
export function ConnectionFallback({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const problem = useConnectionProblem();
  if (problem === null || problem.status === 'connecting') return <Skeleton>{children}</Skeleton>;
  if (problem.status === 'restarting') {
    return (
      <EmptyState
        icon={RotateCw}
        color="info"
        title={t('network.connection.restartingTitle')}
        message={problem.message}
      />
    );
  }

  const action = problem.remedy ?? {
    label: t('common.tryAgain'),
    onPress: problem.retryConnection,
  };
  return (
    <EmptyState
      icon={CloudOff}
      color="warningGraphic"
      title={t('network.connection.errorTitle')}
      message={
        problem.status === 'unreachable' ? t('network.connection.errorMessage') : problem.message
      }
    >
      <Button {...action} />
    </EmptyState>
  );
}
