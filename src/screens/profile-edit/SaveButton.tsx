import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useColors } from '@/design-system/useColors';

import type { ProfileEditor } from './useProfileEditor';

export function SaveButton({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();
  const colors = useColors();
  if (editor.isSaving) {
    return <ActivityIndicator aria-label={t('profileEdit.saving')} color={colors.accent} />;
  }

  return (
    <TextButton
      label={t('common.save')}
      isDisabled={!editor.canSave}
      onPress={() => editor.saveDraft({ isOverwrite: false })}
    />
  );
}
