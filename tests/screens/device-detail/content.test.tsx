import { screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { advanceToNextPoll, getSheet, renderDeviceDetail } from '../../support/deviceDetail';
import { advanceTime, pressButton } from '../../support/renderApp';

const { garage, upstairs } = FAMILY_NODE_IDS;
const NEW_DEVICE = { mac: '00:00:5e:00:53:10', customName: 'Projector' };

describe('identity', () => {
  it('shows the name, make, model and signal', async () => {
    await renderDeviceDetail('Laptop');

    expect(screen.getByRole('header', { name: 'Laptop' })).toBeOnTheScreen();
    expect(screen.getByText('Apple MacBook Pro')).toBeOnTheScreen();
    expect(screen.getByText('Good · −51 dBm')).toBeOnTheScreen();
  });

  it('link type: a wired device with a null band is "Wired"', async () => {
    await renderDeviceDetail('Living room TV');

    expect(screen.getByLabelText('Living room TV to Living room: Wired')).toBeOnTheScreen();
    expect(screen.queryByText('Signal')).not.toBeOnTheScreen();
  });

  it('link type: an offline phone with a null band is "Offline"', async () => {
    const { controls } = await renderDeviceDetail('Pixel 9');

    controls.disconnectDevice(FAMILY_MACS.pixel);
    await advanceToNextPoll();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Last seen 12:00')).toBeOnTheScreen();
    expect(screen.queryByText('Wired')).not.toBeOnTheScreen();
  });

  it('copies the MAC address', async () => {
    const { phone, user } = await renderDeviceDetail('Laptop');

    await pressButton(user, /^Copy MAC address/);

    expect(phone.system.copyText).toHaveBeenCalledWith(FAMILY_MACS.laptop);
  });

  it('reports a device that is deleted while its screen is open', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');
    await pressButton(user, 'Rename');

    controls.removeDevice(FAMILY_MACS.laptop);
    await advanceToNextPoll();

    expect(screen.getByText('This device is no longer listed')).toBeOnTheScreen();
  });

  it('shows nothing as live and disables writes while the gateway is unreachable', async () => {
    const { controls } = await renderDeviceDetail('Laptop');

    controls.setReachable(false);
    await advanceToNextPoll();

    expect(screen.getByText('Was online')).toBeOnTheScreen();
    expect(screen.getByText('Last known connection')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Download/)).not.toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Priority 1' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Same as an earlier device/ })).toBeDisabled();
  });
});

describe('traffic and usage', () => {
  it('updates the rates every 2 seconds', async () => {
    const { controls } = await renderDeviceDetail('Laptop');

    controls.updateDevice(FAMILY_MACS.laptop, { downMbps: 420, upMbps: 6.3 });
    await advanceToNextPoll();

    expect(screen.getByLabelText('Download 420 Mbps')).toBeOnTheScreen();
    expect(screen.getByLabelText('Upload 6.3 Mbps')).toBeOnTheScreen();
    expect(screen.getByText('Peak 420 Mbps')).toBeOnTheScreen();
  });

  it('labels the chart with the observed duration', async () => {
    await renderDeviceDetail('Laptop');

    await advanceTime(10_000);

    expect(screen.getByText('Last 10 s')).toBeOnTheScreen();
  });

  it("shows this device's total for the selected period", async () => {
    const { gateway, user } = await renderDeviceDetail('Laptop');

    await pressButton(user, /^Data usage/);
    await user.press(screen.getByRole('radio', { name: 'Month' }));

    const { samples } = await gateway.getUsage('month', FAMILY_MACS.laptop);
    const byteCount = samples.reduce((sum, sample) => sum + sample.bytesDown + sample.bytesUp, 0);
    expect(screen.getByText(`${(byteCount / 1e9).toFixed(1)} GB`)).toBeOnTheScreen();
  });

  it('retries a failed usage read', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop', (controls) =>
      controls.rejectReads('getUsage', { status: 500, message: 'Internal error' }),
    );
    controls.rejectReads('getUsage', null);

    await pressButton(user, 'Try again');

    expect(screen.getByRole('button', { name: /^Data usage/ })).toBeOnTheScreen();
  });
});

describe('connection', () => {
  it('gives no advice when every hop is good', async () => {
    await renderDeviceDetail('Laptop');

    expect(screen.getByLabelText('Laptop to Upstairs: Good signal · 6 GHz')).toBeOnTheScreen();
    expect(screen.queryByText(/weakest link/)).not.toBeOnTheScreen();
  });

  it('leads to Add Extender when the weakest hop starts at the device', async () => {
    const { user } = await renderDeviceDetail('Doorbell');
    expect(screen.getByText(/weakest link is from this device to Garage/)).toBeOnTheScreen();

    await pressButton(user, 'Add extender');

    expect(screen.getByText(/Step 1 of/)).toBeOnTheScreen();
  });

  it('leads to Node Detail when the weakest hop starts at an extender', async () => {
    const { user } = await renderDeviceDetail('Heating');
    expect(screen.getByText(/weakest link is from Garage to Living room/)).toBeOnTheScreen();

    await pressButton(user, 'Check extender');

    expect(screen.getByRole('header', { name: 'Garage' })).toBeOnTheScreen();
  });

  it('shows an unknown hop when two extenders name each other as parent', async () => {
    await renderDeviceDetail('Laptop', (controls) => {
      controls.updateNode(upstairs, { parentId: garage });
      controls.updateNode(garage, { parentId: upstairs });
    });

    expect(screen.getByLabelText('Upstairs to Living room: Signal unknown')).toBeOnTheScreen();
  });

  it('reports an internet outage', async () => {
    await renderDeviceDetail('Laptop', (controls) => controls.setInternetOnline(false));

    expect(screen.getByText('Your Wi-Fi is on, but has no internet')).toBeOnTheScreen();
  });
});

describe('activity', () => {
  it('adds a move while the screen is open', async () => {
    const { controls } = await renderDeviceDetail('Projector', (controls) =>
      controls.joinDevice(NEW_DEVICE),
    );

    controls.roamDevice(NEW_DEVICE.mac, garage);
    await advanceToNextPoll();

    expect(screen.getByText('Moved to Garage')).toBeOnTheScreen();
    expect(screen.getByText('From Living room')).toBeOnTheScreen();
  });

  it('adds a reconnection between two polls within a minute', async () => {
    const { controls } = await renderDeviceDetail('Projector', (controls) =>
      controls.joinDevice(NEW_DEVICE),
    );

    controls.disconnectDevice(NEW_DEVICE.mac);
    controls.joinDevice(NEW_DEVICE);
    controls.advanceClock(60_000);
    await advanceToNextPoll();

    expect(screen.getByText('Left')).toBeOnTheScreen();
  });

  it('lists every event under "See all"', async () => {
    const { user } = await renderDeviceDetail('Projector', (controls) => {
      controls.joinDevice(NEW_DEVICE);
      for (const nodeId of [garage, upstairs, garage, upstairs]) {
        controls.roamDevice(NEW_DEVICE.mac, nodeId);
      }
    });

    await pressButton(user, 'See all');

    expect(getSheet('Recent activity').getAllByText(/^Moved to/)).toHaveLength(4);
  });
});
