import { screen } from '@testing-library/react-native';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { renderDeviceDetail, submitDeviceName } from '../support/deviceDetail';
import { openTab, pressButton, renderHome, restartApp } from '../support/renderApp';

async function expectOnMapAndInList(user, name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  await openTab(user, 'Devices');
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

it('check 3: a new name shows on the map and in the list, also after a restart', async () => {
  const { phone, user } = await renderDeviceDetail(FAMILY_MACS.unidentified);

  await submitDeviceName(user, 'Hall TV');
  await pressButton(user, 'Back');

  await expectOnMapAndInList(user, /^Hall TV,/);
  const restartedApp = await restartApp(phone);
  await expectOnMapAndInList(restartedApp.user, /^Hall TV,/);
});

it('check 10: an unreachable gateway leaves the cached map and disables rename and pause', async () => {
  const { phone, gateway } = await renderHome();
  gateway.controls.setReachable(false);

  const { user } = await restartApp(phone);
  expect(screen.getByText('Last updated 12:00')).toBeOnTheScreen();
  await pressButton(user, /^Laptop,/);

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
});
