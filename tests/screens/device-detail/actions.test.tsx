import { act, screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import {
  advanceToNextPoll,
  renderDeviceDetail,
  submitDeviceName,
} from '../../support/deviceDetail';
import { advanceTime, fillField, pressButton } from '../../support/renderApp';

const REFUSAL = { status: 409, message: 'Try again in a minute.' };

async function chooseProfile(user, name) {
  await pressButton(user, /^Profile/);
  await user.press(screen.getByRole('radio', { name }));
}

async function choosePause(user, optionName) {
  await pressButton(user, 'Pause');
  await pressButton(user, optionName);
}

describe('rename', () => {
  it('saves the trimmed name', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');

    await submitDeviceName(user, '  Studio Mac ');

    expect(screen.getByRole('header', { name: 'Studio Mac' })).toBeOnTheScreen();
    expect(controls.getDevice(FAMILY_MACS.laptop).customName).toBe('Studio Mac');
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['a'.repeat(33), 'Use 32 characters or fewer.'],
  ])('rejects "%s" with an inline error', async (name, expectedMessage) => {
    const { user } = await renderDeviceDetail('Laptop');

    await submitDeviceName(user, name);

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the typed text when the owner declines to discard it', async () => {
    const { phone, user } = await renderDeviceDetail('Laptop');
    await pressButton(user, 'Rename');
    await fillField(user, 'Device name', 'Studio Mac');

    act(() => phone.pressBackButton());
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Studio Mac');
  });

  it('keeps the typed text when the gateway refuses the name', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');
    controls.rejectNextWrite(REFUSAL);

    await submitDeviceName(user, 'Studio Mac');

    expect(screen.getByText(REFUSAL.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Studio Mac');
  });

  it('restores the automatic name', async () => {
    const { user } = await renderDeviceDetail('Laptop');

    await pressButton(user, 'Rename');
    await pressButton(user, 'Use automatic name');

    expect(screen.getByRole('header', { name: 'Apple MacBook Pro' })).toBeOnTheScreen();
  });
});

describe('pause', () => {
  it('shows the end of a timed pause', async () => {
    const { user } = await renderDeviceDetail('Laptop');

    await choosePause(user, /^30 minutes/);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByText(/until 12:30/)).toBeOnTheScreen();
  });

  it('disables the durations when the gateway becomes unreachable', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');
    await pressButton(user, 'Pause');

    controls.setReachable(false);
    await advanceToNextPoll();

    expect(screen.getByRole('button', { name: /^30 minutes/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Until I resume' })).toBeDisabled();
  });

  it('resumes a paused device', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop', (controls) =>
      controls.updateDevice(FAMILY_MACS.laptop, { paused: true }),
    );

    await pressButton(user, 'Resume');

    expect(controls.getDevice(FAMILY_MACS.laptop).paused).toBe(false);
  });

  it('starts the pause of the requesting phone when it is confirmed', async () => {
    const { controls, user } = await renderDeviceDetail('My iPhone');
    await choosePause(user, /^30 minutes/);
    controls.advanceClock(10 * 60_000);
    await advanceToNextPoll();
    expect(controls.getDevice(FAMILY_MACS.ownPhone).paused).toBe(false);

    await pressButton(user, 'Pause anyway');

    expect(screen.getByText(/until 12:40/)).toBeOnTheScreen();
  });

  it('write race: a poll begun before the pause never flips the control back', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');
    controls.setReadDelay(3_000);
    await advanceToNextPoll();

    await choosePause(user, 'Until I resume');

    for (let elapsedMs = 0; elapsedMs < 8_000; elapsedMs += 500) {
      expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
      await advanceTime(500);
    }
  });
});

describe('priority', () => {
  it('gives the device the next rank', async () => {
    const { user } = await renderDeviceDetail('Speaker');

    await user.press(screen.getByRole('switch', { name: 'Priority' }));

    expect(screen.getByRole('switch', { name: 'Priority 3' })).toBeChecked();
  });

  it('refuses a fourth device', async () => {
    const { user } = await renderDeviceDetail('Speaker', (controls) =>
      controls.updateDevice(FAMILY_MACS.ipad, { priorityRank: 3 }),
    );

    await user.press(screen.getByRole('switch', { name: 'Priority' }));

    expect(screen.getByText('Remove a priority device first')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Priority' })).not.toBeChecked();
  });
});

describe('profile', () => {
  it.each([
    [/^Maya/, FAMILY_PROFILE_IDS.maya],
    [/^No profile/, null],
  ])('assigns %s', async (optionName, expectedProfileId) => {
    const { controls, user } = await renderDeviceDetail('iPad');

    await chooseProfile(user, optionName);

    expect(controls.getDevice(FAMILY_MACS.ipad).profileId).toBe(expectedProfileId);
  });

  it('warns before a schedule applies to the requesting phone', async () => {
    const { controls, user } = await renderDeviceDetail('My iPhone');

    await chooseProfile(user, /^Leo/);

    expect(screen.getByText(/whenever Leo does, next at 19:30/)).toBeOnTheScreen();
    expect(controls.getDevice(FAMILY_MACS.ownPhone).profileId).toBeNull();
  });

  it('assigns the requesting phone to a paused profile after a confirmation', async () => {
    const { user } = await renderDeviceDetail('My iPhone', (controls) =>
      controls.updateProfile(FAMILY_PROFILE_IDS.leo, { paused: true }),
    );
    await chooseProfile(user, /^Leo/);
    expect(screen.getByText(/straight away/)).toBeOnTheScreen();

    await pressButton(user, 'Add anyway');

    expect(screen.getByRole('button', { name: 'Profile, Leo' })).toBeOnTheScreen();
  });

  it('starts a new profile that includes the device', async () => {
    const { user } = await renderDeviceDetail('Laptop');
    await pressButton(user, 'Profile');

    await pressButton(user, 'New profile');
    await fillField(user, 'Name', 'Nora');
    await pressButton(user, 'Save');

    expect(screen.getByRole('button', { name: 'Profile, Nora' })).toBeOnTheScreen();
  });
});

describe('remove', () => {
  it('is not offered for an online device', async () => {
    await renderDeviceDetail('Laptop');

    expect(screen.queryByRole('button', { name: 'Remove device' })).not.toBeOnTheScreen();
  });

  it('deletes an offline device after a confirmation and leaves the screen', async () => {
    const { controls, user } = await renderDeviceDetail('Laptop');
    controls.disconnectDevice(FAMILY_MACS.laptop);
    await advanceToNextPoll();

    await pressButton(user, 'Remove device');
    await pressButton(user, 'Remove');

    expect(screen.getByText('Laptop removed')).toBeOnTheScreen();
    expect(screen.getByText('15 devices online')).toBeOnTheScreen();
  });
});
