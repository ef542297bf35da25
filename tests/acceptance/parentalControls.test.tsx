import { screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { BEDTIME, createPause } from '../support/profileFixtures';
import { openTab, pressButton, restartApp, suspendApp } from '../support/renderApp';
import { getProfileCard, renderProfiles, waitForPoll } from '../support/renderProfiles';

const { leo } = FAMILY_PROFILE_IDS;

const setLeoBedtime = (controls) => controls.updateProfile(leo, { schedules: [BEDTIME] });

async function renderIpadDetail(options) {
  const app = await renderProfiles(options);
  await openTab(app.user, 'Map');
  await pressButton(app.user, /^iPad,/);
  return app;
}

it('check 5: a 21:00 to 07:00 schedule shows its device as blocked at 23:00', async () => {
  await renderIpadDetail({ time: 'Tue 23:00', arrangeGateway: setLeoBedtime });

  expect(screen.getByText('Blocked by Bedtime')).toBeOnTheScreen();
  expect(screen.getByText('Internet is off until 07:00.')).toBeOnTheScreen();
});

describe('30 minutes of bonus time granted at 21:10, followed by a restart', () => {
  it.each([
    [18, /Bonus · 12 min left/],
    [30, /Off until 07:00/],
  ])('after %i minutes shows %s', async (elapsedMinutes, expectedStatus) => {
    const { phone, user } = await renderProfiles({
      time: 'Tue 21:10',
      arrangeGateway: setLeoBedtime,
    });
    await pressButton(user, 'Bonus time for Leo');
    await pressButton(user, /^30 minutes/);

    await restartApp(phone);
    await openTab(user, 'Profiles');
    await suspendApp(phone, minutesToMilliseconds(elapsedMinutes));

    expect(getProfileCard('Leo')).toHaveTextContent(expectedStatus);
  });
});

it('prompts for a phone with a new private address and offers a merge, without merging', async () => {
  const [oldMac, newMac] = ['02:00:5e:00:53:01', '06:00:5e:00:53:02'];
  const { controls, user } = await renderProfiles({
    arrangeGateway: ({ joinDevice }) => joinDevice({ mac: oldMac, profileId: leo }),
  });
  controls.disconnectDevice(oldMac);
  controls.joinDevice({ mac: newMac });
  await waitForPoll();

  await pressButton(user, 'Assign');
  await pressButton(user, newMac);
  await pressButton(user, 'View device');

  expect(screen.getByRole('button', { name: 'Choose a device' })).toBeOnTheScreen();
  expect(controls.getDevice(newMac).profileId).toBeNull();
  expect(controls.getDevice(oldMac).profileId).toBe(leo);
});

describe('the access notice of Device Detail', () => {
  it('grants bonus time when a schedule blocks the device', async () => {
    const { user } = await renderIpadDetail({ time: 'Tue 23:00' });

    await pressButton(user, 'Bonus time');
    await pressButton(user, /^15 minutes/);

    expect(screen.getByText('Internet is on until 23:15.')).toBeOnTheScreen();
  });

  it('lifts a device pause and then the profile pause beneath it', async () => {
    const { controls, user } = await renderIpadDetail();
    controls.updateDevice(FAMILY_MACS.ipad, createPause());
    controls.updateProfile(leo, createPause());
    await waitForPoll();

    await pressButton(user, 'Resume device');
    await pressButton(user, 'Resume Leo');

    expect(controls.getDevice(FAMILY_MACS.ipad).paused).toBe(false);
    expect(controls.getProfile(leo).paused).toBe(false);
    expect(screen.queryByText(/^Internet is off/)).not.toBeOnTheScreen();
  });

  it('shows the end of bedtime for a pause that ends inside it', async () => {
    await renderIpadDetail({
      time: 'Tue 19:00',
      arrangeGateway: ({ updateDevice }) =>
        updateDevice(FAMILY_MACS.ipad, createPause('Tue 20:00')),
    });

    expect(
      screen.getByText('Internet is off until 07:00. The pause ends during Bedtime.'),
    ).toBeOnTheScreen();
  });

  it('disables its action offline', async () => {
    const { controls } = await renderIpadDetail({ time: 'Tue 23:00' });

    controls.setReachable(false);
    await waitForPoll();

    expect(screen.getByRole('button', { name: 'Bonus time' })).toBeDisabled();
  });
});
