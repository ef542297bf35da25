import isDeepEqual from 'fast-deep-equal';

import type {
  AffectedRecords,
  ClientDevice,
  Profile,
  ProfileSettings,
} from '@/api/gateway/generated/types';

import { expireAccessRules } from '../simulation/accessExpiry';
import { updateTraffic } from '../simulation/traffic';
import type { GatewayState } from '../state';

interface NamedRecords {
  macs?: string[];
  profileId?: string | null;
}

export function getDevices(state: GatewayState): ClientDevice[] {
  return [...state.devices.values()];
}

export function getProfiles(state: GatewayState): Profile[] {
  const devices = getDevices(state);
  return [...state.profiles.values()].map((profile) => ({
    ...profile,
    deviceMacs: devices.filter(({ profileId }) => profileId === profile.id).map(({ mac }) => mac),
  }));
}

/**
 * Runs `applyChange`, increments the `revision` of each profile whose settings it changed, and
 * returns the records that were named or changed.
 */
export function changeRecords(
  state: GatewayState,
  named: NamedRecords,
  applyChange: () => void,
): AffectedRecords {
  const previousDevices = new Map(getDevices(state).map((device) => [device.mac, { ...device }]));
  const previousProfiles = new Map(getProfiles(state).map((profile) => [profile.id, profile]));
  applyChange();
  expireAccessRules(state);
  updateTraffic(state);
  incrementRevisions(state, previousProfiles);
  return {
    devices: getDevices(state).filter(
      (device) =>
        named.macs?.includes(device.mac) || !isDeepEqual(device, previousDevices.get(device.mac)),
    ),
    profiles: getProfiles(state).filter(
      (profile) =>
        named.profileId === profile.id || !isDeepEqual(profile, previousProfiles.get(profile.id)),
    ),
  };
}

/** Ignores `revision` and the order of `deviceMacs`. */
export function hasEqualSettings(first: ProfileSettings, second: ProfileSettings): boolean {
  return isDeepEqual(pickComparedFields(first), pickComparedFields(second));
}

function pickComparedFields({
  name,
  filterLevel,
  schedules,
  isDefault,
  deviceMacs,
}: ProfileSettings) {
  return { name, filterLevel, schedules, isDefault, deviceMacs: [...deviceMacs].sort() };
}

function incrementRevisions(state: GatewayState, previousProfiles: Map<string, Profile>): void {
  for (const profile of getProfiles(state)) {
    const previousProfile = previousProfiles.get(profile.id);
    const storedProfile = state.profiles.get(profile.id);
    if (storedProfile && previousProfile && !hasEqualSettings(profile, previousProfile)) {
      storedProfile.revision += 1;
    }
  }
}
