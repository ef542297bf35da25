import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  /** Called after `onClose`. */
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, onClose }: DiscardChangesSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      icon={PencilOff}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
