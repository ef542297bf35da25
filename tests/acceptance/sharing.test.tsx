import { screen } from '@testing-library/react-native';

import { advanceTime, fillField } from '../support/renderApp';
import { getGuestToggle, renderMore } from '../support/renderMore';

it('check 6: guest access enabled for 1 h shows as off 61 minutes later', async () => {
  const { gateway, user } = await renderMore(/^Guest access/);
  await user.press(screen.getByRole('radio', { name: '1 h' }));
  await user.press(getGuestToggle());
  expect(screen.getByText('1 h left · ends 13:00')).toBeOnTheScreen();

  gateway.controls.advanceClock(61 * 60_000);
  await advanceTime(5_000);

  expect(screen.getByText('Guest Wi-Fi is off')).toBeOnTheScreen();
  expect(getGuestToggle()).not.toBeChecked();
});

it('check 7: a 7-character Wi-Fi password shows an inline error and disables Save', async () => {
  const { user } = await renderMore(/^Wi-Fi settings/);

  await fillField(user, 'Password', 'abcdefg');

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
