import { useEffect, useState, useSyncExternalStore } from 'react';

import { useCountdown } from './useCountdown';
import { useRuntime } from './useRuntime';

/** Polls once more when `deadlineMs` has passed, and returns true after that poll has finished. */
export function useGatewayTimeout(deadlineMs: number): boolean {
  const { poller, services } = useRuntime();
  const { lifecycle } = services;
  const isInForeground = useSyncExternalStore(
    lifecycle.subscribeToChanges,
    lifecycle.isInForeground,
  );
  const [checkedDeadlineMs, setCheckedDeadlineMs] = useState<number | null>(null);
  // In the background, `refreshNow` resolves without a request.
  const isCheckDue = useCountdown(deadlineMs) === 0 && isInForeground;

  useEffect(() => {
    if (!isCheckDue) return;
    let isCancelled = false;
    void poller.refreshNow().then(() => {
      if (!isCancelled) setCheckedDeadlineMs(deadlineMs);
    });
    return () => {
      isCancelled = true;
    };
  }, [poller, deadlineMs, isCheckDue]);

  return checkedDeadlineMs === deadlineMs;
}
