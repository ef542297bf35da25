import { act, fireEvent, screen } from '@testing-library/react-native';

import { FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { BEDTIME, FRIDAY, SUNDAY } from '../../support/profileFixtures';
import { fillField, pressButton } from '../../support/renderApp';
import { renderLeoEditor, toggleCheckbox, waitForPoll } from '../../support/renderProfiles';

const FRIDAY_EVENING = { ...BEDTIME, days: [FRIDAY], end: '23:00' };

async function pickTime(user, buttonName, time) {
  await pressButton(user, buttonName);
  fireEvent(screen.getByTestId('time-picker'), 'change', time);
}

it('draws an unsaved overnight window on both days', async () => {
  const { user } = await renderLeoEditor({ schedules: [FRIDAY_EVENING] });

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
  const { user } = await renderLeoEditor({ schedules: [FRIDAY_EVENING] });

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

  expect(controls.getProfile(FAMILY_PROFILE_IDS.leo).schedules).toEqual([]);
});

it("orders the day chips by the locale's week", async () => {
  const { user } = await renderLeoEditor({ localeSettings: { firstWeekday: SUNDAY } });

  await pressButton(user, /^Bedtime/);

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

it("labels the times when the phone's offset differs", async () => {
  const { controls } = await renderLeoEditor({ schedules: [FRIDAY_EVENING] });

  controls.setTimeZone('Asia/Kolkata');
  await waitForPoll();

  expect(screen.getByText('Fri · 21:00 to 23:00 · home time')).toBeOnTheScreen();
});

it('keeps the edits when closing the sheet is cancelled', async () => {
  const { phone, user } = await renderLeoEditor();
  await pressButton(user, /^Bedtime/);
  await fillField(user, 'Schedule name', 'Lights out');

  await act(async () => phone.pressBackButton());
  await pressButton(user, 'Keep editing');

  expect(screen.getByLabelText('Schedule name')).toHaveDisplayValue('Lights out');
});
