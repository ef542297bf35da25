import { useEffect, useState } from 'react';

import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { SPEED_TEST_TIMEOUT_MS } from '@/domain/speedTest';
import { useCountdown } from '@/hooks/useCountdown';
import { useNetwork } from '@/hooks/useNetwork';
import { useRuntime } from '@/hooks/useRuntime';

/**
 * Returns the id of the last test that timed out. That requires a poll after its deadline, because
 * the test may have finished while the app was in the background.
 */
export function useSpeedTestTimeout(test: SpeedTestResult | undefined): string | null {
  const { poller, services } = useRuntime();
  const [timedOutTestId, setTimedOutTestId] = useState<string | null>(null);
  const deadlineMs = useNetwork((state) =>
    test?.status === 'running'
      ? Date.parse(test.startedAt) + SPEED_TEST_TIMEOUT_MS - state.clockOffsetMs
      : null,
  );
  const remainingMs = useCountdown(deadlineMs);
  const overdueTestId = test?.status === 'running' && remainingMs === 0 ? test.id : null;

  useEffect(() => {
    if (overdueTestId === null) return;
    async function confirmTimeout() {
      await poller.refreshNow();
      // In the background, `refreshNow` resolves without polling.
      if (services.lifecycle.isInForeground()) setTimedOutTestId(overdueTestId);
    }
    void confirmTimeout();
    return services.lifecycle.subscribeToChanges(() => void confirmTimeout());
  }, [overdueTestId, poller, services]);

  return timedOutTestId;
}
