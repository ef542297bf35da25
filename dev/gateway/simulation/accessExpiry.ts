import { isPauseActive, NO_PAUSE } from '@/domain/access';

import type { GatewayState } from '../state';

/** Clears the pauses and bonus times that have ended. */
export function expireAccessRules(state: GatewayState): void {
  const now = new Date(state.nowMs);
  for (const rule of [...state.devices.values(), ...state.profiles.values()]) {
    if (!isPauseActive(rule, now)) Object.assign(rule, NO_PAUSE);
  }
  for (const profile of state.profiles.values()) {
    if (profile.bonusUntil && Date.parse(profile.bonusUntil) <= state.nowMs) {
      profile.bonusUntil = null;
    }
  }
}
