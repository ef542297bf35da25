import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  suspendApp,
} from '../support/renderApp';
import { FakePhone } from '../support/FakePhone';

const AUTHENTICATED_BACKEND_METHODS = [
  'getAccount',
  'listGateways',
  'putGateway',
  'deleteGateway',
  'sendDiagnostics',
  'deleteSession',
];

async function pressButtons(user, ...names) {
  for (const name of names) await pressButton(user, name);
}

/** Returns a function that gives everything written to AsyncStorage, the console and the backend. */
function recordOutput({ storage, backend }) {
  const spies = [
    jest.spyOn(storage, 'setItem'),
    jest.spyOn(backend, 'createSession'),
    ...['debug', 'info', 'log', 'warn', 'error'].map((level) => jest.spyOn(console, level)),
  ];
  const authenticatedSpies = AUTHENTICATED_BACKEND_METHODS.map((name) => jest.spyOn(backend, name));
  return () =>
    JSON.stringify([
      spies.map((spy) => spy.mock.calls),
      // The first argument is the session token, which becomes the Authorization header.
      authenticatedSpies.map((spy) =>
        spy.mock.calls.map(([, ...otherArguments]) => otherArguments),
      ),
    ]);
}

async function exerciseNodes({ user }) {
  await pressButtons(user, 'Add extender');
  await user.press(screen.getByRole('radio', { name: /TX-700/ }));
  await pressButtons(user, 'Continue', "It's plugged in", 'The light is green');
  await advanceTime(1_000);
  await advanceTime(10_000);
  await pressButtons(user, 'Continue', /^Keep it/);
  await fillField(user, 'Room name', 'Loft');
  await pressButtons(user, 'Finish', /^Upstairs/, 'Restart', 'Restart extender', 'Back');
}

async function exerciseDevices({ user, gateway }) {
  await openTab(user, 'Devices');
  await pressButtons(user, 'Prioritise Doorbell', /^Doorbell,/, 'Rename');
  await fillField(user, 'Device name', 'Front door');
  // A gateway's error message may quote a secret.
  gateway.controls.rejectNextWrite({ status: 500, message: `Bad code ${gateway.adminCode}` });
  await pressButtons(user, 'Save', 'Save', 'Pause', /^1 hour/, 'Back');
}

async function exerciseProfiles({ user }) {
  await openTab(user, 'Profiles');
  await pressButtons(
    user,
    'Pause Sam',
    /^1 hour/,
    'Bonus time for Leo',
    /^30 minutes/,
    'New profile',
  );
  await fillField(user, 'Name', 'Visitors');
  await pressButtons(user, 'Save');
}

async function exerciseSettings({ user, phone }) {
  await openTab(user, 'Security');
  await openTab(user, 'More');
  await pressButtons(user, /^Usage/, 'Back', /^Speed test/, 'Test again', 'Back');
  await pressButtons(
    user,
    /^Guest access/,
    'Turn on guest Wi-Fi',
    'Share',
    'Back',
    /^Wi-Fi settings/,
  );
  await fillField(user, 'Password', 'copper-teapot-7');
  await pressButtons(user, 'Save', 'Save and restart Wi-Fi');
  await suspendApp(phone, 60_000);
  await pressButtons(user, 'Done', /^Send diagnostics/, 'Send report', 'Done');
}

function listPasswords(gateway) {
  const { wifi, guest } = gateway.controls.getState();
  return [wifi.password, guest.password];
}

it('writes no secret to AsyncStorage, the console or the backend while every feature is used', async () => {
  jest.setSystemTime(new Date('2027-01-12T20:00:00+01:00'));
  const phone = new FakePhone();
  const getOutput = recordOutput(phone);
  const app = await renderApp(phone);
  const { user, gateway } = app;
  const secrets = [gateway.adminCode, ...listPasswords(gateway)];

  await pressButtons(user, 'Sign in');
  await fillField(user, 'Admin code', gateway.adminCode);
  await pressButtons(user, 'Pair gateway');
  await exerciseNodes(app);
  await exerciseDevices(app);
  await exerciseProfiles(app);
  await exerciseSettings(app);
  secrets.push(...listPasswords(gateway), ...phone.secureStorage.items.values());
  await pressButtons(user, /^Unpair gateway/, 'Unpair', 'Sign out');

  expect(new Set(secrets).size).toBe(7);
  expect(secrets.filter((secret) => getOutput().includes(secret))).toEqual([]);
});
