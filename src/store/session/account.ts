import type { Account } from '@/api/backend/generated/types';

import type { Runtime } from '../runtime';
import { callBackend, clearSession, showBackendErrorToast } from './backendSession';
import { erasePairing, unpairGateway } from './pairing';
import { discardRecordChanges } from './pairingRecords';
import { ACCOUNT_DOCUMENT } from './sessionState';

/** Stores the session. The pairing of another account is erased before anything is shown. */
export async function startSession(runtime: Runtime, sessionToken: string, account: Account) {
  const { pairing } = runtime.session.getState();
  if (pairing && pairing.accountId !== account.id) await unpairGateway(runtime);

  runtime.session.setState({ sessionToken, account });
  await Promise.all([
    runtime.storage.writeSecret('sessionToken', sessionToken),
    runtime.storage.writeDocument(ACCOUNT_DOCUMENT, account),
  ]);
}

/** Checks the stored session. The stored account stays in use when the backend is unreachable. */
export async function refreshAccount(runtime: Runtime): Promise<void> {
  const { sessionToken } = runtime.session.getState();
  const account = await callBackend(runtime, (backend, token) => backend.getAccount(token)).catch(
    () => null,
  );
  if (account && sessionToken && sessionToken === runtime.session.getState().sessionToken) {
    await startSession(runtime, sessionToken, account);
  }
}

/** Does not wait for the backend. A token that cannot be revoked now expires there later. */
export async function signOut(runtime: Runtime): Promise<void> {
  callBackend(runtime, (backend, token) => backend.deleteSession(token)).catch(() => null);
  await clearSession(runtime);
}

/** Deletes the account on the backend, then erases its data from the phone. */
export async function deleteAccount(runtime: Runtime): Promise<void> {
  const accountId = runtime.session.getState().account?.id;
  try {
    await callBackend(runtime, (backend, token) => backend.deleteAccount(token));
  } catch (error) {
    showBackendErrorToast(runtime, error);
    return;
  }
  await Promise.all([
    clearSession(runtime),
    erasePairing(runtime),
    discardRecordChanges(runtime, (change) => change.accountId === accountId),
  ]);
}
