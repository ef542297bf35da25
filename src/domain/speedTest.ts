import type { SpeedTestResult } from '@/api/gateway/generated/types';

export const SPEED_TEST_TIMEOUT_MS = 60_000;

/** Evenly spaced on a gauge, so that a 20 Mbps line and a 2 Gbps line are both readable. */
export const RATE_SCALE_MBPS = [0, 10, 25, 50, 100, 250, 500, 1_000, 2_500];
export const LATENCY_SCALE_MS = [0, 10, 25, 50, 100, 250, 500];

const MIN_CALL_UPLOAD_MBPS = 3;
const MAX_CALL_LATENCY_MS = 100;
const SPEED_TIERS = [
  { tier: 'very_fast', minDownMbps: 300 },
  { tier: 'fast', minDownMbps: 75 },
  { tier: 'good', minDownMbps: 25 },
  { tier: 'basic', minDownMbps: 5 },
] as const;

/** The position of `value` on a gauge, from 0 to 1. It is linear between two entries of `scale`. */
export function getGaugeFraction(value: number, scale: number[]): number {
  const upperIndex = scale.findIndex((tick) => tick > value);
  const upperTick = scale[upperIndex];
  const lowerTick = scale[upperIndex - 1];
  if (upperTick === undefined) return 1;
  if (lowerTick === undefined) return 0;
  return (upperIndex - 1 + (value - lowerTick) / (upperTick - lowerTick)) / (scale.length - 1);
}

export function getSpeedTier(downMbps: number) {
  return SPEED_TIERS.find(({ minDownMbps }) => downMbps >= minDownMbps)?.tier ?? 'slow';
}

/** What would degrade a video call, however fast the download is. */
export function getSpeedWarning(result: Pick<SpeedTestResult, 'upMbps' | 'latencyMs'>) {
  if (result.latencyMs > MAX_CALL_LATENCY_MS) return 'high_latency';
  return result.upMbps < MIN_CALL_UPLOAD_MBPS ? 'slow_upload' : null;
}

/** Fails `test` if it has timed out. An outcome that the gateway reports later takes precedence. */
export function applyTimeout(
  test: SpeedTestResult,
  timedOutTestId: string | null,
): SpeedTestResult {
  return test.status === 'running' && test.id === timedOutTestId
    ? { ...test, status: 'failed', phase: null }
    : test;
}
