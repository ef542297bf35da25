import { screen } from '@testing-library/react-native';

import { RESTART_TIMEOUT_MS } from '@/domain/nodeRestart';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { NODE_RESTART_DURATION_MS } from '../../../dev/gateway/resources/nodes';
import { FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderHome,
  suspendApp,
} from '../../support/renderApp';

const POLL_INTERVAL_MS = 5_000;
const PROGRESS_NAME = 'Waiting for it to come back';

async function renderExtender(fields = {}) {
  const gateway = new FakeGateway();
  gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, fields);
  const app = await renderHome({ gateway });
  await pressButton(app.user, /^Upstairs, /);
  return app;
}

async function renderRestart(name, role) {
  const app = await renderHome();
  await pressButton(app.user, new RegExp(`^${name}, `));
  await pressButton(app.user, 'Restart');
  await pressButton(app.user, `Restart ${role}`);
  return app;
}

describe('details', () => {
  it('shows the model, role, link and firmware of an extender', async () => {
    await renderExtender();

    expect(screen.getByText('Extender · TX-700')).toBeOnTheScreen();
    expect(screen.getByText('Good signal')).toBeOnTheScreen();
    expect(screen.getByText('−55 dBm · 860 Mbps')).toBeOnTheScreen();
    expect(screen.getByText('Over Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByText('4.2.1')).toBeOnTheScreen();
  });

  it('opens the parent node', async () => {
    const { user } = await renderExtender();

    await pressButton(user, /^Connected to Living room/);

    expect(screen.getByText('Gateway · TG-700')).toBeOnTheScreen();
  });

  it('opens a client in Device Detail', async () => {
    const { user } = await renderExtender();

    await pressButton(user, /^Laptop/);

    expect(screen.getByRole('header', { name: 'Laptop' })).toBeOnTheScreen();
  });

  it.each([
    [{ state: 'offline' }, 'This extender is offline'],
    [{ signalDbm: -80 }, 'Move it closer to Living room'],
    [{ parentId: 'missing' }, 'Route to the gateway unknown'],
  ])('explains an extender with %j', async (fields, expectedText) => {
    await renderExtender(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables writes while the gateway is unreachable', async () => {
    const { gateway } = await renderExtender();

    gateway.controls.setReachable(false);
    await advanceTime(POLL_INTERVAL_MS);

    for (const name of ['Rename', 'Restart', 'Remove extender']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  it('labels nothing live while the gateway is unreachable', async () => {
    const { gateway } = await renderExtender();

    gateway.controls.setReachable(false);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText(/^(Live|Online)$/)).not.toBeOnTheScreen();
  });

  it('says that another phone has removed the extender', async () => {
    const { gateway } = await renderExtender();

    gateway.controls.removeNode(FAMILY_NODE_IDS.upstairs);
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('This extender is no longer on your network')).toBeOnTheScreen();
  });
});

describe('writes', () => {
  it('renames the node', async () => {
    const { user } = await renderExtender();

    await pressButton(user, 'Rename');
    await fillField(user, 'Room name', 'Landing');
    await pressButton(user, 'Save');

    expect(screen.getByRole('header', { name: 'Landing' })).toBeOnTheScreen();
  });

  it('removes the extender after a confirmation', async () => {
    const { user } = await renderExtender();

    await pressButton(user, 'Remove extender');
    await pressButton(user, 'Remove');

    expect(screen.getByRole('alert')).toHaveTextContent('Upstairs was removed');
    expect(screen.getByText('16 devices online')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Upstairs, / })).not.toBeOnTheScreen();
  });
});

describe('restart', () => {
  it('names the number of affected devices before sending anything', async () => {
    const { gateway, user } = await renderHome();
    await pressButton(user, /^Living room, /);

    await pressButton(user, 'Restart');

    expect(screen.getByText(/All 16 devices will disconnect/)).toBeOnTheScreen();
    expect(gateway.controls.getRequestLog()).not.toContain('restartNode');
  });

  it('keeps its progress after leaving the screen', async () => {
    const { user } = await renderRestart('Upstairs', 'extender');

    await pressButton(user, 'Back');
    await pressButton(user, /^Upstairs, Restarting/);

    expect(screen.getByRole('progressbar', { name: PROGRESS_NAME })).toBeOnTheScreen();
    expect(screen.queryByText('This extender is offline')).not.toBeOnTheScreen();
  });

  it('ends when the node is back', async () => {
    const { phone } = await renderRestart('Upstairs', 'extender');

    await suspendApp(phone, NODE_RESTART_DURATION_MS);

    expect(screen.getByRole('alert')).toHaveTextContent('Upstairs is back online');
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('shows a gateway restart on the map as a restart, not as an error', async () => {
    const { user } = await renderRestart('Living room', 'gateway');

    await pressButton(user, 'Back');
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Restarting your gateway')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Living room, Restarting/ })).toBeOnTheScreen();
    expect(screen.queryByText(/Not connected|Join your home Wi-Fi/)).not.toBeOnTheScreen();
  });

  it.each(['Devices', 'More'])('shows a gateway restart on %s as a restart', async (tabName) => {
    const { user } = await renderRestart('Living room', 'gateway');
    await pressButton(user, 'Back');

    await openTab(user, new RegExp(`^${tabName}`));
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('Restarting')).toBeOnTheScreen();
    expect(screen.queryByText(/Not connected|Join your home Wi-Fi/)).not.toBeOnTheScreen();
  });

  it('shows a gateway restart instead of content that has never loaded', async () => {
    const { user } = await renderRestart('Living room', 'gateway');
    await pressButton(user, 'Back');

    await openTab(user, 'Security');

    expect(screen.getByRole('header', { name: 'Restarting your gateway' })).toBeOnTheScreen();
  });

  it('gives advice when the gateway is not back by the deadline', async () => {
    const { gateway, phone } = await renderRestart('Living room', 'gateway');
    gateway.controls.setReachable(false);

    await suspendApp(phone, RESTART_TIMEOUT_MS);

    expect(screen.getByText("Your gateway hasn't come back yet")).toBeOnTheScreen();
  });
});
