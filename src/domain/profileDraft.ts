import isEqual from 'fast-deep-equal';

import type { ProfileSettings } from '@/api/gateway/generated/types';

import { normalizeName } from './name';

/** The settings that only Profile Edit changes, so that any other change is another phone's. */
export type ProfileFields = Pick<ProfileSettings, 'name' | 'filterLevel' | 'schedules'>;

export interface ProfileDraft {
  /** The saved settings at the first edit. */
  base: ProfileSettings;
  fields: ProfileFields;
  /** Only the devices that were added (true) or removed (false). The rest follow the gateway. */
  isAssignedByMac: Record<string, boolean>;
  /** The fields of earlier saves. One that timed out may have been applied. */
  submittedFields: ProfileFields[];
}

export const NEW_PROFILE_SETTINGS: ProfileSettings = {
  name: '',
  filterLevel: 'none',
  schedules: [],
  deviceMacs: [],
  isDefault: false,
  revision: 0,
};

export function createDraft(base: ProfileSettings, addedMacs: string[] = []): ProfileDraft {
  return {
    base,
    fields: normalizeFields(base),
    isAssignedByMac: Object.fromEntries(addedMacs.map((mac) => [mac, true])),
    submittedFields: [],
  };
}

/** The settings that result from saving `draft` over `saved`. */
export function applyDraft(draft: ProfileDraft, saved: ProfileSettings): ProfileSettings {
  const candidateMacs = new Set([...saved.deviceMacs, ...Object.keys(draft.isAssignedByMac)]);
  return {
    ...normalizeFields(draft.fields),
    deviceMacs: [...candidateMacs].filter((mac) => draft.isAssignedByMac[mac] ?? true),
    isDefault: saved.isDefault,
    revision: saved.revision,
  };
}

/** An assignment that matches `saved` is not recorded, so that it cannot undo a later change. */
export function setDraftAssignment(
  draft: ProfileDraft,
  saved: ProfileSettings,
  mac: string,
  isAssigned: boolean,
): ProfileDraft {
  const isAssignedByMac = { ...draft.isAssignedByMac, [mac]: isAssigned };
  if (isAssigned === saved.deviceMacs.includes(mac)) delete isAssignedByMac[mac];
  return { ...draft, isAssignedByMac };
}

/** True when nothing was edited or submitted since `createDraft`. */
export function isDraftUnchanged(draft: ProfileDraft): boolean {
  return isEqual(draft, createDraft(draft.base));
}

export function hasUnsavedEdits(draft: ProfileDraft, saved: ProfileSettings): boolean {
  return !isEqual(applyDraft(draft, saved), applyDraft(createDraft(saved), saved));
}

/**
 * True when saving would overwrite another phone's edit. `revision` cannot tell: assigning a
 * device on this phone increments it too.
 */
export function hasConflict(draft: ProfileDraft, saved: ProfileSettings): boolean {
  const savedFields = normalizeFields(saved);
  const knownFields = [draft.base, draft.fields, ...draft.submittedFields];
  return !knownFields.some((fields) => isEqual(normalizeFields(fields), savedFields));
}

function normalizeFields({ name, filterLevel, schedules }: ProfileFields): ProfileFields {
  return { name: normalizeName(name), filterLevel, schedules };
}
