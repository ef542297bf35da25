import { act, screen } from '@testing-library/react-native';

import {
  renderWizardStep,
  waitForExtender,
  WIZARD_POLL_INTERVAL_MS,
} from '../../support/extenderWizard';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
  suspendApp,
} from '../../support/renderApp';

const FAMILY_NODE_NAMES = ['Living room', 'Upstairs', 'Garage'];
const TIMEOUT_TITLE = "We couldn't find your extender";

const getHeader = (name) => screen.getByRole('header', { name });
const listNodeNames = (gateway) => gateway.controls.getState().nodes.map((node) => node.name);
const listWrites = (gateway) =>
  gateway.controls.getRequestLog().filter((methodName) => methodName.endsWith('ExtenderSetup'));

describe('unsupported models', () => {
  it('writes nothing for a model that is not listed', async () => {
    const { gateway, user } = await renderWizardStep(1);

    await pressButton(user, "My model isn't listed");

    expect(getHeader("This extender isn't supported")).toBeOnTheScreen();
    expect(listWrites(gateway)).toEqual([]);
  });

  it('removes an unsupported unit that joins', async () => {
    const { gateway } = await renderWizardStep(4);
    gateway.controls.setNextExtender({ model: 'RP-100' });

    await waitForExtender(gateway);

    expect(screen.getByText(/doesn't work with the RP-100/)).toBeOnTheScreen();
    expect(listNodeNames(gateway)).toEqual(FAMILY_NODE_NAMES);
  });
});

describe('search', () => {
  it("stays on step 3 and shows the gateway's message when it refuses the setup", async () => {
    const { gateway, user } = await renderWizardStep(3);
    gateway.controls.rejectNextWrite({ status: 409, message: 'Your network is full.' });

    await pressButton(user, 'The light is green');

    expect(screen.getByRole('alert')).toHaveTextContent('Your network is full.');
    expect(getHeader('Step 3 of 6')).toBeOnTheScreen();
  });

  it('counts time in the background', async () => {
    const { gateway, phone } = await renderWizardStep(4);
    gateway.controls.setNextExtender(null);

    await suspendApp(phone, 100_000);

    expect(screen.getByText('Up to 1:20 left')).toBeOnTheScreen();
  });

  it('polls before showing a timeout that passed in the background', async () => {
    const { gateway, phone } = await renderWizardStep(4);
    await act(async () => phone.setForeground(false));
    await advanceTime(200_000);
    gateway.controls.setReadDelay(1_000);

    await act(async () => phone.setForeground(true));
    expect(screen.queryByText(TIMEOUT_TITLE)).not.toBeOnTheScreen();
    await advanceTime(1_000);

    expect(getHeader('We found your extender')).toBeOnTheScreen();
  });

  it('searches for another 180 s on retry', async () => {
    const { gateway, phone, user } = await renderWizardStep(4);
    gateway.controls.setNextExtender(null);
    await suspendApp(phone, 180_000);

    await pressButton(user, 'Try again');

    expect(screen.getByText('Up to 3:00 left')).toBeOnTheScreen();
  });
});

describe('placement', () => {
  it.each([
    [-65, 'This is a good spot'],
    [-66, 'This spot is OK'],
    [-76, 'This is too far away'],
  ])('rates %d dBm as "%s"', async (signalDbm, expectedTitle) => {
    const { gateway } = await renderWizardStep(5);

    gateway.controls.setExtenderSignal(signalDbm);
    await advanceTime(WIZARD_POLL_INTERVAL_MS);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([0, 75, null])('treats signalDbm %p as unknown, not as good', async (signalDbm) => {
    const { gateway } = await renderWizardStep(5);
    const extender = gateway.controls.getState().nodes.at(-1);

    gateway.controls.updateNode(extender.id, { signalDbm });
    await advanceTime(WIZARD_POLL_INTERVAL_MS);

    expect(screen.getByText('No signal reading yet')).toBeOnTheScreen();
    expect(screen.queryByText(/This is a good spot|dBm/)).not.toBeOnTheScreen();
  });

  it('waits while the extender is unplugged', async () => {
    const { gateway } = await renderWizardStep(5);

    gateway.controls.setExtenderSignal(null);
    await advanceTime(WIZARD_POLL_INTERVAL_MS);

    expect(screen.getByText('Waiting for it to reconnect')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep it here' })).toBeDisabled();
  });

  it('hides the last measurement while the gateway is unreachable', async () => {
    const { gateway } = await renderWizardStep(5);

    gateway.controls.setReachable(false);
    await advanceTime(WIZARD_POLL_INTERVAL_MS);

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.queryByText(/This is a good spot|^Live$/)).not.toBeOnTheScreen();
  });

  it('offers another search after the gateway has ended the setup', async () => {
    const { phone, user } = await renderWizardStep(5);
    await suspendApp(phone, 31 * 60_000);

    await pressButton(user, 'Try again');

    expect(getHeader('Looking for your extender')).toBeOnTheScreen();
  });
});

describe('room', () => {
  it('saves the trimmed name and returns to the map', async () => {
    const { gateway, user } = await renderWizardStep(6);

    await fillField(user, 'Room name', '  Studio ');
    await pressButton(user, 'Finish');

    expect(screen.getByRole('button', { name: /^Studio, Good/ })).toBeOnTheScreen();
    expect(listWrites(gateway)).toEqual(['startExtenderSetup', 'finishExtenderSetup']);
  });

  it('rejects a name of 33 characters', async () => {
    const { user } = await renderWizardStep(6);

    await fillField(user, 'Room name', 'a'.repeat(33));

    expect(screen.getByText('Use 32 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  });

  it('keeps the name when the gateway refuses it', async () => {
    const { gateway, user } = await renderWizardStep(6);
    await user.press(screen.getByRole('radio', { name: 'Kitchen' }));
    gateway.controls.setExtenderSignal(null);

    await pressButton(user, 'Finish');

    expect(screen.getByRole('alert')).toHaveTextContent('The extender is not connected yet.');
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Kitchen');
  });

  it('finishes when only the response is lost', async () => {
    const { gateway, user } = await renderWizardStep(6);
    await fillField(user, 'Room name', 'Studio');
    gateway.controls.failNextWrite({ kind: 'timeout', isApplied: true });

    await pressButton(user, 'Finish');

    expect(screen.getByRole('alert')).toHaveTextContent('Studio is now part of your network');
  });
});

describe('leaving', () => {
  it('goes back one step at a time, then asks before discarding the extender', async () => {
    const { user } = await renderWizardStep(6);

    for (const stepNumber of [5, 4, 3, 2, 1]) {
      await pressButton(user, 'Back');
      expect(getHeader(`Step ${stepNumber} of 6`)).toBeOnTheScreen();
    }
    await pressButton(user, 'Back');

    expect(getHeader('Stop adding this extender?')).toBeOnTheScreen();
  });

  it.each([1, 2, 3, 4])('cancels at step %d, and no extender joins later', async (stepNumber) => {
    const { gateway, user } = await renderWizardStep(stepNumber);

    await pressButton(user, 'Cancel setup');
    await waitForExtender(gateway);

    expect(screen.getByRole('button', { name: 'Add extender' })).toBeOnTheScreen();
    expect(listNodeNames(gateway)).toEqual(FAMILY_NODE_NAMES);
  });

  it.each([5, 6])('removes the installing node on cancel at step %d', async (stepNumber) => {
    const { gateway, user } = await renderWizardStep(stepNumber);

    await pressButton(user, 'Cancel setup');
    await pressButton(user, 'Stop setup');

    expect(screen.getByRole('button', { name: 'Add extender' })).toBeOnTheScreen();
    expect(listNodeNames(gateway)).toEqual(FAMILY_NODE_NAMES);
  });

  it('removes an extender of an interrupted setup that joins at step 1', async () => {
    const { gateway, user } = await renderWizardStep(1);
    await gateway.startExtenderSetup({ id: 'interrupted-setup', model: 'TX-700' });
    await waitForExtender(gateway);

    await pressButton(user, 'Cancel setup');
    await pressButton(user, 'Stop setup');

    expect(listNodeNames(gateway)).toEqual(FAMILY_NODE_NAMES);
  });

  it('resumes a setup that could not be cancelled before the process ended', async () => {
    const { gateway, phone } = await renderWizardStep(5);
    gateway.controls.failNextWrite({ kind: 'unreachable' });
    const { user } = await restartApp(phone);

    await pressButton(user, /, Setting up,/);
    await pressButton(user, 'Finish setup');

    expect(getHeader('We found your extender')).toBeOnTheScreen();
  });
});
