import { t } from 'i18next';

import { hasErrorKind } from '@/api/ApiError';
import type { GatewayClient, Pause } from '@/api/gateway/GatewayClient';
import type { AffectedRecords, ProfileAccessUpdate } from '@/api/gateway/generated/types';
import { planBonusGrant } from '@/domain/bonusTime';
import { LIST_LIMITS } from '@/domain/limits';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { selectProfile, selectTimeZone } from '../network/selectors';
import { applyAffectedRecords } from '../network/snapshot';
import { showErrorToast } from '../overlay';
import type { Runtime } from '../runtime';

interface AccessWrite {
  profileId: string;
  update: ProfileAccessUpdate;
  sendRequest: (gateway: GatewayClient) => Promise<AffectedRecords>;
}

/** Returns whether another profile can be created. When none can, shows the refusal toast. */
export function checkProfileCapacity(runtime: Runtime): boolean {
  const maxCount = LIST_LIMITS.profiles;
  const isFull = runtime.network.getState().profiles.length >= maxCount;
  if (isFull) showErrorToast(runtime, t('profiles.profileLimit', { maxCount }));
  return !isFull;
}

/** `NO_PAUSE` resumes the profile. */
export function setProfilePause(runtime: Runtime, profileId: string, pause: Pause) {
  return updateAccess(runtime, {
    profileId,
    update: pause,
    sendRequest: (gateway) => gateway.pauseProfile(profileId, pause),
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

/** Sets the zone that schedules follow. `name` is an IANA name. */
export function setHomeTimeZone(runtime: Runtime, name: string) {
  return runOptimisticWrite(runtime, {
    sendRequest: (gateway) => gateway.setTimeZone(name),
    applyResponse: (snapshot, timeZone) => ({
      ...snapshot,
      info: snapshot.info && { ...snapshot.info, timeZone },
    }),
  });
}

function setBonusEnd(runtime: Runtime, profileId: string, bonusUntil: string | null) {
  return updateAccess(runtime, {
    profileId,
    update: { bonusUntil },
    sendRequest: (gateway) => gateway.setBonusTime(profileId, bonusUntil),
  });
}

async function updateAccess(runtime: Runtime, { profileId, update, sendRequest }: AccessWrite) {
  const isProfileDeleted = (error: unknown) => hasErrorKind(error, 'not_found');
  const result = await runOptimisticWrite(runtime, {
    applyChange: (snapshot) => ({
      ...snapshot,
      profiles: snapshot.profiles.map((profile) =>
        profile.id === profileId ? { ...profile, ...update } : profile,
      ),
    }),
    sendRequest,
    applyResponse: applyAffectedRecords,
    isErrorHandled: isProfileDeleted,
  });
  if (!result.isSuccess && isProfileDeleted(result.error)) {
    showErrorToast(runtime, t('profiles.deletedElsewhere'));
  }
  return result;
}
