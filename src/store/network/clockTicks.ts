import { millisecondsInMinute } from 'date-fns/constants';

import type { Unsubscribe } from '@/platform/Services';

import type { NetworkState, NetworkStore } from './NetworkStore';
import { selectDevices } from './selectors';

/**
 * Advances `state.now` on each full minute, where schedules change, and at the end of each pause,
 * bonus and guest period. Screens therefore change on time without a poll, and offline too.
 */
export function startClockTicks(network: NetworkStore): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(state: NetworkState) {
    clearTimeout(timer);
    timer = setTimeout(() => network.updateState({}), getTickDelayMs(state));
  }

  scheduleTick(network.getState());
  const unsubscribe = network.subscribe(scheduleTick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function getTickDelayMs(state: NetworkState): number {
  const nowMs = state.now.getTime();
  const deadlines = [
    state.guest?.expiresAt,
    ...state.profiles.flatMap((profile) => [profile.pausedUntil, profile.bonusUntil]),
    ...selectDevices(state)
      .filter((device) => device.paused)
      .map((device) => device.pausedUntil),
  ];
  const delaysMs = deadlines
    .map((deadline) => (deadline ? Date.parse(deadline) - nowMs : 0))
    .filter((delayMs) => delayMs > 0);
  return Math.min(millisecondsInMinute - (nowMs % millisecondsInMinute), ...delaysMs);
}
