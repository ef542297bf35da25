import { screen } from '@testing-library/react-native';

import { renderWizardStep } from '../support/extenderWizard';
import { advanceTime } from '../support/renderApp';

it('check 9: an extender that never appears shows retry and troubleshooting after 180 s', async () => {
  const { gateway } = await renderWizardStep(4);
  gateway.controls.setNextExtender(null);

  await advanceTime(179_000);
  expect(screen.getByRole('progressbar', { name: 'Searching…' })).toBeOnTheScreen();
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByText('Check the light')).toBeOnTheScreen();
  expect(screen.getByText('Move it closer')).toBeOnTheScreen();
  expect(screen.getByText('Reset the extender')).toBeOnTheScreen();
});
