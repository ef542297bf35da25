import type { ClientDevice, Profile, ProfileSettings } from '@/api/gateway/generated/types';
import { NO_PAUSE } from '@/domain/access';
import { summarizeAccess, type AccessSummary } from '@/domain/accessSummary';

import type { NetworkState } from './NetworkStore';
import { selectDevices, selectProfile, selectTimeZone } from './selectors';
import type { NetworkSnapshot } from './snapshot';

export function selectProfileDevices(snapshot: NetworkSnapshot, profileId: string): ClientDevice[] {
  return selectDevices(snapshot).filter((device) => device.profileId === profileId);
}

/** `deviceMacs` comes from `device.profileId`, which pending assignments update too. */
export function selectProfileSettings(
  snapshot: NetworkSnapshot,
  profileId: string,
): ProfileSettings | undefined {
  const profile = selectProfile(snapshot, profileId);
  const deviceMacs = selectProfileDevices(snapshot, profileId).map(({ mac }) => mac);
  return profile && { ...profile, deviceMacs };
}

export function selectProfileSummary(state: NetworkState, profile: Profile): AccessSummary {
  return summarizeAccess({
    device: NO_PAUSE,
    profile,
    now: state.now,
    timeZone: selectTimeZone(state),
  });
}
