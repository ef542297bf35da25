import { useEffect, useState, useSyncExternalStore } from 'react';

import { useCountdown } from './useCountdown';
import { useRuntime } from './useRuntime';

/**
 * Polls once more when `deadlineMs` has passed, and returns true after that poll has finished.
 * A new `waitId` starts a new wait.
 */
export function useGatewayTimeout(deadlineMs: number | null, waitId = String(deadlineMs)): boolean {
  const { poller, services } = useRuntime();
  const { lifecycle } = services;
  const isInForeground = useSyncExternalStore(
    lifecycle.subscribeToChanges,
    lifecycle.isInForeground,
  );
  const [checkedWaitId, setCheckedWaitId] = useState<string | null>(null);
  // In the background, `refreshNow` resolves without a request.
  const isCheckDue = useCountdown(deadlineMs) === 0 && deadlineMs !== null && isInForeground;

  useEffect(() => {
    if (!isCheckDue) return;
    let isCancelled = false;
    void poller.refreshNow().then(() => {
      if (!isCancelled) setCheckedWaitId(waitId);
    });
    return () => {
      isCancelled = true;
    };
  }, [poller, waitId, isCheckDue]);

  return deadlineMs !== null && checkedWaitId === waitId;
}
