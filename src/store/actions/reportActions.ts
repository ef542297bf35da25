import type { Protection, SpeedTestResult, UsagePeriod } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { runOptimisticWrite } from '../network/optimisticWrite';
import { reuseIfEqual, upsertRecords, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

/** Loads the whole network's usage into `usageByPeriod`. Rejects when the read fails. */
export function loadUsage(runtime: Runtime, period: UsagePeriod) {
  return loadReport(runtime, runtime.services.gateway.getUsage(period), (snapshot, report) => ({
    ...snapshot,
    usageByPeriod: { ...snapshot.usageByPeriod, [period]: report },
  }));
}

/** Loads `securityEvents`. Rejects when the read fails. */
export function loadSecurityEvents(runtime: Runtime) {
  return loadReport(runtime, runtime.services.gateway.getSecurityEvents(), (snapshot, events) => ({
    ...snapshot,
    securityEvents: reuseIfEqual(snapshot.securityEvents, events),
  }));
}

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

export function setProtection(runtime: Runtime, isEnabled: boolean) {
  return runOptimisticWrite(runtime, {
    applyChange: (snapshot) => patchProtection(snapshot, { isEnabled }),
    sendRequest: (gateway) => gateway.setProtection(isEnabled),
    applyResponse: patchProtection,
  });
}

/** Has no effect once a poll has returned `test`. */
function prependSpeedTest(snapshot: NetworkSnapshot, test: SpeedTestResult): NetworkSnapshot {
  const tests = snapshot.speedTests ?? [];
  if (tests.some(({ id }) => id === test.id)) return snapshot;
  return { ...snapshot, speedTests: [test, ...tests].slice(0, LIST_LIMITS.speedTests) };
}

function patchProtection(snapshot: NetworkSnapshot, fields: Partial<Protection>): NetworkSnapshot {
  const { info } = snapshot;
  return { ...snapshot, info: info && { ...info, protection: { ...info.protection, ...fields } } };
}

async function loadReport<Report>(
  { network, cache }: Runtime,
  request: Promise<Report>,
  applyReport: (snapshot: NetworkSnapshot, report: Report) => NetworkSnapshot,
): Promise<void> {
  const { pairingId } = network.getState();
  const report = await request;
  if (network.getState().pairingId !== pairingId) return;
  network.updateState({ confirmed: applyReport(network.getState().confirmed, report) });
  await cache.saveIfDue();
}
