import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { openTab, pressButton, restartApp } from '../../support/renderApp';
import { getProfileCard, renderProfiles, waitForPoll } from '../../support/renderProfiles';

const { leo } = FAMILY_PROFILE_IDS;

describe('the prompt for new devices', () => {
  const PROMPT = 'No family rules apply to HP Envy 6000.';

  it('lists only the new device, after 48 hours too', async () => {
    const { controls } = await renderProfiles();

    controls.advanceClock(hoursToMilliseconds(48));
    await waitForPoll();

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('assigns the device', async () => {
    const { controls, user } = await renderProfiles();

    await pressButton(user, 'Assign');
    await pressButton(user, 'Leo');

    expect(controls.getDevice(FAMILY_MACS.printer).profileId).toBe(leo);
    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
  });

  it('returns when the assignment fails', async () => {
    const { controls, user } = await renderProfiles();
    controls.setWriteDelay(1_000);
    controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

    await pressButton(user, 'Assign');
    await pressButton(user, 'Leo');
    await waitForPoll();

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const { phone, user } = await renderProfiles();
    await pressButton(user, 'Dismiss');

    await restartApp(phone);
    await openTab(user, 'Profiles');

    expect(getProfileCard('Leo')).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT)).not.toBeOnTheScreen();
  });

  it('lists a removed device that rejoins without its profile', async () => {
    const { controls, user } = await renderProfiles({
      arrangeGateway: ({ disconnectDevice }) => disconnectDevice(FAMILY_MACS.ipad),
    });
    await user.press(getProfileCard('Leo'));
    await pressButton(user, /^iPad/);
    await pressButton(user, 'Remove device');
    await pressButton(user, 'Remove');
    await pressButton(user, 'Back');

    controls.joinDevice({ mac: FAMILY_MACS.ipad, vendor: 'Apple', model: 'iPad Air' });
    await waitForPoll();

    expect(screen.getByText(/^No family rules apply to Apple iPad Air/)).toBeOnTheScreen();
  });

  it('omits a device that was merged with a reviewed one', async () => {
    const { user } = await renderProfiles();
    await pressButton(user, 'Assign');
    await pressButton(user, 'View device');

    await pressButton(user, /^Same as an earlier device/);
    await pressButton(user, /^Kindle/);
    await pressButton(user, 'Merge devices');
    await pressButton(user, 'Back');

    expect(getProfileCard('Leo')).toBeOnTheScreen();
    expect(screen.queryByText(/^No family rules apply/)).not.toBeOnTheScreen();
  });
});

it('sets the profile that new devices join', async () => {
  const { controls, user } = await renderProfiles();

  await pressButton(user, /^Profile for new devices/);
  await user.press(screen.getByRole('radio', { name: /^Leo/ }));

  expect(controls.getProfile(leo).isDefault).toBe(true);
  expect(screen.getByText('They join Leo automatically')).toBeOnTheScreen();
});
