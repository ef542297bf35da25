import { saveProfileBody, updateProfileAccessBody } from '@/api/gateway/generated/schemas';
import type {
  AffectedRecords,
  Profile,
  ProfileSettings,
  Schedule,
} from '@/api/gateway/generated/types';
import { NO_PAUSE } from '@/domain/access';
import { LIST_LIMITS } from '@/domain/limits';

import { createConflictError, createInvalidRequestError, createNotFoundError } from '../errors';
import type { GatewayState } from '../state';
import { parseId, parseInput, parseName } from '../validation';
import { findDevice } from './devices';
import { changeRecords, getProfiles, hasEqualSettings } from './records';

export const NEW_PROFILE_FIELDS = { ...NO_PAUSE, bonusUntil: null, revision: 1 };

export function findProfile(state: GatewayState, profileId: string): Profile | undefined {
  return getProfiles(state).find(({ id }) => id === profileId);
}

export function requireProfile(state: GatewayState, profileId: string): Profile {
  const profile = findProfile(state, profileId);
  if (profile) return profile;
  throw createNotFoundError('profile_not_found', `No profile has id "${profileId}"`);
}

export function saveProfile(
  state: GatewayState,
  profileId: string,
  body: unknown,
): AffectedRecords {
  const settings = parseSettings(state, body);
  const profile = findProfile(state, profileId);
  if (!profile) return createProfile(state, parseId(profileId), settings);
  if (settings.revision !== profile.revision && !hasEqualSettings(settings, profile)) {
    throw createConflictError('stale_revision', 'This profile was changed on another phone.');
  }
  return storeProfile(state, { ...profile, ...settings, revision: profile.revision });
}

export function updateProfileAccess(
  state: GatewayState,
  profileId: string,
  body: unknown,
): AffectedRecords {
  const update = parseInput(updateProfileAccessBody, body);
  const { deviceMacs, ...profile } = requireProfile(state, profileId);
  return changeRecords(state, { profileId }, () => {
    state.profiles.set(profileId, { ...profile, ...update });
  });
}

export function deleteProfile(state: GatewayState, profileId: string): AffectedRecords {
  return changeRecords(state, {}, () => {
    assignDevices(state, profileId, []);
    state.profiles.delete(profileId);
  });
}

export function storeProfile(
  state: GatewayState,
  { deviceMacs, ...profile }: Profile,
): AffectedRecords {
  return changeRecords(state, { macs: deviceMacs, profileId: profile.id }, () => {
    if (profile.isDefault) {
      for (const otherProfile of state.profiles.values()) otherProfile.isDefault = false;
    }
    state.profiles.set(profile.id, profile);
    assignDevices(state, profile.id, deviceMacs);
  });
}

function createProfile(state: GatewayState, id: string, settings: ProfileSettings) {
  if (settings.revision > 0) {
    throw createConflictError('profile_deleted', 'This profile was deleted on another phone.');
  }
  if (state.profiles.size >= LIST_LIMITS.profiles) {
    throw createConflictError(
      'profile_limit',
      `You can have up to ${LIST_LIMITS.profiles} profiles. Delete one first.`,
    );
  }
  return storeProfile(state, { id, ...settings, ...NEW_PROFILE_FIELDS });
}

function assignDevices(state: GatewayState, profileId: string, deviceMacs: string[]): void {
  for (const device of state.devices.values()) {
    if (deviceMacs.includes(device.mac)) device.profileId = profileId;
    else if (device.profileId === profileId) device.profileId = null;
  }
}

function parseSettings(state: GatewayState, body: unknown): ProfileSettings {
  const settings = parseInput(saveProfileBody, body);
  const knownMacs = settings.deviceMacs.flatMap((rawMac) => findDevice(state, rawMac)?.mac ?? []);
  return {
    ...settings,
    name: parseName(settings.name),
    deviceMacs: [...new Set(knownMacs)],
    schedules: settings.schedules.map(parseSchedule),
  };
}

function parseSchedule(schedule: Schedule): Schedule {
  if (schedule.start === schedule.end) {
    throw createInvalidRequestError(`start and end of schedule "${schedule.id}" must differ`);
  }
  return { ...schedule, name: parseName(schedule.name) };
}
