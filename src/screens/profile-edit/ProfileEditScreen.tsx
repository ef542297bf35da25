import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionNotice } from '@/components/network/ConnectionNotice';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useGatewayRead } from '@/hooks/useGatewayRead';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { useRuntime } from '@/hooks/useRuntime';
import type { RootScreenProps } from '@/navigation/routes';
import { loadUsage } from '@/store/actions/reportActions';
import { selectProfile } from '@/store/network/selectors';

import { ConflictPrompt } from './ConflictPrompt';
import { DeleteProfileButton } from './DeleteProfileButton';
import { DevicesSection } from './DevicesSection';
import { FilterSection } from './FilterSection';
import { MissingProfileScreen } from './MissingProfileScreen';
import { NameField } from './NameField';
import { ProfileOverview } from './ProfileOverview';
import { SaveButton } from './SaveButton';
import { SchedulesSection } from './SchedulesSection';
import { useProfileEditor } from './useProfileEditor';

export function ProfileEditScreen({ route }: RootScreenProps<'ProfileEdit'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const refreshNetwork = usePolling();
  const { reloadData: reloadUsage } = useGatewayRead('day', () => loadUsage(runtime, 'day'));
  const editor = useProfileEditor(route.params);
  const profile = useNetwork((state) => selectProfile(state, route.params.profileId));
  const { fields, updateFields } = editor;
  const nameProps = { name: fields.name, onChange: (name: string) => updateFields({ name }) };

  if (editor.isMissing) return <MissingProfileScreen />;
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t(editor.isNew ? 'profiles.newProfile' : 'profileEdit.title')}
          trailing={<SaveButton editor={editor} />}
        />
      }
      onRefresh={() => Promise.all([refreshNetwork(), reloadUsage()])}
    >
      <ConnectionNotice />
      <ConflictPrompt editor={editor} />
      {/* An edit made during a save would be lost when the screen closes. */}
      <View style={[layoutStyles.stack, { pointerEvents: editor.isSaving ? 'none' : 'auto' }]}>
        {profile ? (
          <ProfileOverview profile={profile} {...nameProps} />
        ) : (
          <NameField {...nameProps} autoFocus={editor.isNew} />
        )}
        <SchedulesSection editor={editor} />
        <FilterSection
          filterLevel={fields.filterLevel}
          onChange={(filterLevel) => updateFields({ filterLevel })}
        />
        <DevicesSection editor={editor} />
        {profile && <DeleteProfileButton profile={profile} onDelete={editor.deleteAndClose} />}
      </View>
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasUnsavedChanges} />
    </ScrollScreen>
  );
}
