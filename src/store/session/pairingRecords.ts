import { hasErrorKind } from '@/api/ApiError';
import type { GatewayRecord } from '@/api/backend/generated/types';

import type { Runtime } from '../runtime';
import { callBackend } from './backendSession';
import { RECORD_CHANGES_DOCUMENT, type RecordChange } from './sessionState';

/** Stores `change`, replacing an earlier one of the same pairing, and starts sending it. */
export async function queueRecordChange(runtime: Runtime, change: RecordChange): Promise<void> {
  const otherChanges = runtime.session
    .getState()
    .pendingRecordChanges.filter(({ pairingId }) => pairingId !== change.pairingId);
  await saveRecordChanges(runtime, [...otherChanges, change]);
  void synchronizePairingRecords(runtime);
}

export function discardRecordChanges(runtime: Runtime, isMatch: (change: RecordChange) => boolean) {
  const { pendingRecordChanges } = runtime.session.getState();
  return saveRecordChanges(
    runtime,
    pendingRecordChanges.filter((change) => !isMatch(change)),
  );
}

/** Sends the signed-in account's pending changes. After a failure they wait for the next call. */
export async function synchronizePairingRecords(runtime: Runtime): Promise<void> {
  const { account, pendingRecordChanges, isSynchronizingRecords } = runtime.session.getState();
  const change = pendingRecordChanges.find(({ accountId }) => accountId === account?.id);
  if (!change || isSynchronizingRecords) return;

  runtime.session.setState({ isSynchronizingRecords: true });
  const isFinished = await sendRecordChange(runtime, change);
  if (isFinished) await discardRecordChanges(runtime, (candidate) => candidate === change);
  runtime.session.setState({ isSynchronizingRecords: false });
  if (isFinished) await synchronizePairingRecords(runtime);
}

/** Finds the gateway that this account paired last, on this phone or another. */
export async function findKnownGateway(runtime: Runtime): Promise<GatewayRecord | null> {
  const { pairing, pendingRecordChanges } = runtime.session.getState();
  if (pairing) return pairing;

  const records = await callBackend(runtime, (backend, token) => backend.listGateways(token));
  const [latestRecord] = records
    .filter((record) => !pendingRecordChanges.some(({ pairingId }) => pairingId === record.id))
    .sort((first, second) => Date.parse(second.pairedAt) - Date.parse(first.pairedAt));
  return latestRecord ?? null;
}

/** Resolves with false when the change should be retried. */
async function sendRecordChange(runtime: Runtime, { pairingId, record }: RecordChange) {
  try {
    await callBackend<unknown>(runtime, (backend, token) =>
      record ? backend.putGateway(token, record) : backend.deleteGateway(token, pairingId),
    );
    return true;
  } catch (error) {
    return hasErrorKind(error, 'refused') || hasErrorKind(error, 'invalid_request');
  }
}

function saveRecordChanges({ session, storage }: Runtime, changes: RecordChange[]) {
  session.setState({ pendingRecordChanges: changes });
  return storage.writeDocument(RECORD_CHANGES_DOCUMENT, changes.length > 0 ? changes : null);
}
