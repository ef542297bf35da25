import { PREFERENCES_DOCUMENT } from '../preferences';
import type { Runtime } from '../runtime';
import { refreshAccount } from './account';
import { activatePairing, erasePairing } from './pairing';
import { synchronizePairingRecords } from './pairingRecords';
import { ACCOUNT_DOCUMENT, PAIRING_DOCUMENT, RECORD_CHANGES_DOCUMENT } from './sessionState';
import { completeSignIn } from './signIn';

/** Loads the phone's stored state, which decides the first screen, and then asks the backend. */
export async function restoreSession(runtime: Runtime): Promise<void> {
  try {
    await loadStoredState(runtime);
  } catch (error) {
    // A locked keychain throws, which does not mean that the user is signed out.
    runtime.errorLog.recordError('storage', error);
    runtime.session.setState({ restoreStatus: 'failed' });
    return;
  }
  runtime.session.setState({ restoreStatus: 'done' });

  if (runtime.session.getState().sessionToken !== null) {
    await Promise.all([refreshAccount(runtime), synchronizePairingRecords(runtime)]);
  }
  const launchUrl = runtime.services.signInBrowser.getLaunchUrl();
  if (launchUrl !== null) await completeSignIn(runtime, launchUrl);
}

/** Continues to sign-in without the stored state, for storage that keeps failing. */
export function skipSessionRestore({ session }: Runtime): void {
  session.setState({ restoreStatus: 'done' });
}

async function loadStoredState(runtime: Runtime): Promise<void> {
  const { storage } = runtime;
  await storage.eraseSecretsOfPreviousInstall();
  const [sessionToken, adminToken, account, pairing, recordChanges, preferences] =
    await Promise.all([
      storage.readSecret('sessionToken'),
      storage.readSecret('adminToken'),
      storage.readDocument(ACCOUNT_DOCUMENT),
      storage.readDocument(PAIRING_DOCUMENT),
      storage.readDocument(RECORD_CHANGES_DOCUMENT),
      storage.readDocument(PREFERENCES_DOCUMENT),
    ]);

  runtime.session.setState({ sessionToken, account, pendingRecordChanges: recordChanges ?? [] });
  if (preferences) runtime.preferences.setState(preferences);
  if (pairing && (account === null || account.id === pairing.accountId)) {
    activatePairing(runtime, pairing, adminToken);
    await runtime.cache.loadIntoStore();
  } else if (pairing !== null || adminToken !== null) {
    // A failed deletion can leave another account's pairing, or a token without its pairing.
    await erasePairing(runtime);
  }
}
