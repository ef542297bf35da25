import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { BEDTIME, FRIDAY, SUNDAY } from '../../support/profileFixtures';
import { fillField, pressButton } from '../../support/renderApp';
import { getProfileCard, renderProfiles, waitForPoll } from '../../support/renderProfiles';

const { leo } = FAMILY_PROFILE_IDS;

async function renderLeoEditor({ schedules = [BEDTIME], localeSettings } = {}) {
  const arrangeGateway = ({ updateProfile }) => updateProfile(leo, { schedules });
  const app = await renderProfiles({ arrangeGateway, localeSettings });
  await app.user.press(getProfileCard('Leo'));
  return app;
}

async function renderDraftNamedLeon() {
  const app = await renderLeoEditor();
  await pressButton(app.user, 'Rename Leo');
  await fillField(app.user, 'Name', 'Leon');
  return app;
}

async function pickTime(user, buttonName, time) {
  await pressButton(user, buttonName);
  fireEvent(screen.getByTestId('time-picker'), 'change', time);
}

const toggleCheckbox = (user, name) => user.press(screen.getByRole('checkbox', { name }));

it('creates a profile with a trimmed name, a preset, a filter and a device', async () => {
  const { user } = await renderProfiles();

  await pressButton(user, 'New profile');
  await fillField(user, 'Name', '  Ada ');
  await pressButton(user, 'Dinner');
  await pressButton(user, 'Done');
  await user.press(screen.getByRole('radio', { name: 'Teen' }));
  await pressButton(user, 'Choose devices');
  await toggleCheckbox(user, /^Kindle/);
  await pressButton(user, 'Done');
  await pressButton(user, 'Save');
  await waitForPoll();

  expect(getProfileCard('Ada')).toHaveAccessibleName(
    /^Ada, On until 18:00, 1 device · Teen filter/,
  );
});

it.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(33), 'Use 32 characters or fewer.'],
])('refuses the name "%s"', async (name, expectedError) => {
  const { user } = await renderDraftNamedLeon();

  await fillField(user, 'Name', name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each([
  [/^Pixel 9/, "Will move from Maya's profile"],
  [/^My iPhone/, /^This includes the phone you're holding/],
])('warns in the picker when %s is selected', async (deviceName, expectedWarning) => {
  const { user } = await renderLeoEditor();

  await pressButton(user, 'Choose devices');
  await toggleCheckbox(user, deviceName);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it("shows today's usage of the profile's devices", async () => {
  await renderLeoEditor();

  expect(
    screen.getByRole('header', { name: /^Devices · [1-9][\d.]* [MG]B today$/ }),
  ).toBeOnTheScreen();
});

it('deletes a profile after a confirmation and keeps its device', async () => {
  const { controls, user } = await renderDraftNamedLeon();

  await pressButton(user, 'Delete profile');
  await pressButton(user, 'Delete profile');

  expect(screen.getByRole('header', { name: 'Profiles' })).toBeOnTheScreen();
  expect(controls.getProfile(leo)).toBeUndefined();
  expect(controls.getDevice(FAMILY_MACS.ipad).profileId).toBeNull();
});

describe('schedules', () => {
  const schedules = [{ ...BEDTIME, days: [FRIDAY], end: '23:00' }];

  it('draws an unsaved overnight window on both days', async () => {
    const { user } = await renderLeoEditor({ schedules });

    await pressButton(user, /^Bedtime/);
    await pickTime(user, /^Back on/, '08:00');
    await pressButton(user, 'Done');

    expect(screen.getByText('Fri · 21:00 to 08:00 next day')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday: off from 21:00 to 00:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday: off from 00:00 to 08:00')).toBeOnTheScreen();
  });

  it('refuses equal start and end times', async () => {
    const { user } = await renderLeoEditor();

    await pressButton(user, /^Bedtime/);
    await pickTime(user, /^Off from/, '07:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose different times/);
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('refuses a schedule without days', async () => {
    const { user } = await renderLeoEditor({ schedules });

    await pressButton(user, /^Bedtime/);
    await toggleCheckbox(user, 'Friday');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('refuses an eleventh schedule', async () => {
    const { user } = await renderLeoEditor({
      schedules: Array.from({ length: 10 }, (_, index) => ({ ...BEDTIME, id: String(index) })),
    });

    await pressButton(user, 'Add schedule');

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 10 schedules/);
  });

  it('deletes a schedule on Save', async () => {
    const { controls, user } = await renderLeoEditor();

    await pressButton(user, /^Bedtime/);
    await pressButton(user, 'Delete schedule');
    await pressButton(user, 'Save');

    expect(controls.getProfile(leo).schedules).toEqual([]);
  });

  it("orders the day chips by the locale's week", async () => {
    const { user } = await renderLeoEditor({ localeSettings: { firstWeekday: SUNDAY } });

    await pressButton(user, /^Bedtime/);

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
  });

  it("labels the times when the phone's offset differs", async () => {
    const { controls } = await renderLeoEditor({ schedules });

    controls.setTimeZone('Asia/Kolkata');
    await waitForPoll();

    expect(screen.getByText('Fri · 21:00 to 23:00 · home time')).toBeOnTheScreen();
  });

  it('keeps the edits of a sheet that was closed by accident', async () => {
    const { phone, user } = await renderLeoEditor();
    await pressButton(user, /^Bedtime/);
    await fillField(user, 'Schedule name', 'Lights out');

    await act(async () => phone.pressBackButton());
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Schedule name')).toHaveDisplayValue('Lights out');
  });
});

describe('a draft', () => {
  it('survives a failed save and the polls after it', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    controls.failNextWrite({ kind: 'timeout' });

    await pressButton(user, 'Save');
    await waitForPoll();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leon');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('stays when leaving is cancelled', async () => {
    const { user } = await renderDraftNamedLeon();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leon');
  });

  it('is discarded when leaving is confirmed', async () => {
    const { user } = await renderDraftNamedLeon();

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard changes');

    expect(getProfileCard('Leo')).toBeOnTheScreen();
  });

  it('cannot be saved offline', async () => {
    const { controls } = await renderDraftNamedLeon();

    controls.setReachable(false);
    await waitForPoll();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('is neither saved nor in conflict after a pause', async () => {
    const { controls, user } = await renderDraftNamedLeon();

    await pressButton(user, 'Pause Leo');
    await pressButton(user, 'Until I resume');
    await waitForPoll();

    expect(controls.getProfile(leo)).toMatchObject({ name: 'Leo', paused: true });
    expect(screen.queryByText('Changed on another phone')).not.toBeOnTheScreen();
  });

  it('does not conflict with its own save that timed out but was applied', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    controls.failNextWrite({ kind: 'timeout', isApplied: true });
    await pressButton(user, 'Save');

    await fillField(user, 'Name', 'Leonard');
    await pressButton(user, 'Save');

    expect(controls.getProfile(leo).name).toBe('Leonard');
  });
});

describe('when another phone changes the profile', () => {
  it('reloads its version', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    controls.updateProfile(leo, { name: 'Leopold' });
    await waitForPoll();

    await pressButton(user, 'Reload');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leopold');
  });

  it('overwrites its version after Save is refused', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    controls.updateProfile(leo, { name: 'Leopold' });

    await pressButton(user, 'Save');
    await pressButton(user, 'Overwrite');

    expect(controls.getProfile(leo).name).toBe('Leon');
  });
});

describe('when another phone deletes the profile', () => {
  it('says so if nothing was edited', async () => {
    const { controls } = await renderLeoEditor();

    controls.removeProfile(leo);
    await waitForPoll();

    expect(screen.getByRole('header', { name: 'This profile was deleted' })).toBeOnTheScreen();
  });

  it('restores it from the draft, with its devices', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    controls.removeProfile(leo);
    await waitForPoll();

    await pressButton(user, 'Restore profile');

    expect(controls.getProfile(leo)).toMatchObject({
      name: 'Leon',
      deviceMacs: [FAMILY_MACS.ipad],
    });
  });
});
