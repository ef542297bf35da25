import { screen } from '@testing-library/react-native';

import { FakePhone } from '../support/FakePhone';
import { pressButton, renderApp, renderHome, restartApp } from '../support/renderApp';
import { createPairedPhone } from '../support/testRuntime';

const STORAGE_ERROR = new Error('Storage is unavailable');

describe('sign-in', () => {
  it('stays quiet when the user cancels', async () => {
    const { phone, user } = await renderApp();
    phone.browserAccount = null;

    await pressButton(user, 'Sign in');

    expect(screen.getByRole('button', { name: 'Sign in', busy: false })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    ['timeout', /took too long/],
    ['unreachable', /Check your internet connection/],
    ['server_error', /on our side/],
  ])('shows a toast when the backend fails with %s', async (failureKind, expectedMessage) => {
    const { backend, user } = await renderApp();
    backend.failureKind = failureKind;

    await pressButton(user, 'Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows a toast when the browser does not open', async () => {
    const { phone, user } = await renderApp();
    phone.signInBrowser.openSignInPage.mockRejectedValue(new Error('No browser is installed'));

    await pressButton(user, 'Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open the sign-in page/);
  });

  it('returns to Sign-in when the backend answers 401', async () => {
    const phone = await createPairedPhone();
    phone.backend.accountByToken.clear();

    await renderApp(phone);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('opens Home for a paired user with the backend down', async () => {
    const phone = await createPairedPhone();
    phone.backend.failureKind = 'unreachable';

    await renderApp(phone);

    expect(screen.getByRole('header', { name: 'Maple House' })).toBeOnTheScreen();
  });
});

describe('storage faults', () => {
  it.each(['{"version":1,"da', '{"version":1,"data":{"devices":7}}', 'null'])(
    'replaces the corrupt cache %p and stays paired',
    async (corruptText) => {
      const { phone } = await renderHome();
      phone.storage.items.set('trellis.cache.network', corruptText);

      await restartApp(phone);

      expect(screen.getByText('16 devices online')).toBeOnTheScreen();
    },
  );

  it('stays signed in when every document is corrupt', async () => {
    const { phone } = await renderHome();
    phone.storage.getKeys().forEach((key) => phone.storage.items.set(key, '\u0000'));

    await restartApp(phone);

    expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
  });

  it('shows the live map when storage is full', async () => {
    const phone = await createPairedPhone();
    phone.storage.writeError = STORAGE_ERROR;

    await renderApp(phone);

    expect(screen.getByText('16 devices online')).toBeOnTheScreen();
  });

  it.each(['storage', 'secureStorage'])(
    'opens Home on retry after %s threw',
    async (storageName) => {
      const phone = await createPairedPhone();
      phone[storageName].readError = STORAGE_ERROR;
      const { user } = await renderApp(phone);

      phone[storageName].readError = null;
      await pressButton(user, 'Try again');

      expect(screen.getByRole('header', { name: 'Maple House' })).toBeOnTheScreen();
    },
  );

  it('lets the user sign in again when storage keeps throwing', async () => {
    const phone = new FakePhone();
    phone.storage.readError = STORAGE_ERROR;
    const { user } = await renderApp(phone);

    await pressButton(user, 'Sign in again');
    await pressButton(user, 'Sign in');

    expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
  });
});
