import type { UsagePeriod } from '@/api/gateway/generated/types';

import type { OnDemandResource } from '../network/NetworkStore';
import { reuseIfEqual, type NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';

/** Loads the whole network's usage into `usageByPeriod`. Rejects when the read fails. */
export function loadUsage(runtime: Runtime, period: UsagePeriod) {
  const request = runtime.services.gateway.getUsage(period);
  return loadReport(runtime, period, request, (snapshot, report) => ({
    ...snapshot,
    usageByPeriod: { ...snapshot.usageByPeriod, [period]: report },
  }));
}

/** Loads `securityEvents`. Rejects when the read fails. */
export function loadSecurityEvents(runtime: Runtime) {
  const request = runtime.services.gateway.getSecurityEvents();
  return loadReport(runtime, 'securityEvents', request, (snapshot, events) => ({
    ...snapshot,
    securityEvents: reuseIfEqual(snapshot.securityEvents, events),
  }));
}

async function loadReport<Report>(
  { network, cache }: Runtime,
  resource: OnDemandResource,
  request: Promise<Report>,
  applyReport: (snapshot: NetworkSnapshot, report: Report) => NetworkSnapshot,
): Promise<void> {
  const { pairingId } = network.getState();
  const report = await request;
  const state = network.getState();
  if (state.pairingId !== pairingId) return;
  network.updateState({
    confirmed: applyReport(state.confirmed, report),
    loadedAtMs: { ...state.loadedAtMs, [resource]: network.getNow().getTime() },
  });
  await cache.saveIfDue();
}
