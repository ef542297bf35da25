import { hasErrorKind } from '@/api/ApiError';
import { isGatewayRestarting, type NodeRestart } from '@/domain/nodeRestart';
import { appendTrafficSample } from '@/domain/traffic';
import type { Services } from '@/platform/Services';

import type { Runtime } from '../runtime';
import type { ConnectionStatus, NetworkStore } from './NetworkStore';
import { resolveRestarts } from './nodeRestarts';
import type { PolledResource } from './Poller';
import { indexDevices, reuseEqualRecords, reuseIfEqual } from './snapshot';

type PollResult = Awaited<ReturnType<typeof readResources>>;

/** Runs one poll and stores its result. Resolves with false after an unexpected failure. */
export async function pollGateway(runtime: Runtime, resources: PolledResource[]): Promise<boolean> {
  const { network, poller } = runtime;
  const { pairingId, finishedWriteCount, restarts } = network.getState();
  const startedAtMs = runtime.services.clock.getTimeMs();
  const isObsolete = () => poller.isPollInterrupted() || network.getState().pairingId !== pairingId;
  // Only the node list shows the end of a restart, whichever screen is open.
  const requiredResources: PolledResource[] = restarts.length > 0 ? ['nodes'] : [];
  try {
    const result = await readResources(runtime.services, [...resources, ...requiredResources]);
    if (isObsolete()) return true;

    if (network.getState().finishedWriteCount === finishedWriteCount) {
      const remainingRestarts = resolveRestarts(runtime, { nodes: result.nodes, startedAtMs });
      storePollResult(network, result, remainingRestarts);
      void runtime.cache.saveIfDue();
    } else {
      // The result may predate a write that finished meanwhile.
      void poller.refreshNow();
    }
    return true;
  } catch (error) {
    if (isObsolete()) return true;
    handlePollError(runtime, error, startedAtMs);
    // A backoff would delay noticing that the gateway is back.
    return network.getState().connectionStatus === 'restarting';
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

function storePollResult(network: NetworkStore, result: PollResult, restarts: NodeRestart[]): void {
  const { info, receivedAtMs, nodes, devices, profiles, guest, speedTests } = result;
  const { confirmed, trafficHistory, loadedAtMs } = network.getState();
  const gatewayTimeMs = Date.parse(info.currentTime);
  network.updateState({
    restarts,
    // A gateway can answer for a moment after it has accepted a restart.
    connectionStatus: isGatewayRestarting(restarts) ? 'restarting' : 'online',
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
    loadedAtMs: {
      ...loadedAtMs,
      ...(guest && { guest: gatewayTimeMs }),
      ...(speedTests && { speedTests: gatewayTimeMs }),
    },
    ...(devices && {
      updatedAtMs: gatewayTimeMs,
      trafficHistory: appendTrafficSample(trafficHistory, info, devices),
    }),
  });
}

function handlePollError(runtime: Runtime, error: unknown, startedAtMs: number): void {
  const { network, errorLog, recovery } = runtime;
  const restarts = resolveRestarts(runtime, { nodes: null, startedAtMs });
  const connectionStatus = getFailureStatus(error, restarts);
  if (connectionStatus !== 'restarting') errorLog.recordError('gateway', error);
  if (connectionStatus === 'unreachable') {
    void recovery.attemptRecovery();
    // A denied permission also fails as unreachable; `attemptRecovery` decides when it is lifted.
    if (network.getState().connectionStatus === 'access_denied') {
      return network.updateState({ restarts });
    }
  }
  network.updateState({ restarts, connectionStatus });
}

function getFailureStatus(error: unknown, restarts: NodeRestart[]): ConnectionStatus {
  if (hasErrorKind(error, 'unauthorized')) return 'unauthorized';
  if (hasErrorKind(error, 'limit_exceeded')) return 'limit_exceeded';
  return isGatewayRestarting(restarts) ? 'restarting' : 'unreachable';
}
