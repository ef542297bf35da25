import { screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, suspendApp } from '../../support/renderApp';
import { renderCachedMore, renderMore } from '../../support/renderMore';

const ENTRY_NAME = /^Wi-Fi settings/;
const NEW_SSID = 'Oak Cottage';
const NEW_PASSWORD = 'copper-teapot-7';
/** The time of the first read-back after the fake gateway's 15 s radio restart. */
const REJOIN_DELAY_MS = 16_000;

async function saveCredentials(user, { ssid = NEW_SSID, password = NEW_PASSWORD } = {}) {
  await fillField(user, 'Network name', ssid);
  await fillField(user, 'Password', password);
  await pressButton(user, 'Save');
  await pressButton(user, 'Save and restart Wi-Fi');
}

/** Saves new credentials and returns from a suspension that outlasts the 90 s deadline. */
async function renderRejoinTimeout() {
  const app = await renderMore(ENTRY_NAME);
  await saveCredentials(app.user);
  app.gateway.controls.setReachable(false);
  await suspendApp(app.phone, 90_000);
  return app;
}

const getHeader = (name) => screen.getByRole('header', { name });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

describe('the form', () => {
  it('disables Save while nothing has changed', async () => {
    await renderMore(ENTRY_NAME);

    expect(getSaveButton()).toBeDisabled();
  });

  it('masks the password until the owner shows it', async () => {
    const { user } = await renderMore(ENTRY_NAME);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton(user, 'Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it.each([
    ['Network name', '🏠'.repeat(9), /too long \(36 of 32\)/],
    ['Network name', 'Maple House Guest', /need different names/],
    ['Password', 'it’s-a-secret', /curly quote/],
  ])('names the cause when %s is "%s"', async (label, text, expectedError) => {
    const { user } = await renderMore(ENTRY_NAME);

    await fillField(user, label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getSaveButton()).toBeDisabled();
  });

  it.each([{ ssid: '🏠'.repeat(8) }, { ssid: 'Maya’s Wi-Fi' }, { password: ' secret ' }])(
    'saves %j as typed',
    async (credentials) => {
      const { gateway, user } = await renderMore(ENTRY_NAME);

      await saveCredentials(user, credentials);

      expect(gateway.controls.getState().wifi).toMatchObject(credentials);
    },
  );

  it('keeps the input when the gateway refuses the change', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    gateway.controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

    await saveCredentials(user);

    expect(screen.getByRole('alert')).toHaveTextContent('Try again in a minute.');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  it('asks before discarding edits', async () => {
    const { user } = await renderMore(ENTRY_NAME);
    await fillField(user, 'Network name', NEW_SSID);

    await pressButton(user, 'Back');

    expect(getHeader('Discard your changes?')).toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    const { gateway, user } = await renderMore();
    gateway.controls.rejectReads('getWifi', { status: 500, message: 'Internal error' });
    await pressButton(user, ENTRY_NAME);
    gateway.controls.rejectReads('getWifi', null);

    await pressButton(user, 'Try again');

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Maple House');
  });

  it('is replaced offline by the cached name and the reason for the hidden password', async () => {
    await renderCachedMore(ENTRY_NAME);

    expect(getHeader('Maple House')).toBeOnTheScreen();
    expect(screen.getByText('Password hidden')).toBeOnTheScreen();
  });
});

describe('after saving', () => {
  it('confirms once the gateway is reachable again', async () => {
    const { user } = await renderMore(ENTRY_NAME);
    await saveCredentials(user);

    await advanceTime(REJOIN_DELAY_MS);

    expect(getHeader('Your Wi-Fi is updated')).toBeOnTheScreen();
  });

  it('shows the new name on More', async () => {
    const { user } = await renderMore(ENTRY_NAME);
    await saveCredentials(user);
    await advanceTime(REJOIN_DELAY_MS);

    await pressButton(user, 'Done');

    expect(screen.getByRole('button', { name: ENTRY_NAME })).toHaveTextContent(/Oak Cottage/);
  });

  it('copies the new password', async () => {
    const { phone, user } = await renderMore(ENTRY_NAME);
    await saveCredentials(user);

    await pressButton(user, 'Copy the password');

    expect(phone.system.copyText).toHaveBeenCalledWith(NEW_PASSWORD);
  });

  it('shows the new credentials and no error when the response is lost', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    gateway.controls.failNextWrite({ kind: 'unreachable', isApplied: true });

    await saveCredentials(user);

    expect(screen.getByText(NEW_SSID)).toBeOnTheScreen();
    expect(screen.getByText(NEW_PASSWORD)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('returns to the filled form when the read-back has the old settings', async () => {
    const { gateway, user } = await renderMore(ENTRY_NAME);
    gateway.controls.failNextWrite({ kind: 'timeout' });
    await saveCredentials(user);

    await advanceTime(2_000);

    expect(screen.getByText("Your change wasn't saved")).toBeOnTheScreen();
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue(NEW_SSID);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(NEW_PASSWORD);
    expect(getSaveButton()).toBeEnabled();
  });

  it('checks the gateway on a late return before showing a timeout', async () => {
    const { phone, gateway, user } = await renderMore(ENTRY_NAME);
    await saveCredentials(user);
    gateway.controls.setReadDelay(1_000);

    await suspendApp(phone, 120_000);
    await advanceTime(500);
    expect(getHeader('Now rejoin your Wi-Fi')).toBeOnTheScreen();

    await advanceTime(500);
    expect(getHeader('Your Wi-Fi is updated')).toBeOnTheScreen();
  });

  it('offers help beside the credentials after 90 s', async () => {
    await renderRejoinTimeout();

    expect(getHeader('Not reconnected yet')).toBeOnTheScreen();
    expect(screen.getByText(/Forget “Oak Cottage”/)).toBeOnTheScreen();
    expect(screen.getByText(NEW_PASSWORD)).toBeOnTheScreen();
  });

  it('waits another 90 s on request', async () => {
    const { phone, user } = await renderRejoinTimeout();

    await pressButton(user, 'Keep waiting');
    await suspendApp(phone, 89_000);

    expect(getHeader('Now rejoin your Wi-Fi')).toBeOnTheScreen();
  });

  it('still confirms a rejoin after the timeout', async () => {
    const { gateway } = await renderRejoinTimeout();

    gateway.controls.setReachable(true);
    await advanceTime(2_000);

    expect(getHeader('Your Wi-Fi is updated')).toBeOnTheScreen();
  });

  it('leaves before the rejoin only after a confirmation', async () => {
    const { user } = await renderMore(ENTRY_NAME);
    await saveCredentials(user);

    await pressButton(user, 'Back');
    await pressButton(user, 'Leave anyway');

    expect(getHeader('More')).toBeOnTheScreen();
  });
});
