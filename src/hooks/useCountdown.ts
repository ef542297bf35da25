import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

const CHECK_INTERVAL_MS = 250;

/**
 * The time until `deadlineMs` on the phone's clock, rounded up to whole seconds; 0 once it has
 * passed or when it is null. It reads the clock, so time spent in the background counts.
 */
export function useCountdown(deadlineMs: number | null): number {
  const { clock, lifecycle } = useRuntime().services;

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = deadlineMs === null ? undefined : setInterval(onTick, CHECK_INTERVAL_MS);
      const unsubscribeFromLifecycle = lifecycle.subscribeToChanges(onTick);
      return () => {
        clearInterval(timer);
        unsubscribeFromLifecycle();
      };
    },
    [deadlineMs, lifecycle],
  );

  function getRemainingMs() {
    const remainingMs = deadlineMs === null ? 0 : Math.max(0, deadlineMs - clock.getTimeMs());
    return Math.ceil(remainingMs / millisecondsInSecond) * millisecondsInSecond;
  }

  return useSyncExternalStore(subscribeToTicks, getRemainingMs);
}
