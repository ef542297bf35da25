import { screen } from '@testing-library/react-native';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { pressButton } from '../../support/renderApp';
import { renderCachedMore, renderMore, renderUnloadedMore } from '../../support/renderMore';

const getButton = (name) => screen.getByRole('button', { name });

it('shows the current value of each entry', async () => {
  const gateway = new FakeGateway();
  const result = { phase: null, upMbps: 48, latencyMs: 9 };
  gateway.controls.updateGuest({ enabled: true, expiresAt: '2027-01-12T15:12:00+01:00' });
  gateway.controls.setSpeedTests([
    { ...result, id: 'b', status: 'failed', downMbps: 0, startedAt: '2027-01-12T10:00:00Z' },
    { ...result, id: 'a', status: 'done', downMbps: 512, startedAt: '2027-01-11T10:00:00Z' },
  ]);

  await renderMore(undefined, { gateway });

  expect(getButton(/^Wi-Fi settings/)).toHaveTextContent(/Maple House$/);
  expect(getButton(/^Guest access/)).toHaveTextContent(/On · 3 h 12 min left$/);
  expect(getButton(/^Speed test/)).toHaveTextContent(/512 Mbps · Yesterday$/);
  expect(getButton(/^Usage/)).toHaveTextContent(/\d GB in the last 7 days$/);
  expect(getButton(/^Priority devices/)).toHaveTextContent(/2 of 3$/);
  expect(getButton(/^Add extender/)).toHaveTextContent(/2 extenders set up$/);
});

it('shows the account and the app version', async () => {
  await renderMore();

  expect(screen.getByText('Test owner')).toBeOnTheScreen();
  expect(screen.getByText('Trellis 1.0.0')).toBeOnTheScreen();
});

it('copies the serial number from the gateway details', async () => {
  const { phone, user } = await renderMore();

  await pressButton(user, /^TG-700 gateway/);
  await pressButton(user, /^Copy Serial number/);

  expect(phone.system.copyText).toHaveBeenCalledWith('TG7K20394821');
});

it('does not label a cached gateway as online', async () => {
  await renderCachedMore();

  expect(getButton(/^TG-700 gateway/)).toHaveTextContent(/Not connected/);
});

it('says before unpairing that schedules keep running', async () => {
  const { phone, user } = await renderMore();

  await pressButton(user, /^Unpair gateway/);

  expect(screen.getByText(/schedules and pauses keep running on the gateway/)).toBeOnTheScreen();
  expect(phone.secureStorage.getKeys()).toContain('adminToken');
});

describe('with an unreachable gateway that has never loaded', () => {
  it('unpairs', async () => {
    const { phone, user } = await renderUnloadedMore(/^Unpair gateway/);

    await pressButton(user, 'Unpair');

    expect(screen.queryByRole('tab', { name: 'More' })).toBeNull();
    expect(phone.secureStorage.getKeys()).toEqual(['sessionToken']);
  });

  it('signs out', async () => {
    const { user } = await renderUnloadedMore('Sign out');

    await pressButton(user, 'Sign out of Trellis');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('sends diagnostics and shows the reference', async () => {
    const { user } = await renderUnloadedMore(/^Send diagnostics/);

    await pressButton(user, 'Send report');

    expect(screen.getByText('TEST-0001')).toBeOnTheScreen();
  });
});

describe('diagnostics', () => {
  it('are shown before they are sent', async () => {
    const { backend } = await renderMore(/^Send diagnostics/);

    expect(screen.getByText('TG-700 · 4.2.1 · Online')).toBeOnTheScreen();
    expect(screen.getByText('16 of 20 online')).toBeOnTheScreen();
    expect(backend.reports).toEqual([]);
  });

  it('can be sent again after a failure', async () => {
    const { backend, user } = await renderMore(/^Send diagnostics/);
    backend.failureKind = 'unreachable';
    await pressButton(user, 'Send report');
    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Trellis/);
    backend.failureKind = null;

    await pressButton(user, 'Send report');

    expect(backend.reports).toHaveLength(1);
  });

  it('show their reference in the row after the sheet has closed', async () => {
    const { user } = await renderMore(/^Send diagnostics/);

    await pressButton(user, 'Send report');
    await pressButton(user, 'Done');

    expect(getButton(/^Send diagnostics/)).toHaveTextContent(/Reference TEST-0001$/);
  });
});

describe('deleting the account', () => {
  it('removes its records and secrets and returns to Sign-in', async () => {
    const { phone, backend, user } = await renderMore('Delete account');

    await pressButton(user, 'Delete my account');

    expect(getButton('Sign in')).toBeOnTheScreen();
    expect(backend.records).toEqual([]);
    expect(phone.secureStorage.getKeys()).toEqual([]);
  });

  it('can be retried when the backend is unreachable', async () => {
    const { backend, user } = await renderMore('Delete account');
    backend.failureKind = 'unreachable';

    await pressButton(user, 'Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Trellis/);
    expect(getButton('Delete account')).toBeEnabled();
  });
});
