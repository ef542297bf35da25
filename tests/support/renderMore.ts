import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, renderHome, restartApp, suspendApp } from './renderApp';
import { createPairedPhone } from './testRuntime';

/** Starts the app and opens More, then the entry that `entryName` matches, if given. */
export async function renderMore(entryName, options) {
  return openMore(await renderHome(options), entryName);
}

/** As `renderMore`, after a restart with a cache and an unreachable gateway. */
export async function renderCachedMore(entryName, options) {
  const { phone, gateway } = await renderMore(entryName, options);
  await suspendApp(phone, 0);
  gateway.controls.setReachable(false);
  return openMore(await restartApp(phone), entryName);
}

/** As `renderMore`, with an unreachable gateway that has never been polled. */
export async function renderUnloadedMore(entryName) {
  const phone = await createPairedPhone();
  phone.gateway.controls.setReachable(false);
  return openMore(await renderApp(phone), entryName);
}

export function getGuestToggle() {
  return screen.getByRole('switch', { name: 'Guest Wi-Fi' });
}

async function openMore(app, entryName) {
  await openTab(app.user, 'More');
  if (entryName) await pressButton(app.user, entryName);
  return app;
}
