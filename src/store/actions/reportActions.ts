import type { UsagePeriod } from '@/api/gateway/generated/types';

import { reuseIfEqual, type NetworkSnapshot } from '../network/snapshot';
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
