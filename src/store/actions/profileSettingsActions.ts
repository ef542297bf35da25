import { getErrorResponse } from '@/api/ApiError';
import type { AffectedRecords, Profile, ProfileSettings } from '@/api/gateway/generated/types';
import { NO_PAUSE } from '@/domain/access';
import { applyDraft, hasConflict, type ProfileDraft } from '@/domain/profileDraft';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { selectProfileSettings } from '../network/profileSelectors';
import { selectDevices, selectProfile } from '../network/selectors';
import {
  applyAffectedRecords,
  indexDevices,
  upsertRecords,
  type NetworkSnapshot,
} from '../network/snapshot';
import type { Runtime } from '../runtime';

/** What another phone did to the profile. */
export type ProfileConflict = 'changed' | 'deleted';

const CONFLICTS_BY_ERROR_CODE: Partial<Record<string, ProfileConflict>> = {
  stale_revision: 'changed',
  profile_deleted: 'deleted',
};

const NO_RECORDS: AffectedRecords = { devices: [], profiles: [] };

interface ProfileSave {
  profileId: string;
  draft: ProfileDraft;
  /** Saves over another phone's edit, and recreates a profile that it deleted. */
  isOverwrite?: boolean;
}

/** Creates or updates a profile. The caller presents an error that `getConflict` recognises. */
export function saveProfile(runtime: Runtime, save: ProfileSave) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => storeDraft(snapshot, save),
    sendRequest: async (gateway) => {
      // The last poll may predate an assignment, which would make `revision` stale for no conflict.
      const saved = (await gateway.getProfiles()).find(({ id }) => id === save.profileId);
      return gateway.saveProfile(save.profileId, createSaveRequest(save, saved));
    },
    applyResponse: applyAffectedRecords,
    isErrorHandled: (error) => getConflict(error) !== null,
  });
}

export function getConflict(error: unknown): ProfileConflict | null {
  return CONFLICTS_BY_ERROR_CODE[getErrorResponse(error)?.code ?? ''] ?? null;
}

/** The profile's devices stay, unassigned. */
export function deleteProfile(runtime: Runtime, profileId: string) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => ({
      ...assignDevices(snapshot, profileId, []),
      profiles: snapshot.profiles.filter(({ id }) => id !== profileId),
    }),
    sendRequest: (gateway) => gateway.deleteProfile(profileId),
    applyResponse: applyAffectedRecords,
  });
}

/** Chooses the profile that new devices join. With null they join none. */
export function setDefaultProfile(runtime: Runtime, profileId: string | null) {
  const isDefault = profileId !== null;
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => ({
      ...snapshot,
      profiles: snapshot.profiles.map((profile) => ({
        ...profile,
        isDefault: profile.id === profileId,
      })),
    }),
    sendRequest: async (gateway, confirmed) => {
      const isTarget = (profile: Profile) =>
        isDefault ? profile.id === profileId : profile.isDefault;
      // A profile that was deleted meanwhile is sent as last known, for the gateway to refuse.
      const profile =
        (await gateway.getProfiles()).find(isTarget) ?? selectProfile(confirmed, profileId);
      if (!profile) return NO_RECORDS;
      const { id, name, filterLevel, schedules, deviceMacs, revision } = profile;
      return gateway.saveProfile(id, {
        name,
        filterLevel,
        schedules,
        deviceMacs,
        revision,
        isDefault,
      });
    },
    applyResponse: applyAffectedRecords,
  });
}

function createSaveRequest(
  { draft, isOverwrite }: ProfileSave,
  saved: Profile | undefined,
): ProfileSettings {
  if (saved && (isOverwrite || !hasConflict(draft, saved))) return applyDraft(draft, saved);
  if (isOverwrite) return applyDraft(draft, { ...draft.base, revision: 0 });
  // With the draft's own revision, the gateway creates a new profile and refuses a conflict.
  return applyDraft(draft, draft.base);
}

function storeDraft(snapshot: NetworkSnapshot, { profileId, draft }: ProfileSave): NetworkSnapshot {
  const settings = applyDraft(draft, selectProfileSettings(snapshot, profileId) ?? draft.base);
  const profile = selectProfile(snapshot, profileId) ?? {
    id: profileId,
    ...NO_PAUSE,
    bonusUntil: null,
  };
  return {
    ...assignDevices(snapshot, profileId, settings.deviceMacs),
    profiles: upsertRecords(snapshot.profiles, [{ ...profile, ...settings }]),
  };
}

/** Makes `deviceMacs` the only devices of the profile. */
function assignDevices(
  snapshot: NetworkSnapshot,
  profileId: string,
  deviceMacs: string[],
): NetworkSnapshot {
  const assignedMacs = new Set(deviceMacs);
  const devices = selectDevices(snapshot).map((device) => {
    if (assignedMacs.has(device.mac)) return { ...device, profileId };
    return device.profileId === profileId ? { ...device, profileId: null } : device;
  });
  return { ...snapshot, devicesByMac: indexDevices(devices, snapshot.devicesByMac) };
}
