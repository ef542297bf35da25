import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

import { FakePhone } from './FakePhone';
import { createPairedPhone } from './testRuntime';

/** Lets time pass on the phone and on the gateway, running every poll and timer on the way. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, by default as a new install. */
export async function renderApp(phone = new FakePhone()) {
  render(<App services={phone} />);
  await advanceTime(0);
  const user = userEvent.setup({ advanceTimers: advanceTime });
  return { phone, gateway: phone.gateway, backend: phone.backend, user };
}

/** Starts the app on Home. Pass `gateway` to arrange it first; the default is the family scenario. */
export async function renderHome({ gateway, localeSettings } = {}) {
  const phone = await createPairedPhone({ gateway });
  Object.assign(phone.localeSettings, localeSettings);
  return renderApp(phone);
}

/** Ends the process and starts it again, with the phone's storage intact. */
export async function restartApp(phone) {
  screen.unmount();
  return renderApp(phone);
}

/** Leaves the app for `durationMs`, during which no timer runs, as on Android. */
export async function suspendApp(phone, durationMs) {
  await act(async () => phone.setForeground(false));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => phone.setForeground(true));
  await advanceTime(0);
}

export async function pressButton(user, name) {
  await user.press(screen.getByRole('button', { name }));
}

export async function openTab(user, name) {
  await user.press(screen.getByRole('tab', { name }));
}

/** Replaces the text of the field with this label. */
export async function fillField(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
}
