import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useExitConfirmation } from '@/hooks/useExitConfirmation';

/** While mounted, asks before leaving the only screen that can show the new password. */
export function RejoinExitGuard() {
  const { t } = useTranslation();
  const pendingExit = useExitConfirmation(true);
  if (pendingExit === null) return null;

  return (
    <ConfirmationSheet
      icon={KeyRound}
      title={t('wifi.rejoin.leave.title')}
      message={t('wifi.rejoin.leave.message')}
      confirmLabel={t('wifi.rejoin.leave.confirm')}
      cancelLabel={t('wifi.rejoin.leave.cancel')}
      onConfirm={pendingExit.confirmExit}
      onClose={pendingExit.clearExit}
    />
  );
}
