import { deleteAccount, signOut } from '@/store/session/account';
import { getSessionStage } from '@/store/session/sessionState';
import { startSignIn } from '@/store/session/signIn';

import { OTHER_ACCOUNT, OWNER_ACCOUNT } from '../support/FakeBackend';
import { FakePhone } from '../support/FakePhone';
import { createPairedPhone, startTestRuntime } from '../support/testRuntime';

const getStage = (runtime) => getSessionStage(runtime.session.getState());

/** Starts a sign-in whose browser closes without a result, and returns the redirect it would give. */
async function startInterruptedSignIn() {
  const app = await startTestRuntime(new FakePhone());
  app.phone.browserAccount = null;
  await startSignIn(app.runtime);
  const [signInUrl] = app.phone.signInBrowser.openSignInPage.mock.lastCall;
  return { ...app, redirectUrl: app.phone.backend.approveSignIn(signInUrl, OWNER_ACCOUNT) };
}

describe('sign-in', () => {
  it('opens one browser for a double tap', async () => {
    const { runtime, phone } = await startTestRuntime(new FakePhone());

    await Promise.all([startSignIn(runtime), startSignIn(runtime)]);

    expect(phone.signInBrowser.openSignInPage).toHaveBeenCalledTimes(1);
  });

  it('completes when the redirect arrives after the browser was dismissed', async () => {
    const { runtime, phone, redirectUrl } = await startInterruptedSignIn();

    phone.openUrl(redirectUrl);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStage(runtime)).toBe('unpaired');
  });

  it('completes when the redirect relaunches the process', async () => {
    const { phone, stopRuntime, redirectUrl } = await startInterruptedSignIn();
    stopRuntime();

    phone.launchUrl = redirectUrl;
    const { runtime } = await startTestRuntime(phone);

    expect(getStage(runtime)).toBe('unpaired');
  });

  it('redeems a code once when the redirect is delivered twice', async () => {
    const { phone, redirectUrl } = await startInterruptedSignIn();
    const createSession = jest.spyOn(phone.backend, 'createSession');

    phone.openUrl(redirectUrl);
    phone.openUrl(redirectUrl);
    await jest.advanceTimersByTimeAsync(0);

    expect(createSession).toHaveBeenCalledTimes(1);
  });

  it('completes when secure storage has lost the session token of the stored account', async () => {
    const phone = await createPairedPhone();
    phone.secureStorage.items.delete('sessionToken');
    const { runtime } = await startTestRuntime(phone);

    await startSignIn(runtime);

    expect(getStage(runtime)).toBe('paired');
  });

  it('ignores a redirect with another state', async () => {
    const { runtime, phone, redirectUrl } = await startInterruptedSignIn();

    phone.openUrl(redirectUrl.replace('state=', 'state=x'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getStage(runtime)).toBe('signed_out');
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const { runtime, phone } = await startTestRuntime();

    await signOut(runtime);

    expect(phone.backend.accountByToken.size).toBe(0);
  });

  it('deletes the token with the backend unreachable', async () => {
    const { runtime, phone } = await startTestRuntime();
    phone.backend.failureKind = 'unreachable';

    await signOut(runtime);

    expect(phone.secureStorage.getKeys()).toEqual(['adminToken']);
  });

  it('stops polling', async () => {
    const { runtime, gateway } = await startTestRuntime();
    await signOut(runtime);
    gateway.controls.clearRequestLog();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(gateway.controls.getRequestLog()).toEqual([]);
  });

  it('returns the same account to its gateway', async () => {
    const { runtime } = await startTestRuntime();
    await signOut(runtime);

    await startSignIn(runtime);

    expect(getStage(runtime)).toBe('paired');
  });
});

describe('another account', () => {
  it('never reaches the paired stage', async () => {
    const { runtime, phone } = await startTestRuntime();
    await signOut(runtime);
    const stages = new Set();
    runtime.session.subscribe(() => stages.add(getStage(runtime)));

    phone.browserAccount = OTHER_ACCOUNT;
    await startSignIn(runtime);

    expect([...stages]).toEqual(['signed_out', 'unpaired']);
  });

  it('erases the pairing, admin token and cache', async () => {
    const { runtime, phone, gateway } = await startTestRuntime();
    await signOut(runtime);

    phone.browserAccount = OTHER_ACCOUNT;
    await startSignIn(runtime);

    expect(phone.storage.getText()).not.toContain(gateway.serial);
    expect(phone.secureStorage.getKeys()).toEqual(['sessionToken']);
  });

  it('erases them at the next start when their deletion has failed', async () => {
    const { runtime, phone, gateway, stopRuntime } = await startTestRuntime();
    await signOut(runtime);
    const removalSpies = [phone.storage, phone.secureStorage].map((storage) =>
      jest.spyOn(storage, 'removeItem').mockRejectedValue(new Error('Storage is unavailable')),
    );
    phone.browserAccount = OTHER_ACCOUNT;
    await startSignIn(runtime);
    stopRuntime();
    removalSpies.forEach((spy) => spy.mockRestore());

    await startTestRuntime(phone);

    expect(phone.storage.getText()).not.toContain(gateway.serial);
    expect(phone.secureStorage.getKeys()).not.toContain('adminToken');
  });
});

it('keeps the pairing and cache after a 401 from the backend', async () => {
  const { phone, stopRuntime } = await startTestRuntime();
  stopRuntime();
  phone.backend.accountByToken.clear();

  const { runtime } = await startTestRuntime(phone);

  expect(getStage(runtime)).toBe('signed_out');
  expect(phone.storage.getKeys()).toEqual([
    'trellis.cache.network',
    'trellis.installed',
    'trellis.pairing',
  ]);
});

it('erases the tokens that the keychain kept from an earlier install', async () => {
  const phone = await createPairedPhone();
  phone.storage.items.clear();

  await startTestRuntime(phone);

  expect(phone.secureStorage.getKeys()).toEqual([]);
});

describe('account deletion', () => {
  it('leaves nothing of the account on the phone', async () => {
    const { runtime, phone } = await startTestRuntime();

    await deleteAccount(runtime);

    expect(phone.storage.getKeys()).toEqual(['trellis.installed', 'trellis.preferences']);
    expect(phone.secureStorage.getKeys()).toEqual([]);
  });

  it('changes nothing when the backend is unreachable', async () => {
    const { runtime, phone } = await startTestRuntime();
    phone.backend.failureKind = 'unreachable';

    await deleteAccount(runtime);

    expect(getStage(runtime)).toBe('paired');
  });
});
