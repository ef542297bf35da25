import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { restoreSession, skipSessionRestore } from '@/store/session/restoreSession';

export function RestoreFailedScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <ScrollScreen>
      <ErrorState
        title={t('errors.restore.title')}
        message={t('errors.restore.message')}
        onRetry={() => restoreSession(runtime)}
      >
        <Button
          variant="secondary"
          label={t('errors.restore.signInAgain')}
          onPress={() => skipSessionRestore(runtime)}
        />
      </ErrorState>
    </ScrollScreen>
  );
}
