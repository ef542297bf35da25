import { t } from 'i18next';

import { ApiError, hasErrorKind } from '@/api/ApiError';
import type { BackendClient } from '@/api/backend/BackendClient';

import type { Runtime } from '../runtime';
import { showErrorToast } from '../overlay';
import { ACCOUNT_DOCUMENT } from './sessionState';

/**
 * Calls the backend with the session token. A timeout shows a toast, a 401 also ends the session,
 * and every error is rethrown.
 */
export async function callBackend<Result>(
  runtime: Runtime,
  sendRequest: (backend: BackendClient, sessionToken: string) => Promise<Result>,
): Promise<Result> {
  const { sessionToken } = runtime.session.getState();
  if (sessionToken === null) throw new ApiError('unauthorized', 'sessionToken is null');
  try {
    return await sendRequest(runtime.services.backend, sessionToken);
  } catch (error) {
    runtime.errorLog.recordError('backend', error);
    const isCurrentSession = runtime.session.getState().sessionToken === sessionToken;
    if (isCurrentSession && hasErrorKind(error, 'timeout')) showBackendErrorToast(runtime, error);
    if (isCurrentSession && hasErrorKind(error, 'unauthorized')) {
      showBackendErrorToast(runtime, error);
      await clearSession(runtime);
    }
    throw error;
  }
}

export function showBackendErrorToast(runtime: Runtime, error: unknown): void {
  showErrorToast(runtime, getBackendErrorMessage(error));
}

/** Deletes the session token and the account. The pairing and its cache stay. */
export async function clearSession({ session, storage }: Runtime): Promise<void> {
  session.setState({ sessionToken: null, account: null });
  await Promise.all([
    storage.writeSecret('sessionToken', null),
    storage.writeDocument(ACCOUNT_DOCUMENT, null),
  ]);
}

function getBackendErrorMessage(error: unknown): string {
  if (hasErrorKind(error, 'unauthorized')) return t('errors.sessionExpired');
  if (hasErrorKind(error, 'timeout')) return t('errors.backendTimeout');
  if (hasErrorKind(error, 'unreachable')) return t('errors.backendUnreachable');
  if (hasErrorKind(error, 'rate_limited')) return t('errors.backendRateLimited');
  return t('errors.backendFailed');
}
