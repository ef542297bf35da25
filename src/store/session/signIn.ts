import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { t } from 'i18next';

import type { Runtime } from '../runtime';
import { showErrorToast } from '../overlay';
import { startSession } from './account';
import { showBackendErrorToast } from './backendSession';
import { synchronizePairingRecords } from './pairingRecords';

// Sign-in is the authorization code flow with PKCE (RFC 8252 and RFC 7636).

const SECRET_BYTE_COUNT = 32;
/** Separates state and code verifier in the stored value. Base64url never contains it. */
const FIELD_SEPARATOR = '.';

export async function startSignIn(runtime: Runtime): Promise<void> {
  const { session, storage, services } = runtime;
  if (session.getState().signInStatus !== 'idle') return;
  session.setState({ signInStatus: 'in_browser' });

  const state = base64urlnopad.encode(services.random.getRandomBytes(SECRET_BYTE_COUNT));
  const codeVerifier = base64urlnopad.encode(services.random.getRandomBytes(SECRET_BYTE_COUNT));
  // Android may end the process while the browser is open.
  await storage.writeSecret('pendingSignIn', state + FIELD_SEPARATOR + codeVerifier);
  const signInUrl = services.backend.buildSignInUrl({
    redirectUri: services.signInBrowser.redirectUri,
    state,
    codeChallenge: base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier))),
  });

  try {
    const redirectUrl = await services.signInBrowser.openSignInPage(signInUrl);
    // The pending sign-in outlives a null result, since Android can still deliver the redirect.
    if (redirectUrl !== null && !(await completeSignIn(runtime, redirectUrl))) {
      showErrorToast(runtime, t('errors.signInIncomplete'));
    }
  } catch {
    showErrorToast(runtime, t('errors.browserFailed'));
  }
  if (session.getState().signInStatus === 'in_browser') session.setState({ signInStatus: 'idle' });
}

/**
 * Redeems the code in `redirectUrl` once, however often the URL is delivered. Resolves with false
 * when the URL does not belong to the pending sign-in.
 */
export async function completeSignIn(runtime: Runtime, redirectUrl: string): Promise<boolean> {
  const { session, storage, services } = runtime;
  if (!redirectUrl.startsWith(services.signInBrowser.redirectUri)) return false;

  const pendingSignIn = await storage.readSecret('pendingSignIn').catch(() => null);
  const { signInStatus, sessionToken, account } = session.getState();
  // A phone restored from a backup has the account but not the token.
  const isSignedIn = sessionToken !== null && account !== null;
  if (signInStatus === 'exchanging_code' || isSignedIn) return true;

  const [state, codeVerifier] = pendingSignIn?.split(FIELD_SEPARATOR) ?? [];
  const parameters = new URL(redirectUrl).searchParams;
  const code = parameters.get('code');
  if (!code || !codeVerifier || parameters.get('state') !== state) return false;

  session.setState({ signInStatus: 'exchanging_code' });
  await storage.writeSecret('pendingSignIn', null);
  await exchangeCode(runtime, code, codeVerifier);
  session.setState({ signInStatus: 'idle' });
  return true;
}

async function exchangeCode(runtime: Runtime, code: string, codeVerifier: string): Promise<void> {
  const { backend } = runtime.services;
  try {
    const { token } = await backend.createSession({ code, codeVerifier });
    await startSession(runtime, token, await backend.getAccount(token));
    void synchronizePairingRecords(runtime);
  } catch (error) {
    runtime.errorLog.recordError('backend', error);
    showBackendErrorToast(runtime, error);
  }
}
