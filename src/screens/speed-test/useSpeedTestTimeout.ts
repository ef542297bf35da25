import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { SPEED_TEST_TIMEOUT_MS } from '@/domain/speedTest';
import { useGatewayTimeout } from '@/hooks/useGatewayTimeout';
import { useNetwork } from '@/hooks/useNetwork';

/** Returns the id of `test` once it has timed out, otherwise null. */
export function useSpeedTestTimeout(test: SpeedTestResult | undefined): string | null {
  const deadlineMs = useNetwork((state) =>
    test?.status === 'running'
      ? Date.parse(test.startedAt) + SPEED_TEST_TIMEOUT_MS - state.clockOffsetMs
      : null,
  );
  // Each poll moves `clockOffsetMs` slightly, so the deadline cannot identify the wait.
  const hasTimedOut = useGatewayTimeout(deadlineMs, test?.id);
  return test && hasTimedOut ? test.id : null;
}
