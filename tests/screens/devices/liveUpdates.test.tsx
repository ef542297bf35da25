import { fireEvent, screen } from '@testing-library/react-native';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advancePoll,
  getDeviceRow,
  listDeviceNames,
  renderDevices,
} from '../../support/deviceList';
import { recordRender } from '../../support/profileComponent';
import { advanceTime, openTab, pressButton } from '../../support/renderApp';

jest.mock('@/screens/devices/DeviceRow', () => ({
  DeviceRow: jest
    .requireActual('../../support/profileComponent')
    .profileComponent(
      jest.requireActual('@/screens/devices/DeviceRow').DeviceRow,
      ({ mac }) => mac,
    ),
}));

const GESTURE_TIMEOUT_MS = 15_000;
const JOINING_DEVICE = { mac: '00:00:5e:00:53:99', customName: 'Amplifier' };

describe('a poll', () => {
  it('inserts a device that joins', async () => {
    const { gateway } = await renderDevices();

    gateway.controls.joinDevice(JOINING_DEVICE);
    await advancePoll();

    expect(listDeviceNames()[0]).toBe('Amplifier');
  });

  it('moves a device that leaves to the offline group', async () => {
    const { gateway } = await renderDevices();

    gateway.controls.disconnectDevice(FAMILY_MACS.doorbell);
    await advancePoll();

    expect(listDeviceNames().slice(-4, -2)).toEqual(['Doorbell', 'Kindle']);
  });

  it('shows a move to another node', async () => {
    const { gateway } = await renderDevices();

    gateway.controls.roamDevice(FAMILY_MACS.ipad, FAMILY_NODE_IDS.garage);
    await advancePoll();

    expect(getDeviceRow('iPad')).toHaveTextContent(/Garage/);
  });
});

describe('during an interaction', () => {
  function fireListEvents(...eventNames) {
    const filter = screen.getByLabelText('Show');
    for (const eventName of eventNames)
      fireEvent(filter, eventName, { nativeEvent: { touches: [] } });
  }

  it.each([
    ['a touch', ['touchStart']],
    ['a drag that has cancelled its touch', ['touchStart', 'scrollBeginDrag', 'touchCancel']],
  ])('keeps the order for the duration of %s', async (_, eventNames) => {
    const { gateway } = await renderDevices();
    const initialNames = listDeviceNames();

    fireListEvents(...eventNames);
    gateway.controls.joinDevice(JOINING_DEVICE);
    gateway.controls.disconnectDevice(FAMILY_MACS.doorbell);
    await advancePoll();

    expect(screen.getByRole('radio', { name: 'Offline 5' })).toBeOnTheScreen();
    expect(listDeviceNames()).toEqual(initialNames);
  });

  it('defers a badge, which can change the row height, until the touch ends', async () => {
    const { gateway } = await renderDevices();
    fireListEvents('touchStart');
    gateway.controls.updateDevice(FAMILY_MACS.laptop, { paused: true });
    await advancePoll();
    expect(getDeviceRow('Laptop')).not.toHaveTextContent(/Paused/);

    fireListEvents('touchEnd');
    await advancePoll();

    expect(getDeviceRow('Laptop')).toHaveTextContent(/Paused/);
  });

  it('updates the rate', async () => {
    const { gateway } = await renderDevices();

    fireListEvents('touchStart');
    gateway.controls.updateDevice(FAMILY_MACS.laptop, { rateMbps: 420 });
    await advancePoll();

    expect(getDeviceRow('Laptop')).toHaveAccessibleName(/420 Mbps/);
  });

  it('updates a pressed star', async () => {
    const { user } = await renderDevices();

    fireListEvents('touchStart');
    await pressButton(user, 'Prioritise iPad');

    expect(screen.getByRole('button', { name: 'Remove priority from iPad' })).toBeOnTheScreen();
  });

  it('keeps a placeholder row for a removed device', async () => {
    const { gateway } = await renderDevices();

    fireListEvents('touchStart');
    gateway.controls.removeDevice(FAMILY_MACS.doorbell);
    await advancePoll();

    expect(screen.getByText('No longer on your network')).toBeOnTheScreen();
  });

  it('applies the deferred change after the touch ends', async () => {
    const { gateway } = await renderDevices();
    fireListEvents('touchStart');
    gateway.controls.joinDevice(JOINING_DEVICE);
    await advancePoll();

    fireListEvents('touchEnd');
    await advancePoll();

    expect(listDeviceNames()).toContain('Amplifier');
  });

  it('applies the deferred change after a timeout when the end of a drag is lost', async () => {
    const { gateway } = await renderDevices();
    fireListEvents('touchStart', 'scrollBeginDrag');
    gateway.controls.joinDevice(JOINING_DEVICE);

    await advanceTime(GESTURE_TIMEOUT_MS);
    await advancePoll();

    expect(listDeviceNames()).toContain('Amplifier');
  });
});

describe('render counts with 250 devices', () => {
  async function renderLargeList(deviceCount = 250) {
    const gateway = new FakeGateway({ scenario: 'large', deviceCount });
    gateway.controls.setTrafficFrozen(true);
    const context = await renderDevices({ gateway });
    recordRender.mockClear();
    gateway.controls.clearRequestLog();
    return context;
  }

  it('renders no row for a poll that changes nothing visible', async () => {
    const { gateway } = await renderLargeList();

    gateway.controls.updateDevice(FAMILY_MACS.chromebook, { signalDbm: -50 });
    await advancePoll();

    expect(gateway.controls.getRequestLog()).toContain('getDevices');
    expect(recordRender).not.toHaveBeenCalled();
  });

  it('renders one row for one changed device', async () => {
    const { gateway } = await renderLargeList();

    gateway.controls.updateDevice(FAMILY_MACS.chromebook, { rateMbps: 77 });
    await advancePoll();

    expect(recordRender.mock.calls).toEqual([[FAMILY_MACS.chromebook]]);
  });

  it('renders no row while another tab is shown', async () => {
    const { gateway, user } = await renderLargeList();
    await openTab(user, 'Map');

    gateway.controls.updateDevice(FAMILY_MACS.chromebook, { rateMbps: 77 });
    gateway.controls.joinDevice(JOINING_DEVICE);
    gateway.controls.clearRequestLog();
    await advanceTime(5_000);

    expect(gateway.controls.getRequestLog()).toContain('getDevices');
    expect(recordRender).not.toHaveBeenCalled();
  });

  it('mounts as many rows as with 2,500 devices', async () => {
    await renderLargeList();
    const expectedRowCount = listDeviceNames().length;
    screen.unmount();

    await renderLargeList(2_500);

    expect(listDeviceNames()).toHaveLength(expectedRowCount);
  });
});
