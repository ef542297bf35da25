import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { ProfileConflict } from '@/store/actions/profileSettingsActions';

import type { ProfileEditor } from './useProfileEditor';

/** A notice when a poll detects another phone's change, and a sheet when a save is refused. */
export function ConflictPrompt({ editor }: { editor: ProfileEditor }) {
  const { t } = useTranslation();

  function describeConflict(conflict: ProfileConflict) {
    return {
      title: t(`profileEdit.conflict.${conflict}.title`),
      message: t(`profileEdit.conflict.${conflict}.message`),
      discardAction: {
        label: t(`profileEdit.conflict.${conflict}.discard`),
        onPress: editor.discardDraft,
      },
      overwriteAction: {
        label: t(`profileEdit.conflict.${conflict}.overwrite`),
        isDisabled: !editor.canSave,
        onPress: () => editor.saveDraft({ isOverwrite: true }),
      },
    };
  }

  const notice = editor.polledConflict && describeConflict(editor.polledConflict);
  const sheet = editor.refusedConflict && describeConflict(editor.refusedConflict);
  return (
    <>
      {notice && (
        <Notice
          icon={Smartphone}
          color="warning"
          title={notice.title}
          message={notice.message}
          actions={[notice.discardAction, notice.overwriteAction]}
        />
      )}
      {sheet && (
        <Sheet title={sheet.title} subtitle={sheet.message} onClose={editor.dismissRefusal}>
          <View style={layoutStyles.compactStack}>
            <Button
              variant={editor.refusedConflict === 'changed' ? 'destructive' : 'primary'}
              {...sheet.overwriteAction}
            />
            <Button variant="secondary" {...sheet.discardAction} />
          </View>
        </Sheet>
      )}
    </>
  );
}
