import { screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { fillField, pressButton } from '../../support/renderApp';
import {
  getProfileCard,
  renderLeoEditor,
  renderProfiles,
  toggleCheckbox,
  waitForPoll,
} from '../../support/renderProfiles';

const { leo } = FAMILY_PROFILE_IDS;

async function renderDraftNamedLeon() {
  const app = await renderLeoEditor();
  await pressButton(app.user, 'Rename Leo');
  await fillField(app.user, 'Name', 'Leon');
  return app;
}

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

  it('does not unassign a device that was selected and deselected before it joined', async () => {
    const { controls, user } = await renderDraftNamedLeon();
    await pressButton(user, 'Choose devices');
    await toggleCheckbox(user, /^Kindle/);
    await toggleCheckbox(user, /^Kindle/);
    await pressButton(user, 'Done');
    controls.updateDevice(FAMILY_MACS.kindle, { profileId: leo });

    await pressButton(user, 'Save');

    expect(controls.getProfile(leo)).toMatchObject({
      name: 'Leon',
      deviceMacs: [FAMILY_MACS.ipad, FAMILY_MACS.kindle],
    });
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
  it('shows its version if a schedule was opened but not edited', async () => {
    const { controls, user } = await renderLeoEditor();
    await pressButton(user, /^Bedtime/);
    await pressButton(user, 'Done');

    controls.updateProfile(leo, { name: 'Leopold' });
    await waitForPoll();

    expect(screen.getByRole('button', { name: 'Rename Leopold' })).toBeOnTheScreen();
  });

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
