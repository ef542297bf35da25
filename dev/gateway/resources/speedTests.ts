import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { createConflictError } from '../errors';
import { deriveSeed, getSmoothNoise } from '../simulation/random';
import type { GatewayState } from '../state';
import { parseId } from '../validation';
import { formatInstant, roundToTenth } from '../values';

export const SPEED_TEST_DURATION_MS = 12_000;
export const FAILED_TEST_FIELDS = {
  status: 'failed',
  phase: null,
  downMbps: 0,
  upMbps: 0,
  latencyMs: 0,
} as const;

const TEST_TIMEOUT_MS = 60_000;
const STALL_AFTER_MS = 3_000;
const RAMP_TIME_CONSTANT_MS = 700;
const NOISE_PERIOD_MS = 600;
const NOISE_AMPLITUDE = 0.12;
const PHASES = [
  { phase: 'latency', field: 'latencyMs', startMs: 0, endMs: 2_000 },
  { phase: 'download', field: 'downMbps', startMs: 2_000, endMs: 7_000 },
  { phase: 'upload', field: 'upMbps', startMs: 7_000, endMs: SPEED_TEST_DURATION_MS },
] as const;

export function startSpeedTest(state: GatewayState, testId: string): SpeedTestResult {
  const existingTest = state.speedTests.find(({ id }) => id === testId);
  if (existingTest) return existingTest;
  if (findRunningTest(state)) {
    throw createConflictError('speed_test_running', 'A speed test is already running.');
  }
  const test: SpeedTestResult = {
    id: parseId(testId),
    startedAt: formatInstant(state.nowMs),
    status: 'running',
    phase: 'latency',
    downMbps: 0,
    upMbps: 0,
    latencyMs: 0,
  };
  state.speedTests = [test, ...state.speedTests].slice(0, LIST_LIMITS.speedTests);
  advanceSpeedTest(state);
  return test;
}

export function advanceSpeedTest(state: GatewayState): void {
  const test = findRunningTest(state);
  if (!test) return;
  const elapsedMs = state.nowMs - Date.parse(test.startedAt);
  const hasTimedOut = state.isSpeedTestStalled && elapsedMs >= TEST_TIMEOUT_MS;
  // `elapsedMs` is negative when the clock was set back; the test would otherwise block all others.
  if (!state.isInternetOnline || hasTimedOut || elapsedMs < 0) {
    Object.assign(test, FAILED_TEST_FIELDS);
    return;
  }

  const progressMs = state.isSpeedTestStalled ? Math.min(elapsedMs, STALL_AFTER_MS) : elapsedMs;
  const seed = deriveSeed(state.seed, test.id);
  for (const { phase, field, startMs, endMs } of PHASES) {
    if (progressMs < startMs) break;
    const finalValue = state.lineSpeed[field];
    test.phase = phase;
    test[field] =
      progressMs < endMs ? getLiveValue(finalValue, progressMs - startMs, seed) : finalValue;
  }
  if (progressMs >= SPEED_TEST_DURATION_MS) {
    test.status = 'done';
    test.phase = null;
  }
}

function findRunningTest(state: GatewayState): SpeedTestResult | undefined {
  return state.speedTests.find(({ status }) => status === 'running');
}

function getLiveValue(finalValue: number, phaseElapsedMs: number, seed: number): number {
  const rampFactor = 1 - Math.exp(-phaseElapsedMs / RAMP_TIME_CONSTANT_MS);
  const noise = getSmoothNoise(seed, phaseElapsedMs / NOISE_PERIOD_MS) - 0.5;
  return roundToTenth(finalValue * rampFactor * (1 + NOISE_AMPLITUDE * noise));
}
