import { millisecondsInMinute } from 'date-fns/constants';

import { hasErrorKind, isTransportError } from '@/api/ApiError';

import type { NetworkState, NetworkStore } from '../network/NetworkStore';
import { runOptimisticWrite } from '../network/optimisticWrite';
import type { NetworkSnapshot } from '../network/snapshot';
import type { Runtime } from '../runtime';
import { storeNode } from './nodeActions';

const MAX_CANCEL_ATTEMPT_COUNT = 3;
/** After this time the gateway has cancelled an abandoned setup itself. */
const SETUP_EXPIRY_MS = 30 * millisecondsInMinute;

/** Replaces any open setup. */
export function startExtenderSetup(runtime: Runtime, model: string) {
  const id = runtime.services.random.createUuid();
  return runOptimisticWrite(runtime, {
    applyChange: deleteInstallingNodes,
    sendRequest: (gateway) => gateway.startExtenderSetup({ id, model }),
  });
}

export function finishExtenderSetup(runtime: Runtime, nodeId: string, name: string) {
  return runOptimisticWrite(runtime, {
    sendRequest: (gateway) => gateway.finishExtenderSetup({ nodeId, name }),
    applyResponse: storeNode,
  });
}

/** A request that does not reach the gateway is repeated when the gateway answers again. */
export async function cancelExtenderSetup(runtime: Runtime): Promise<void> {
  const { network } = runtime;
  const { pairingId } = network.getState();
  const expiresAtMs = network.getNow().getTime() + SETUP_EXPIRY_MS;

  for (let attemptCount = 0; attemptCount < MAX_CANCEL_ATTEMPT_COUNT; attemptCount += 1) {
    const result = await runOptimisticWrite(runtime, {
      applyChange: deleteInstallingNodes,
      sendRequest: (gateway) => gateway.cancelExtenderSetup(),
      isErrorHandled: isRetryableError,
    });
    if (result.isSuccess || !isRetryableError(result.error)) return;

    const { finishedWriteCount } = network.getState();
    const state = await waitForPollResult(network);
    // A later write may have opened another setup, which a retry would cancel.
    const hasLaterWrite =
      state.finishedWriteCount !== finishedWriteCount || state.pendingChanges.length > 0;
    if (hasLaterWrite || state.pairingId !== pairingId || state.now.getTime() > expiresAtMs) return;
  }
}

function isRetryableError(error: unknown): boolean {
  return isTransportError(error) || hasErrorKind(error, 'not_sent');
}

/** Every successful poll replaces `info`, and so does unpairing. */
function waitForPollResult(network: NetworkStore): Promise<NetworkState> {
  return new Promise((resolve) => {
    const unsubscribe = network.subscribe((state, previousState) => {
      if (state.info === previousState.info) return;
      unsubscribe();
      resolve(state);
    });
  });
}

function deleteInstallingNodes(snapshot: NetworkSnapshot): NetworkSnapshot {
  return { ...snapshot, nodes: snapshot.nodes.filter((node) => node.state !== 'installing') };
}
