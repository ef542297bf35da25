import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before the back button or a swipe leaves a screen that has unsaved edits. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;

  return (
    <ConfirmationSheet
      icon={PencilOff}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
