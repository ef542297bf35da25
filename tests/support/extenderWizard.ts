import { screen } from '@testing-library/react-native';

import { EXTENDER_JOIN_DELAY_MS } from '../../dev/gateway/resources/extenderSetup';
import { advanceTime, pressButton, renderHome } from './renderApp';

export const WIZARD_POLL_INTERVAL_MS = 2_000;

const STEP_ACTIONS = [
  async ({ user }) => {
    await user.press(screen.getByRole('radio', { name: /^TX-700/ }));
    await pressButton(user, 'Continue');
  },
  ({ user }) => pressButton(user, "It's plugged in"),
  ({ user }) => pressButton(user, 'The light is green'),
  async ({ user, gateway }) => {
    await waitForExtender(gateway);
    await pressButton(user, 'Continue');
  },
  ({ user }) => pressButton(user, 'Keep it here'),
];

export async function waitForExtender(gateway) {
  gateway.controls.advanceClock(EXTENDER_JOIN_DELAY_MS);
  await advanceTime(WIZARD_POLL_INTERVAL_MS);
}

/** Starts the app and completes the steps of Add Extender before `stepNumber`. */
export async function renderWizardStep(stepNumber) {
  const app = await renderHome();
  await pressButton(app.user, 'Add extender');
  for (const completeStep of STEP_ACTIONS.slice(0, stepNumber - 1)) await completeStep(app);
  return app;
}
