import { screen } from '@testing-library/react-native';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { advanceToNextPoll, getSheet, renderDeviceDetail } from '../../support/deviceDetail';
import { pressButton } from '../../support/renderApp';

const PREVIOUS_MAC = '02:00:5e:00:53:01';
const CURRENT_MAC = '06:00:5e:00:53:02';

function renderChangedAddress(model = null) {
  return renderDeviceDetail(model ?? CURRENT_MAC, (controls) => {
    controls.joinDevice({
      mac: PREVIOUS_MAC,
      model,
      customName: 'School tablet',
      profileId: FAMILY_PROFILE_IDS.leo,
      paused: true,
      priorityRank: 3,
    });
    controls.disconnectDevice(PREVIOUS_MAC);
    controls.joinDevice({ mac: CURRENT_MAC, model });
  });
}

it('shows the new address as new, private and unassigned, and offers a merge', async () => {
  const { controls } = await renderChangedAddress();

  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(screen.getByText('Private address')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.getByText('Seen this device before?')).toBeOnTheScreen();
  expect(controls.getRequestLog()).not.toContain('mergeDevices');
});

it('lists what a merge carries over before it is sent', async () => {
  const { controls, user } = await renderChangedAddress();

  await pressButton(user, /^Same as an earlier device/);
  await pressButton(user, /^School tablet/);

  for (const value of ['School tablet', 'Leo', 'until you resume', 'Number 3']) {
    expect(getSheet('Merge with School tablet?').getByText(value)).toBeOnTheScreen();
  }
  expect(controls.getRequestLog()).not.toContain('mergeDevices');
});

it('merges with the suggested device of the same model', async () => {
  const { controls, user } = await renderChangedAddress('Tab S9');

  await pressButton(user, 'Yes, it is');
  await pressButton(user, 'Merge devices');

  expect(screen.getByRole('header', { name: 'School tablet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Profile, Leo' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Priority 3' })).toBeChecked();
  expect(controls.getState().devices.map(({ mac }) => mac)).not.toContain(PREVIOUS_MAC);
});

it('returns to the picker when the earlier device reconnects', async () => {
  const { controls, user } = await renderChangedAddress('Tab S9');
  await pressButton(user, 'Yes, it is');

  controls.joinDevice({ mac: PREVIOUS_MAC });
  await advanceToNextPoll();

  expect(getSheet('Same as an earlier device').queryByText('School tablet')).not.toBeOnTheScreen();
});

it.each([
  ['a pause', { paused: true }, /over Wi-Fi straight away/],
  ['a schedule', { profileId: FAMILY_PROFILE_IDS.leo }, /over Wi-Fi at 19:30/],
])('warns before the requesting phone inherits %s', async (_, fields, expectedWarning) => {
  const { user } = await renderDeviceDetail('My iPhone', (controls) =>
    controls.updateDevice(FAMILY_MACS.kindle, fields),
  );

  await pressButton(user, /^Same as an earlier device/);
  await pressButton(user, /^Kindle/);

  expect(getSheet('Merge with Kindle?').getByText(expectedWarning)).toBeOnTheScreen();
});
