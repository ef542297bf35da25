import type { Pause } from '@/api/gateway/GatewayClient';
import type { Profile } from '@/api/gateway/generated/types';
import { planBonusGrant } from '@/domain/bonusTime';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { selectProfile, selectTimeZone } from '../network/selectors';
import { applyAffectedRecords, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

/** `NO_PAUSE` resumes the profile. */
export function setProfilePause(runtime: Runtime, profileId: string, pause: Pause) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchProfile(snapshot, profileId, pause),
    sendRequest: (gateway) => gateway.pauseProfile(profileId, pause),
    applyResponse: applyAffectedRecords,
  });
}

/** Starts or extends bonus time. Has no effect when there is nothing to extend. */
export async function grantBonusTime(runtime: Runtime, profileId: string, minutes: number) {
  const state = runtime.network.getState();
  const profile = selectProfile(state, profileId);
  const now = runtime.network.getNow();
  const grant =
    profile && planBonusGrant({ profile, now, timeZone: selectTimeZone(state) }, minutes);
  if (grant) await setBonusEnd(runtime, profileId, grant.bonusUntil);
}

export function endBonusTime(runtime: Runtime, profileId: string) {
  return setBonusEnd(runtime, profileId, null);
}

function setBonusEnd(runtime: Runtime, profileId: string, bonusUntil: string | null) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchProfile(snapshot, profileId, { bonusUntil }),
    sendRequest: (gateway) => gateway.setBonusTime(profileId, bonusUntil),
    applyResponse: applyAffectedRecords,
  });
}

function patchProfile(snapshot: NetworkSnapshot, profileId: string, fields: Partial<Profile>) {
  const profiles = snapshot.profiles.map((profile) =>
    profile.id === profileId ? { ...profile, ...fields } : profile,
  );
  return { ...snapshot, profiles };
}
