import type { SpeedTestResult } from '@/api/gateway/generated/types';
import {
  applyTimeout,
  getGaugeFraction,
  getSpeedTier,
  getSpeedWarning,
  RATE_SCALE_MBPS,
} from '@/domain/speedTest';

it.each([
  [0, 0],
  [20, 0.21],
  [100, 0.5],
  [2_000, 0.96],
  [10_000, 1],
])('getGaugeFraction puts %i Mbps at %d', (rateMbps, expected) => {
  expect(getGaugeFraction(rateMbps, RATE_SCALE_MBPS)).toBeCloseTo(expected);
});

it.each([
  [4.9, 'slow'],
  [5, 'basic'],
  [25, 'good'],
  [75, 'fast'],
  [300, 'very_fast'],
])('getSpeedTier rates %d Mbps as %s', (downMbps, expected) => {
  expect(getSpeedTier(downMbps)).toBe(expected);
});

it.each([
  [{ upMbps: 3, latencyMs: 100 }, null],
  [{ upMbps: 2.9, latencyMs: 10 }, 'slow_upload'],
  [{ upMbps: 50, latencyMs: 101 }, 'high_latency'],
])('getSpeedWarning for %j is %s', (result, expected) => {
  expect(getSpeedWarning(result)).toBe(expected);
});

it.each([
  { id: 'overdue', status: 'running', expected: 'failed' },
  { id: 'overdue', status: 'done', expected: 'done' },
  { id: 'next', status: 'running', expected: 'running' },
] as const)('applyTimeout turns $status test "$id" into $expected', ({ expected, ...fields }) => {
  const test: SpeedTestResult = {
    ...fields,
    startedAt: '2027-01-12T11:00:00Z',
    phase: null,
    downMbps: 500,
    upMbps: 50,
    latencyMs: 9,
  };

  expect(applyTimeout(test, 'overdue').status).toBe(expected);
});
