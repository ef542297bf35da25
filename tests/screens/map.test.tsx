import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderHome,
  restartApp,
  suspendApp,
} from '../support/renderApp';
import { createPairedPhone } from '../support/testRuntime';

const POLL_INTERVAL_MS = 5_000;

describe('live', () => {
  it.each(['Garage, Fair, 5 devices', 'Doorbell, Poor signal', 'Living room TV, Wired'])(
    'names the link quality in %p',
    async (name) => {
      await renderHome();

      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );

  it('removes a departed device at the next poll', async () => {
    const { gateway } = await renderHome();

    gateway.controls.disconnectDevice(FAMILY_MACS.doorbell);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Doorbell')).not.toBeOnTheScreen();
  });

  it('opens the busiest devices from the traffic card', async () => {
    const { user } = await renderHome();

    await user.press(screen.getByHintText('Shows the busiest devices'));

    expect(screen.getByText('Busiest first · 16 devices')).toBeOnTheScreen();
  });

  it('shows the total traffic', async () => {
    const gateway = new FakeGateway({ scenario: 'empty' });
    gateway.controls.joinDevice({ mac: FAMILY_MACS.laptop, downMbps: 86.4, upMbps: 12.1 });

    await renderHome({ gateway });

    expect(screen.getByLabelText('Download 86.4 Mbps')).toBeOnTheScreen();
  });

  it('distinguishes an internet outage from an unreachable gateway', async () => {
    const { gateway } = await renderHome();

    gateway.controls.setInternetOnline(false);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Internet is down')).toBeOnTheScreen();
    expect(screen.queryByText(/Last updated/)).not.toBeOnTheScreen();
  });

  it('shows the empty state in a home without devices', async () => {
    await renderHome({ gateway: new FakeGateway({ scenario: 'empty' }) });

    expect(screen.getByText('Nothing is connected yet')).toBeOnTheScreen();
  });

  it('expands the clients behind "+N"', async () => {
    const gateway = new FakeGateway({ scenario: 'empty' });
    for (let index = 10; index < 24; index += 1) {
      gateway.controls.joinDevice({ mac: `00:00:5e:00:53:${index}`, customName: `Lamp ${index}` });
    }
    const { user } = await renderHome({ gateway });

    await pressButton(user, 'Show 3 more devices');

    expect(screen.getAllByText(/^Lamp/)).toHaveLength(14);
  });
});

it('scrolls to the top when the selected tab is pressed', async () => {
  const { user } = await renderHome();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await openTab(user, 'Map');
  await advanceTime(100);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

describe('first load', () => {
  it('shows a skeleton without a cache', async () => {
    const phone = await createPairedPhone();
    phone.gateway.controls.setReadDelay(3_000);

    await renderApp(phone);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the cached map before any response', async () => {
    const { phone, gateway } = await renderHome();
    gateway.controls.setReadDelay(3_000);

    await restartApp(phone);

    expect(screen.getByText('Doorbell')).toBeOnTheScreen();
  });

  it('loads on "Try again" after a failure', async () => {
    const phone = await createPairedPhone();
    phone.gateway.controls.setReachable(false);
    const { user } = await renderApp(phone);

    phone.gateway.controls.setReachable(true);
    await pressButton(user, 'Try again');

    expect(screen.getByText('16 devices online')).toBeOnTheScreen();
  });
});

describe('unreachable gateway', () => {
  it.each([
    [10 * 60_000, 'Last updated 12:00'],
    [24 * 3_600_000, 'Last updated yesterday 12:00'],
  ])('after %d ms shows %p', async (suspendedMs, expectedText) => {
    const { phone, gateway } = await renderHome();

    gateway.controls.setReachable(false);
    await suspendApp(phone, suspendedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables adding an extender', async () => {
    const { gateway } = await renderHome();

    gateway.controls.setReachable(false);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByRole('button', { name: 'Add extender' })).toBeDisabled();
  });

  it('still marks a device as blocked when its bedtime starts', async () => {
    const gateway = new FakeGateway();
    gateway.controls.setClock(new Date('2027-01-12T19:29:40+01:00'));
    await renderHome({ gateway });
    gateway.controls.setReachable(false);

    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'iPad, Good signal, Blocked' })).toBeOnTheScreen();
  });

  it('opens Settings when local network access was withdrawn', async () => {
    const { phone, gateway, user } = await renderHome();
    phone.isLocalNetworkDenied = true;
    gateway.controls.setReachable(false);
    await advanceTime(2 * POLL_INTERVAL_MS);

    await pressButton(user, 'Open Settings');

    expect(phone.system.openAppSettings).toHaveBeenCalled();
  });
});

describe('revoked token', () => {
  async function renderRevokedHome() {
    const app = await renderHome();
    app.gateway.controls.clearPairings();
    await advanceTime(60_000);
    return app;
  }

  it('asks for the admin code once, over the cached map', async () => {
    await renderRevokedHome();

    expect(screen.getAllByRole('button', { name: 'Enter admin code' })).toHaveLength(1);
    expect(screen.getByText('Doorbell')).toBeOnTheScreen();
  });

  it('is live again after the admin code is entered', async () => {
    const { gateway, user } = await renderRevokedHome();

    await pressButton(user, 'Enter admin code');
    await fillField(user, 'Admin code', gateway.adminCode);
    await pressButton(user, 'Pair gateway');

    expect(screen.getByText('Internet online')).toBeOnTheScreen();
  });
});
