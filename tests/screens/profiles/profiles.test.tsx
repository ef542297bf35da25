import { screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { createBonus, createPause } from '../../support/profileFixtures';
import { advanceTime, pressButton } from '../../support/renderApp';
import { getProfileCard, renderProfiles, waitForPoll } from '../../support/renderProfiles';

const { leo, maya } = FAMILY_PROFILE_IDS;

function renderWithLeo(time, fields) {
  return renderProfiles({
    time,
    arrangeGateway: ({ updateProfile }) => updateProfile(leo, fields),
  });
}

describe('a card', () => {
  it("reads its state, devices, filter and today's timeline", async () => {
    await renderProfiles({ time: 'Tue 20:12' });

    expect(getProfileCard('Leo')).toHaveAccessibleName(
      'Leo, Off until 07:00, 1 device · Child filter, Today: off from 00:00 to 07:00, off from 19:30 to 00:00',
    );
  });

  it("follows the phone's 12 hour clock", async () => {
    await renderProfiles({ time: 'Tue 20:12', localeSettings: { uses24HourClock: false } });

    expect(getProfileCard('Maya')).toHaveTextContent(/On until 9:30\sPM/);
  });

  it('changes at bedtime without a poll', async () => {
    const { controls } = await renderProfiles({ time: 'Tue 21:29:50' });
    controls.setReachable(false);

    await advanceTime(10_000);

    expect(getProfileCard('Maya')).toHaveTextContent(/Off until 07:00/);
  });

  it('says that its rules affect nothing without devices', async () => {
    await renderWithLeo('Tue 12:00', { deviceMacs: [] });

    expect(screen.getByText(/don't affect anything until you add a device/)).toBeOnTheScreen();
  });

  it('names a device that is paused by itself', async () => {
    await renderProfiles({
      arrangeGateway: ({ updateDevice }) => updateDevice(FAMILY_MACS.pixel, createPause()),
    });

    expect(screen.getByText('Pixel 9 is paused on its own.')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  it.each([
    [/^30 minutes/, /^30 minutes\s*until 21:15$/],
    [/^1 hour/, /stays off until 07:00$/],
  ])('45 minutes before bedtime, the option %s reads %s', async (name, expectedText) => {
    const { user } = await renderProfiles({ time: 'Tue 20:45' });

    await pressButton(user, 'Pause Maya');

    expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
  });

  it.each([
    ['Tue 12:00', /^1 hour/, /Paused · 1 h left/],
    ['Tue 21:00', /^1 hour/, /Paused · off until 07:00/],
    ['Fri 12:00', /^Until morning/, /Paused · off until 08:00/],
  ])('at %s, the choice %s shows %s', async (time, choice, expectedStatus) => {
    const { user } = await renderProfiles({ time });

    await pressButton(user, 'Pause Maya');
    await pressButton(user, choice);

    expect(getProfileCard('Maya')).toHaveTextContent(expectedStatus);
  });

  it('resumes with one press', async () => {
    const { controls, user } = await renderWithLeo('Tue 12:00', createPause());

    await pressButton(user, 'Resume Leo');

    expect(controls.getProfile(leo).paused).toBe(false);
  });

  it("rolls back a refused pause and shows the gateway's message", async () => {
    const { controls, user } = await renderProfiles();
    controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

    await pressButton(user, 'Pause Leo');
    await pressButton(user, 'Until I resume');

    expect(screen.getByText('Try again in a minute.')).toBeOnTheScreen();
    expect(getProfileCard('Leo')).toHaveTextContent(/On until 19:30/);
  });
});

describe('bonus time', () => {
  it('shows the resulting end beside a duration', async () => {
    const { user } = await renderProfiles({ time: 'Tue 20:12' });

    await pressButton(user, 'Bonus time for Leo');

    expect(screen.getByRole('button', { name: /^15 minutes/ })).toHaveTextContent(/until 20:27/);
  });

  it('postpones a bedtime that has not started', async () => {
    const { controls, user } = await renderProfiles({ time: 'Tue 21:20' });

    await pressButton(user, 'Bonus time for Maya');
    await pressButton(user, /^30 minutes/);

    expect(controls.getProfile(maya)).toMatchObject(createBonus('Tue 22:00'));
    expect(getProfileCard('Maya')).toHaveTextContent(/Bonus · on until 22:00/);
  });

  it.each([
    [/^Add 15 minutes/, /Bonus · 45 min left/],
    ['End bonus time', /Off until 07:00/],
  ])('with 30 minutes left, %s shows %s', async (choice, expectedStatus) => {
    const { user } = await renderWithLeo('Tue 20:00', createBonus('Tue 20:30'));

    await pressButton(user, 'Extend or end bonus time for Leo');
    await pressButton(user, choice);

    expect(getProfileCard('Leo')).toHaveTextContent(expectedStatus);
  });

  it('says why there is nothing to extend', async () => {
    const { user } = await renderProfiles();

    await pressButton(user, 'Bonus time for Leo');

    expect(screen.getByText('Bedtime starts at 19:30.')).toBeOnTheScreen();
    expect(screen.getByText('Nothing to extend right now')).toBeOnTheScreen();
  });
});

describe('with the gateway in another time zone', () => {
  const arrangeGateway = ({ setTimeZone }) => setTimeZone('America/New_York');

  it("decides by the home's clock and labels the time", async () => {
    await renderProfiles({ arrangeGateway });

    expect(screen.getByText('Tuesday 06:00 at home')).toBeOnTheScreen();
    expect(getProfileCard('Leo')).toHaveTextContent(/Off until 07:00 home time/);
  });

  it("sets the gateway to the phone's zone", async () => {
    const { controls, user } = await renderProfiles({ arrangeGateway });

    await pressButton(user, 'Set gateway to Berlin time');

    expect(controls.getState().info.timeZone.name).toBe('Europe/Berlin');
    expect(getProfileCard('Leo')).toHaveTextContent(/On until 19:30/);
  });
});

it('disables every write offline', async () => {
  const { controls } = await renderProfiles();

  controls.setReachable(false);
  await waitForPoll();

  for (const name of ['New profile', 'Assign', 'Pause Leo', 'Bonus time for Leo', /^Profile for/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('shows the empty state without profiles', async () => {
  await renderProfiles({ arrangeGateway: ({ loadScenario }) => loadScenario('empty') });

  expect(screen.getByText('Create a profile for each family member.')).toBeOnTheScreen();
});
