import { t } from 'i18next';

import { ApiError, getErrorResponse, hasErrorKind, isTransportError } from '@/api/ApiError';
import type { GatewayClient } from '@/api/gateway/GatewayClient';

import type { Runtime } from '../runtime';
import { showErrorToast } from '../overlay';
import { selectIsLive } from './selectors';
import type { NetworkSnapshot, SnapshotChange } from './snapshot';

export interface OptimisticWrite<Response> {
  /** The expected effect. It must be pure and idempotent: it is reapplied over each poll. */
  applyChange?: SnapshotChange;
  /** `confirmed` includes the outcome of every earlier write and not this one's change. */
  sendRequest: (gateway: GatewayClient, confirmed: NetworkSnapshot) => Promise<Response>;
  /** Stores the response, after `applyChange`. */
  applyResponse?: (snapshot: NetworkSnapshot, response: Response) => NetworkSnapshot;
  /** Returns true for an error that the caller presents itself, in place of the toast. */
  isErrorHandled?: (error: unknown) => boolean;
}

export type WriteResult<Response> =
  { isSuccess: true; response: Response } | { isSuccess: false; error: unknown };

/**
 * Shows a change at once, sends it after all earlier writes, and then keeps it or drops it with a
 * toast. Every write to the gateway goes through here. It never rejects.
 */
export function runOptimisticWrite<Response>(
  runtime: Runtime,
  write: OptimisticWrite<Response>,
): Promise<WriteResult<Response>> {
  const { network, services } = runtime;
  const { pairingId, pendingChanges } = network.getState();
  const applyChange: SnapshotChange = (snapshot) => write.applyChange?.(snapshot) ?? snapshot;
  const isStillPaired = () => network.getState().pairingId === pairingId;

  function finishWrite(confirmed: NetworkSnapshot) {
    const state = network.getState();
    network.updateState({
      confirmed,
      pendingChanges: state.pendingChanges.filter((change) => change !== applyChange),
      finishedWriteCount: state.finishedWriteCount + 1,
    });
  }

  function commitChange(response: Response) {
    const changed = applyChange(network.getState().confirmed);
    finishWrite(write.applyResponse?.(changed, response) ?? changed);
    void runtime.cache.saveNow();
  }

  function rollBackChange(error: unknown) {
    finishWrite(network.getState().confirmed);
    runtime.errorLog.recordError('gateway', error);
    if (!write.isErrorHandled?.(error)) showErrorToast(runtime, getWriteErrorMessage(error));
    // After a timeout the outcome is unknown, and a refusal suggests that the state is outdated.
    void runtime.poller.refreshNow();
  }

  network.updateState({ pendingChanges: [...pendingChanges, applyChange] });
  return network.writeQueue.enqueueTask(async () => {
    try {
      if (!isStillPaired() || !selectIsLive(network.getState())) {
        throw new ApiError('not_sent', 'Write was not sent: connectionStatus is not "online"');
      }
      const response = await write.sendRequest(services.gateway, network.getState().confirmed);
      if (isStillPaired()) commitChange(response);
      return { isSuccess: true, response };
    } catch (error) {
      if (isStillPaired()) rollBackChange(error);
      return { isSuccess: false, error };
    }
  });
}

function getWriteErrorMessage(error: unknown): string {
  const gatewayMessage = getErrorResponse(error)?.message;
  if (hasErrorKind(error, 'refused') && gatewayMessage) return gatewayMessage;
  if (hasErrorKind(error, 'not_sent')) return t('errors.writeNotSent');
  return isTransportError(error) ? t('errors.writeUnconfirmed') : t('errors.writeFailed');
}
