import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, renderApp, suspendApp } from '../support/renderApp';
import { createPairedPhone, createSignedInPhone } from '../support/testRuntime';

const OTHER_GATEWAY = {
  model: 'HG-200',
  serial: 'HG7733',
  firmware: '1.0',
  lanHost: '127.0.0.9:80',
};

async function renderDiscovery(arrangePhone = () => {}) {
  const phone = await createSignedInPhone();
  arrangePhone(phone);
  return renderApp(phone);
}

const renderEmptyDiscovery = () =>
  renderDiscovery(({ gateway }) => gateway.controls.setDiscoverable(false));

async function submitAdminCode(user, adminCode) {
  await fillField(user, 'Admin code', adminCode);
  await pressButton(user, 'Pair gateway');
}

async function submitAddress(user, address) {
  await pressButton(user, 'Type the address');
  await fillField(user, 'Gateway address', address);
  await pressButton(user, 'Find gateway');
}

async function scanCode(user, payload) {
  await pressButton(user, /^Scan the label/);
  fireEvent(screen.getByLabelText('Camera'), 'scan', payload);
  await advanceTime(0);
}

describe('search', () => {
  it('shows the searching state', async () => {
    await renderDiscovery(({ gateway }) =>
      jest.spyOn(gateway, 'discover').mockReturnValue(new Promise(() => {})),
    );

    expect(screen.getByRole('header', { name: 'Looking for your gateway' })).toBeOnTheScreen();
  });

  it('finds the gateway on a second search', async () => {
    const { gateway, user } = await renderEmptyDiscovery();
    gateway.controls.setDiscoverable(true);

    await pressButton(user, 'Search again');

    expect(screen.getByText('Serial ending 4821')).toBeOnTheScreen();
  });

  it('offers the alternatives when mDNS fails', async () => {
    await renderDiscovery(({ gateway }) =>
      jest.spyOn(gateway, 'discover').mockRejectedValue(new Error('No module')),
    );

    expect(screen.getByRole('header', { name: "We couldn't find a gateway" })).toBeOnTheScreen();
  });

  it.each([
    [/TG-700/, 'We found your gateway'],
    [/HG-200/, "This gateway isn't supported"],
  ])('among several gateways, %s opens %p', async (model, expectedTitle) => {
    const { user } = await renderDiscovery(({ gateway }) =>
      gateway.controls.setOtherGateways([OTHER_GATEWAY]),
    );

    await pressButton(user, model);

    expect(screen.getByRole('header', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('opens Settings when local network access is denied', async () => {
    const { phone, user } = await renderDiscovery(
      (fakePhone) => (fakePhone.isLocalNetworkDenied = true),
    );

    await pressButton(user, 'Open Settings');

    expect(phone.system.openAppSettings).toHaveBeenCalled();
  });

  it('searches again on return from Settings', async () => {
    const { phone } = await renderDiscovery((fakePhone) => (fakePhone.isLocalNetworkDenied = true));

    phone.isLocalNetworkDenied = false;
    await suspendApp(phone, 10_000);

    expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
  });

  it("names the gateway that the account's other phone paired", async () => {
    const { backend } = await createPairedPhone();
    const phone = await createSignedInPhone({ backend });
    phone.gateway.controls.setDiscoverable(false);

    await renderApp(phone);

    expect(screen.getByText('Your TG-700, serial ending 4821')).toBeOnTheScreen();
  });

  it('asks for the admin code again when secure storage has lost the token', async () => {
    const phone = await createPairedPhone();
    phone.secureStorage.items.delete('adminToken');

    await renderApp(phone);

    expect(screen.getByText('Yours')).toBeOnTheScreen();
  });

  it('signs out', async () => {
    const { user } = await renderDiscovery();

    await pressButton(user, 'Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('admin code', () => {
  async function renderLockout() {
    const app = await renderDiscovery();
    await fillField(app.user, 'Admin code', 'AAAAAAAA');
    for (let attempt = 0; attempt < 6; attempt += 1) await pressButton(app.user, 'Pair gateway');
    return app;
  }

  it('pairs with a code in lower case with separators', async () => {
    const { user } = await renderDiscovery();

    await submitAdminCode(user, ' 7kq4 - m2xd ');

    expect(screen.getByText('Internet online')).toBeOnTheScreen();
  });

  it.each([
    ['7KQ4', /has 8 letters and digits/],
    ['7KQ4-M2XX', /doesn't match/],
  ])('explains the rejected code %p', async (adminCode, expectedMessage) => {
    const { user } = await renderDiscovery();

    await submitAdminCode(user, adminCode);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows an error when the gateway has become unreachable', async () => {
    const { gateway, user } = await renderDiscovery();
    gateway.controls.setReachable(false);

    await submitAdminCode(user, gateway.adminCode);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach the gateway/);
  });

  it('shows the lockout duration', async () => {
    await renderLockout();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Too many wrong codes. Try again in 5 min.',
    );
  });

  it('pairs once the lockout has ended', async () => {
    const { phone, gateway, user } = await renderLockout();
    await suspendApp(phone, 300_000);

    await submitAdminCode(user, gateway.adminCode);

    expect(screen.getByText('Internet online')).toBeOnTheScreen();
  });
});

describe('typed address', () => {
  it('finds the gateway', async () => {
    const { gateway, user } = await renderEmptyDiscovery();

    await submitAddress(user, ` http://${gateway.lanHost}/ `);

    expect(screen.getByText('Serial ending 4821')).toBeOnTheScreen();
  });

  it.each([
    ['example.com', /isn't on a home network/],
    ['127.0.0.9', /No gateway answered there/],
  ])('explains why %p finds nothing', async (address, expectedMessage) => {
    const { user } = await renderEmptyDiscovery();

    await submitAddress(user, address);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it("closes the sheet on Android's back button", async () => {
    const { phone, user } = await renderEmptyDiscovery();
    await pressButton(user, 'Type the address');

    act(() => phone.pressBackButton());

    expect(screen.queryByLabelText('Gateway address')).not.toBeOnTheScreen();
  });
});

describe('label scan', () => {
  it('fills in the admin code', async () => {
    const { gateway, user } = await renderEmptyDiscovery();

    await scanCode(user, gateway.controls.getLabelPayload());

    expect(screen.getByLabelText('Admin code')).toHaveDisplayValue(gateway.adminCode);
  });

  it('finds a gateway that has left the address on its label', async () => {
    const { gateway, user } = await renderDiscovery();
    const payload = gateway.controls.getLabelPayload();
    gateway.controls.setLanHost('127.0.0.2:4100');

    await scanCode(user, payload);
    await pressButton(user, 'Pair gateway');

    expect(screen.getByText('Internet online')).toBeOnTheScreen();
  });

  it.each([
    ['https://example.com/menu', "That isn't a gateway label"],
    ['trellis://gateway?serial=S1&model=TX-700&code=AAAAAAAA', "That's an extender"],
    ['trellis://gateway?serial=S1&model=HG-200&code=AAAAAAAA', "This gateway isn't supported"],
    ['trellis://gateway?serial=S1&model=TG-600&code=AAAAAAAA', "Can't reach that gateway"],
  ])('answers %s with %p', async (payload, expectedText) => {
    const { user } = await renderDiscovery();

    await scanCode(user, payload);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('stays available when the only gateway found is unsupported', async () => {
    await renderDiscovery(({ gateway }) => gateway.controls.setModel('HG-200'));

    expect(screen.getByRole('button', { name: 'Scan the label instead' })).toBeOnTheScreen();
  });

  it('offers manual entry when the camera is denied', async () => {
    const { user } = await renderDiscovery((phone) => (phone.isCameraAllowed = false));
    await pressButton(user, 'Scan the label instead');

    await pressButton(user, 'Type the details instead');

    expect(screen.getByLabelText('Admin code')).toBeOnTheScreen();
  });
});
