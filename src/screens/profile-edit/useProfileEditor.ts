import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { validateName } from '@/domain/name';
import {
  applyDraft,
  createDraft,
  hasConflict,
  hasUnsavedEdits,
  isDraftUnchanged,
  NEW_PROFILE_SETTINGS,
  setDraftAssignment,
  type ProfileFields,
} from '@/domain/profileDraft';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';
import type { RootStackParamList } from '@/navigation/routes';
import {
  deleteProfile,
  getConflict,
  saveProfile,
  type ProfileConflict,
} from '@/store/actions/profileSettingsActions';
import { selectProfileSettings } from '@/store/network/profileSelectors';
import { selectIsLive } from '@/store/network/selectors';
import { showSuccessToast } from '@/store/overlay';

export type ProfileEditor = ReturnType<typeof useProfileEditor>;

/** The state of Profile Edit. It shows the saved profile until the first edit starts a draft. */
export function useProfileEditor(params: RootStackParamList['ProfileEdit']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isNew = params.profileId === null;
  // One id for every attempt, so that a retry after a timeout does not create a second profile.
  const [profileId] = useState(() => params.profileId ?? runtime.services.random.createUuid());
  const [startedDraft, setDraft] = useState(
    isNew ? createDraft(NEW_PROFILE_SETTINGS, params.initialDeviceMacs) : null,
  );
  const [status, setStatus] = useState<'editing' | 'saving' | 'closing'>('editing');
  const [refusedConflict, setRefusedConflict] = useState<ProfileConflict | null>(null);
  const isLive = useNetwork(selectIsLive);
  const saved = useNetwork((state) => selectProfileSettings(state, profileId));

  const draft = startedDraft ?? createDraft(saved ?? NEW_PROFILE_SETTINGS);
  const lastKnownSettings = saved ?? draft.base;
  const settings = applyDraft(draft, lastKnownSettings);
  const hasEdits = hasUnsavedEdits(draft, lastKnownSettings);
  const isDeleted = !isNew && !saved;

  // Leaving from an effect lets `UnsavedChangesGuard` render with no unsaved changes first.
  useEffect(() => {
    if (status === 'closing') navigation.goBack();
  }, [status, navigation]);

  function getPolledConflict(): ProfileConflict | null {
    if (status !== 'editing') return null;
    if (isDeleted) return 'deleted';
    return saved && hasConflict(draft, saved) ? 'changed' : null;
  }

  async function saveDraft({ isOverwrite }: { isOverwrite: boolean }) {
    Keyboard.dismiss();
    setRefusedConflict(null);
    setStatus('saving');
    setDraft({ ...draft, submittedFields: [...draft.submittedFields, draft.fields] });
    const result = await saveProfile(runtime, { profileId, draft, isOverwrite });
    setStatus(result.isSuccess ? 'closing' : 'editing');
    if (result.isSuccess) {
      showSuccessToast(runtime, t('profileEdit.saved', { name: settings.name }));
    } else {
      setRefusedConflict(getConflict(result.error));
    }
  }

  function discardDraft() {
    setRefusedConflict(null);
    setDraft(null);
  }

  function discardUnchangedDraft() {
    if (!isNew) setDraft((current) => (current && isDraftUnchanged(current) ? null : current));
  }

  function deleteAndClose() {
    // The draft keeps the form filled while the screen closes.
    setDraft(draft);
    setStatus('closing');
    void deleteProfile(runtime, profileId);
  }

  return {
    profileId,
    fields: draft.fields,
    deviceMacs: settings.deviceMacs,
    isNew,
    isMissing: isDeleted && startedDraft === null,
    isSaving: status === 'saving',
    hasUnsavedChanges: status === 'saving' || (status === 'editing' && hasEdits),
    canSave: isLive && (hasEdits || isDeleted || isNew) && validateName(draft.fields.name) === null,
    /** A conflict that a poll has detected. */
    polledConflict: getPolledConflict(),
    /** The conflict for which the gateway refused the last save. */
    refusedConflict,
    dismissRefusal: () => setRefusedConflict(null),
    updateFields: (changes: Partial<ProfileFields>) =>
      setDraft({ ...draft, fields: { ...draft.fields, ...changes } }),
    setDeviceAssigned: (mac: string, isAssigned: boolean) =>
      setDraft(setDraftAssignment(draft, lastKnownSettings, mac, isAssigned)),
    startDraft: () => setDraft(draft),
    saveDraft,
    discardDraft,
    discardUnchangedDraft,
    deleteAndClose,
  };
}
