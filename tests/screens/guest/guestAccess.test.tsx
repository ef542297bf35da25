import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../../dev/gateway/scenarios/familyIds';
import { advanceTime, fillField, pressButton } from '../../support/renderApp';
import {
  getGuestToggle,
  renderCachedMore,
  renderMore,
  renderUnloadedMore,
} from '../../support/renderMore';

const ENTRY_NAME = /^Guest access/;
const INITIAL_PASSWORD = 'k7mq4xtp9wdh';

function createGateway(guestFields) {
  const gateway = new FakeGateway();
  gateway.controls.updateGuest({ password: INITIAL_PASSWORD, ...guestFields });
  return gateway;
}

function renderGuestAccess(guestFields) {
  return renderMore(ENTRY_NAME, { gateway: createGateway(guestFields) });
}

function renderWithConnectedGuest() {
  const gateway = createGateway({ enabled: true });
  gateway.controls.joinDevice({ mac: FAMILY_MACS.guestPhone });
  return renderMore(ENTRY_NAME, { gateway });
}

async function saveField(user, label, text) {
  await pressButton(user, `Edit ${label.toLowerCase()}`);
  await fillField(user, label, text);
  await pressButton(user, 'Save');
}

const queryQrCode = () => screen.queryByRole('img', { name: /^QR code to join/ });
const getSavedGuest = (gateway) => gateway.controls.getState().guest;
const getInstantAfter = (delayMs) => new Date(Date.now() + delayMs).toISOString();

describe('the password', () => {
  it('is replaced when guest Wi-Fi is turned on', async () => {
    const { gateway, user } = await renderGuestAccess();

    await pressButton(user, 'Turn on guest Wi-Fi');

    expect(getSavedGuest(gateway).password).not.toBe(INITIAL_PASSWORD);
    expect(screen.getByText(getSavedGuest(gateway).password)).toBeOnTheScreen();
  });

  it('is kept when the owner opts out of a new one', async () => {
    const { gateway, user } = await renderGuestAccess();

    await user.press(screen.getByRole('switch', { name: 'Start with a new password' }));
    await user.press(getGuestToggle());

    expect(getSavedGuest(gateway)).toMatchObject({ enabled: true, password: INITIAL_PASSWORD });
  });

  it('is kept when the owner has just typed it', async () => {
    const { gateway, user } = await renderGuestAccess();

    await saveField(user, 'Password', 'welcome home');
    await user.press(getGuestToggle());

    expect(getSavedGuest(gateway)).toMatchObject({ enabled: true, password: 'welcome home' });
  });

  it('can be generated without changing the end time', async () => {
    const expiresAt = getInstantAfter(600_000);
    const { gateway, user } = await renderGuestAccess({ enabled: true, expiresAt });

    await pressButton(user, 'Edit password');
    await pressButton(user, 'Generate a new password');

    expect(getSavedGuest(gateway).password).not.toBe(INITIAL_PASSWORD);
    expect(getSavedGuest(gateway).expiresAt).toBe(expiresAt);
  });
});

describe('credentials with reserved characters', () => {
  const password = String.raw`ab:cd\ef,123`;

  it('are escaped in the QR code', async () => {
    const { user } = await renderGuestAccess({ enabled: true });

    await saveField(user, 'Network name', 'Cafe;Guest');
    await saveField(user, 'Password', password);

    expect(queryQrCode().findByType(QRCode).props.value).toBe(
      String.raw`WIFI:T:WPA;S:Cafe\;Guest;P:ab\:cd\\ef\,123;;`,
    );
  });

  it('are copied unescaped', async () => {
    const { phone, user } = await renderGuestAccess({ enabled: true, password });

    await pressButton(user, 'Copy password');

    expect(phone.system.copyText).toHaveBeenCalledWith(password);
  });

  it('are shared unescaped', async () => {
    const { phone, user } = await renderGuestAccess({
      enabled: true,
      ssid: 'Cafe;Guest',
      password,
    });

    await pressButton(user, 'Share');

    expect(phone.system.shareText).toHaveBeenCalledWith(
      `Join my guest Wi-Fi.\nNetwork: Cafe;Guest\nPassword: ${password}`,
    );
  });

  it('are not interpolated when shared', async () => {
    const { phone, user } = await renderGuestAccess({ enabled: true, password: 'pa$$&$t(a){{b}}' });

    await pressButton(user, 'Share');

    expect(phone.system.shareText).toHaveBeenCalledWith(expect.stringContaining('pa$$&$t(a){{b}}'));
  });
});

describe('the QR code', () => {
  it('appears only once the gateway has turned guest Wi-Fi on', async () => {
    const { gateway, user } = await renderGuestAccess();
    gateway.controls.setWriteDelay(2_000);

    await user.press(getGuestToggle());
    expect(getGuestToggle()).toBeChecked();
    expect(queryQrCode()).toBeNull();

    await advanceTime(2_000);
    expect(queryQrCode()).toBeOnTheScreen();
  });

  it('is hidden during an edit', async () => {
    const { user } = await renderGuestAccess({ enabled: true });

    await pressButton(user, 'Edit network name');

    expect(screen.queryByLabelText(/^QR code/, { includeHiddenElements: true })).toBeNull();
  });

  it('disappears at the end time, before the next poll', async () => {
    await renderGuestAccess({ enabled: true, expiresAt: getInstantAfter(3_000) });
    expect(queryQrCode()).toBeOnTheScreen();

    await advanceTime(3_000);

    expect(queryQrCode()).toBeNull();
    expect(getGuestToggle()).not.toBeChecked();
  });
});

describe('the name', () => {
  it.each([
    ["the main network's name", 'Maple House', /need different names/],
    ['nine emoji', '🏠'.repeat(9), /too long \(36 of 32\)/],
  ])('cannot be %s', async (_, ssid, expectedError) => {
    const { user } = await renderGuestAccess();

    await pressButton(user, 'Edit network name');
    await fillField(user, 'Network name', ssid);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('stays in its field when the gateway refuses it', async () => {
    const { gateway, user } = await renderGuestAccess();
    gateway.controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

    await saveField(user, 'Network name', 'Garden party');

    expect(screen.getByRole('alert')).toHaveTextContent('Try again in a minute.');
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Garden party');
  });
});

describe('the duration', () => {
  it.each([
    ['radio', '1 h', '1 h left · ends 13:00'],
    ['radio', 'No limit', 'Until you turn it off'],
    ['button', 'Restart timer', '4 h left · ends 16:00'],
  ])('counts from now after pressing the %s "%s"', async (role, name, expectedSummary) => {
    const { user } = await renderGuestAccess({
      enabled: true,
      expiresAt: getInstantAfter(600_000),
    });

    await user.press(screen.getByRole(role, { name }));

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });
});

describe('with a guest connected', () => {
  it('shows the number of guests', async () => {
    await renderWithConnectedGuest();

    expect(screen.getByText('1 guest connected')).toBeOnTheScreen();
  });

  it('asks before turning off', async () => {
    const { gateway, user } = await renderWithConnectedGuest();

    await user.press(getGuestToggle());
    expect(getSavedGuest(gateway).enabled).toBe(true);

    await pressButton(user, 'Turn off');
    expect(getSavedGuest(gateway).enabled).toBe(false);
  });
});

describe('offline', () => {
  it('shows the cached state, read-only, and why the password is hidden', async () => {
    await renderCachedMore(ENTRY_NAME, { gateway: createGateway({ enabled: true }) });

    expect(getGuestToggle()).toBeChecked();
    expect(getGuestToggle()).toBeDisabled();
    expect(screen.getByText(/it isn't stored on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(queryQrCode()).toBeNull();
  });

  it('explains the connection problem when nothing is cached', async () => {
    await renderUnloadedMore(ENTRY_NAME);

    expect(screen.getByRole('header', { name: "Can't reach your gateway" })).toBeOnTheScreen();
  });
});
