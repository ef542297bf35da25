import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, renderHome, restartApp, suspendApp } from './renderApp';
import { createPairedPhone } from './testRuntime';

/** Opens More, then the entry that `entryName` matches, if given. */
export async function openMore(user, entryName) {
  await openTab(user, 'More');
  if (entryName) await pressButton(user, entryName);
}

/** Starts the app and calls `openMore`. `options` are those of `renderHome`. */
export async function renderMore(entryName, options) {
  const app = await renderHome(options);
  await openMore(app.user, entryName);
  return app;
}

/** As `renderMore`, after a restart with a cache and an unreachable gateway. */
export async function renderCachedMore(entryName, options) {
  const { phone, gateway } = await renderMore(entryName, options);
  await suspendApp(phone, 0);
  gateway.controls.setReachable(false);
  const app = await restartApp(phone);
  await openMore(app.user, entryName);
  return app;
}

/** As `renderMore`, with an unreachable gateway that has never been polled. */
export async function renderUnloadedMore(entryName) {
  const phone = await createPairedPhone();
  phone.gateway.controls.setReachable(false);
  const app = await renderApp(phone);
  await openMore(app.user, entryName);
  return app;
}

export function getGuestToggle() {
  return screen.getByRole('switch', { name: 'Guest Wi-Fi' });
}
