import { screen } from '@testing-library/react-native';

import { RESORT_INTERVAL_MS } from '@/domain/deviceSort';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advanceFrame,
  advancePoll,
  getDeviceRow,
  listDeviceNames,
  renderDevices,
} from '../../support/deviceList';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { createPairedPhone } from '../../support/testRuntime';

function renderWithDevice(mac, changes) {
  const gateway = new FakeGateway();
  gateway.controls.updateDevice(mac, changes);
  return renderDevices({ gateway });
}

async function selectOption(user, name) {
  await user.press(screen.getByRole('radio', { name }));
  await advanceFrame();
}

async function selectSheetOption(user, name) {
  await pressButton(user, 'Sort and group');
  await selectOption(user, name);
  await pressButton(user, 'Done');
}

async function enterQuery(user, query) {
  await fillField(user, 'Search name, make or address', query);
  await advanceFrame();
}

describe('a row', () => {
  it('shows the make, profile, signal, band, node and rate', async () => {
    await renderWithDevice(FAMILY_MACS.ipad, { rateMbps: 9.6 });

    expect(getDeviceRow('iPad')).toHaveAccessibleName(
      'iPad, Apple iPad Air, Leo, Good signal, 5 GHz · Upstairs, 9.6 Mbps',
    );
  });

  it('carries the badges that apply to its device', async () => {
    const gateway = new FakeGateway();
    gateway.controls.setClock('2027-01-12T23:00:00+01:00');
    gateway.controls.updateDevice(FAMILY_MACS.laptop, { paused: true });

    await renderDevices({ gateway });

    expect(getDeviceRow('Laptop')).toHaveTextContent(/Paused/);
    expect(getDeviceRow('iPad')).toHaveTextContent(/Blocked/);
    expect(getDeviceRow('HP Envy 6000')).toHaveTextContent(/New/);
    expect(getDeviceRow('Samsung Galaxy S24')).toHaveTextContent(/Guest/);
    expect(getDeviceRow('My iPhone')).toHaveTextContent(/This phone/);
  });

  it('distinguishes a wired device from an offline one, although both have a null band', async () => {
    await renderDevices();

    expect(getDeviceRow('Living room TV')).toHaveTextContent(/Wired · Living room/);
    expect(getDeviceRow('Work PC')).toHaveAccessibleName(
      'Work PC, Dell Latitude 7450, Offline, Last seen 07:00',
    );
  });

  it.each([0, 75, null])('reports a signalDbm of %s as unknown', async (signalDbm) => {
    await renderWithDevice(FAMILY_MACS.ipad, { signalDbm });

    expect(getDeviceRow('iPad')).toHaveAccessibleName(/Signal unknown/);
  });

  it('shows a changed private address as a new, unassigned device', async () => {
    const gateway = new FakeGateway();
    const { controls } = gateway;
    controls.joinDevice({
      mac: '02:00:5e:00:53:01',
      customName: 'Tablet',
      profileId: FAMILY_PROFILE_IDS.maya,
    });
    await renderDevices({ gateway });

    controls.disconnectDevice('02:00:5e:00:53:01');
    controls.joinDevice({ mac: '06:00:5e:00:53:02' });
    await advancePoll();

    expect(getDeviceRow('06:00:5e:00:53:02')).toHaveAccessibleName(/New, Private address, Good/);
    expect(getDeviceRow('Tablet')).toHaveAccessibleName(/Maya, Offline/);
  });

  it('fills its star before the gateway answers', async () => {
    const { gateway, user } = await renderDevices();
    gateway.controls.setWriteDelay(5_000);

    await pressButton(user, 'Prioritise iPad');

    expect(screen.getByRole('button', { name: 'Remove priority from iPad' })).toBeOnTheScreen();
  });
});

describe('filters and search', () => {
  it('filters to offline devices and collapses those absent for over 30 days', async () => {
    const { user } = await renderDevices();

    await selectOption(user, 'Offline 4');

    expect(listDeviceNames()).toEqual(['Kindle', 'Samsung Galaxy S24', 'Work PC']);
  });

  it('expands the collapsed group', async () => {
    const { user } = await renderDevices();

    await pressButton(user, /Not seen for over 30 days/);
    await advanceFrame();

    expect(listDeviceNames().at(-1)).toBe('Old phone');
  });

  it('lists and counts the matches of a search', async () => {
    const { user } = await renderDevices();

    await enterQuery(user, 'samsung');

    expect(listDeviceNames()).toEqual(['Living room TV', 'Samsung Galaxy S24', 'Old phone']);
    expect(screen.getByRole('radio', { name: 'All 3' })).toBeChecked();
  });

  it('offers the matches that the filter hides', async () => {
    const { user } = await renderDevices();
    await selectOption(user, 'Online 16');
    await enterQuery(user, 'kindle');

    await pressButton(user, 'Show all matches');
    await advanceFrame();

    expect(listDeviceNames()).toEqual(['Kindle']);
  });

  it('clears a search that has no results', async () => {
    const { user } = await renderDevices();
    await enterQuery(user, 'toaster');

    await pressButton(user, 'Show all devices');
    await advanceFrame();

    expect(listDeviceNames()).toHaveLength(19);
  });
});

describe('sort and grouping', () => {
  it('keeps the sort after a restart', async () => {
    const { phone, user } = await renderDevices();
    await selectSheetOption(user, /Weakest signal/);

    await restartApp(phone);
    await openTab(user, 'Devices');

    expect(listDeviceNames().slice(0, 3)).toEqual(['Doorbell', 'Switch', 'Lights']);
  });

  it('re-sorts by traffic after the interval instead of on each poll', async () => {
    const { gateway, user } = await renderWithDevice(FAMILY_MACS.laptop, { rateMbps: 200 });
    await selectSheetOption(user, /Traffic/);

    gateway.controls.updateDevice(FAMILY_MACS.ipad, { rateMbps: 400 });
    await advancePoll();
    const [firstNameAfterOnePoll] = listDeviceNames();
    await advanceTime(RESORT_INTERVAL_MS);
    await advanceFrame();

    expect(firstNameAfterOnePoll).toBe('Laptop');
    expect(listDeviceNames()[0]).toBe('iPad');
  });

  it('groups by profile', async () => {
    const { user } = await renderDevices();

    await selectSheetOption(user, 'Profile');

    expect(screen.getByRole('header', { name: 'Maya' })).toBeOnTheScreen();
    expect(listDeviceNames().slice(0, 2)).toEqual(['Chromebook', 'Pixel 9']);
  });
});

describe('states', () => {
  it('shows a skeleton until the first poll answers', async () => {
    const gateway = new FakeGateway();
    const phone = await createPairedPhone({ gateway });
    gateway.controls.setReadDelay(3_000);
    const { user } = await renderApp(phone);

    await openTab(user, 'Devices');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says how to add the first device', async () => {
    await renderDevices({ gateway: new FakeGateway({ scenario: 'empty' }) });

    expect(screen.getByRole('header', { name: 'No devices yet' })).toBeOnTheScreen();
  });

  it('keeps the rows without rates or writes while the gateway is unreachable', async () => {
    const { gateway } = await renderDevices();

    gateway.controls.setReachable(false);
    await advancePoll();

    expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Live|Mbps/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Prioritise iPad' })).toBeDisabled();
  });
});
