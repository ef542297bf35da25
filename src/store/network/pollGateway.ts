import { hasErrorKind } from '@/api/ApiError';
import { appendTrafficSample } from '@/domain/traffic';
import type { Services } from '@/platform/Services';

import type { Runtime } from '../runtime';
import type { ConnectionStatus, NetworkStore } from './NetworkStore';
import type { PolledResource } from './Poller';
import { indexDevices, reuseEqualRecords, reuseIfEqual } from './snapshot';

type PollResult = Awaited<ReturnType<typeof readResources>>;

/** Runs one poll and stores its result. Resolves with whether the gateway answered. */
export async function pollGateway(runtime: Runtime, resources: PolledResource[]): Promise<boolean> {
  const { network } = runtime;
  const { pairingId, finishedWriteCount } = network.getState();
  try {
    const result = await readResources(runtime.services, resources);
    if (network.getState().pairingId !== pairingId) return true;

    if (network.getState().finishedWriteCount === finishedWriteCount) {
      storePollResult(network, result);
      void runtime.cache.saveIfDue();
    } else {
      // The result may predate a write that finished meanwhile.
      void runtime.poller.refreshNow();
    }
    return true;
  } catch (error) {
    if (network.getState().pairingId === pairingId) handlePollError(runtime, error);
    return false;
  }
}

async function readResources({ gateway, clock }: Services, resources: PolledResource[]) {
  const reads = [
    gateway.getInfo().then((info) => ({ info, receivedAtMs: clock.getTimeMs() })),
    resources.includes('nodes') ? gateway.getNodes() : null,
    resources.includes('devices') ? gateway.getDevices() : null,
    resources.includes('profiles') ? gateway.getProfiles() : null,
    resources.includes('guest') ? gateway.getGuest() : null,
    resources.includes('speedTests') ? gateway.getSpeedTests() : null,
  ] as const;
  // One early failure must not let the next poll overlap the reads that are still running.
  await Promise.allSettled(reads);
  const [timedInfo, nodes, devices, profiles, guest, speedTests] = await Promise.all(reads);
  return { ...timedInfo, nodes, devices, profiles, guest, speedTests };
}

function storePollResult(network: NetworkStore, result: PollResult): void {
  const { info, receivedAtMs, nodes, devices, profiles, guest, speedTests } = result;
  const { confirmed, trafficHistory } = network.getState();
  const gatewayTimeMs = Date.parse(info.currentTime);
  network.updateState({
    connectionStatus: 'online',
    clockOffsetMs: gatewayTimeMs - receivedAtMs,
    confirmed: {
      ...confirmed,
      info,
      ...(nodes && { nodes: reuseEqualRecords(confirmed.nodes, nodes) }),
      ...(devices && { devicesByMac: indexDevices(devices, confirmed.devicesByMac) }),
      ...(profiles && { profiles: reuseEqualRecords(confirmed.profiles, profiles) }),
      ...(guest && { guest: reuseIfEqual(confirmed.guest, guest) }),
      ...(speedTests && { speedTests: reuseEqualRecords(confirmed.speedTests ?? [], speedTests) }),
    },
    ...(devices && {
      updatedAtMs: gatewayTimeMs,
      trafficHistory: appendTrafficSample(trafficHistory, info, devices),
    }),
  });
}

function handlePollError({ network, errorLog, recovery }: Runtime, error: unknown): void {
  errorLog.recordError('gateway', error);
  const connectionStatus = getFailureStatus(error);
  if (connectionStatus === 'unreachable') {
    void recovery.attemptRecovery();
    // A denied permission also fails as unreachable; `attemptRecovery` decides when it is lifted.
    if (network.getState().connectionStatus === 'access_denied') return;
  }
  network.updateState({ connectionStatus });
}

function getFailureStatus(error: unknown): ConnectionStatus {
  if (hasErrorKind(error, 'unauthorized')) return 'unauthorized';
  return hasErrorKind(error, 'limit_exceeded') ? 'limit_exceeded' : 'unreachable';
}
