import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

/** While mounted, asks before leaving the only screen that can show the new password. */
export function RejoinExitGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setExitAction(data.action));
  if (exitAction === null) return null;

  return (
    <ConfirmationSheet
      icon={KeyRound}
      title={t('wifi.rejoin.leave.title')}
      message={t('wifi.rejoin.leave.message')}
      confirmLabel={t('wifi.rejoin.leave.confirm')}
      cancelLabel={t('wifi.rejoin.leave.cancel')}
      onConfirm={() => navigation.dispatch(exitAction)}
      onClose={() => setExitAction(null)}
    />
  );
}
