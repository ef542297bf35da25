import type { SpeedTestResult } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { upsertRecords, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

export function startSpeedTest(runtime: Runtime) {
  const test: SpeedTestResult = {
    id: runtime.services.random.createUuid(),
    startedAt: runtime.network.getNow().toISOString(),
    status: 'running',
    phase: 'latency',
    downMbps: 0,
    upMbps: 0,
    latencyMs: 0,
  };
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => prependSpeedTest(snapshot, test),
    sendRequest: (gateway) => gateway.startSpeedTest(test.id),
    applyResponse: (snapshot, startedTest) => ({
      ...snapshot,
      speedTests: upsertRecords(snapshot.speedTests ?? [], [startedTest]),
    }),
  });
}

/** Has no effect once a poll has returned `test`. */
function prependSpeedTest(snapshot: NetworkSnapshot, test: SpeedTestResult): NetworkSnapshot {
  const tests = snapshot.speedTests ?? [];
  if (tests.some(({ id }) => id === test.id)) return snapshot;
  return { ...snapshot, speedTests: [test, ...tests].slice(0, LIST_LIMITS.speedTests) };
}
