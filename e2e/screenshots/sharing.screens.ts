import { expect } from '@playwright/test';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { test } from './fixtures';

const LONGEST_CREDENTIALS = { ssid: 'W'.repeat(32), password: 'Wm3'.repeat(21) };

test('more @main', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.updateGuest({ enabled: true, expiresAt: '2027-01-12T23:24:00+01:00' });
  await app.openHome();
  await app.openTab('More');
  await expect(app.getText(/in the last 7 days$/)).toBeVisible();
  await saveScreenshot('more');

  const sheetButtons = {
    gateway: /^TG-700 gateway/,
    unpair: /^Unpair gateway/,
    'sign-out': 'Sign out',
    'delete-account': 'Delete account',
  };
  for (const [sheetName, buttonName] of Object.entries(sheetButtons)) {
    await app.pressButton(buttonName);
    await saveScreenshot(`more-${sheetName}`);
    await page.keyboard.press('Escape');
  }

  await app.pressButton(/^Send diagnostics/);
  await saveScreenshot('more-diagnostics');
  await app.pressButton('Send report');
  await expect(app.getText('Report sent')).toBeVisible();
  await saveScreenshot('more-diagnostics-sent');
  await app.pressButton('Done');
  await app.getText(/^Trellis \d/).scrollIntoViewIfNeeded();
  await saveScreenshot('more-bottom');
});

test('guest access @main', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('More');
  await app.pressButton(/^Guest access/);
  await saveScreenshot('guest-off');

  gateway.controls.joinDevice({ mac: FAMILY_MACS.guestPhone });
  await app.pressButton('Turn on guest Wi-Fi');
  await expect(app.getText('1 guest connected')).toBeVisible();
  await saveScreenshot('guest');

  await page.getByRole('switch', { name: 'Guest Wi-Fi' }).click();
  await saveScreenshot('guest-turn-off');
  await app.pressButton('Cancel');

  await app.pressButton('Edit password');
  await saveScreenshot('guest-password');
  await app.pressButton('Save');

  gateway.controls.updateGuest(LONGEST_CREDENTIALS);
  await expect(app.getText(LONGEST_CREDENTIALS.ssid)).toBeVisible();
  await page.getByRole('radio', { name: 'No limit' }).click();
  await saveScreenshot('guest-longest-credentials');

  await app.pressButton('Edit network name');
  await saveScreenshot('guest-name');
  await page.getByRole('textbox', { name: 'Network name' }).fill('Maple House');
  await saveScreenshot('guest-name-error');
});

test('Wi-Fi settings @main', async ({ app, page, gateway, saveScreenshot }) => {
  const passwordField = page.getByLabel('Password', { exact: true });
  await app.openHome();
  await app.openTab('More');
  await app.pressButton(/^Wi-Fi settings/);
  await saveScreenshot('wifi');

  await app.pressButton('Show password');
  await page.getByLabel('Network name').fill('Oak Cottage');
  await passwordField.fill('it’s-a-secret');
  await saveScreenshot('wifi-invalid');

  await passwordField.fill('copper-teapot-7');
  await app.pressButton('Save');
  await saveScreenshot('wifi-confirmation');
  await app.pressButton('Save and restart Wi-Fi');
  await expect(app.getText('Now rejoin your Wi-Fi')).toBeVisible();
  gateway.controls.setReachable(false);
  await saveScreenshot('wifi-rejoin');

  await app.pressButton('Back');
  await saveScreenshot('wifi-rejoin-leave');
  await app.pressButton('Stay here');

  await page.evaluate((skippedMs) => {
    const getRealTimeMs = Date.now;
    Date.now = () => getRealTimeMs() + skippedMs;
  }, 90_000);
  gateway.controls.advanceClock(90_000);
  await expect(app.getText('Not reconnected yet')).toBeVisible();
  await saveScreenshot('wifi-rejoin-timeout');

  gateway.controls.setReachable(true);
  await expect(app.getText('Your Wi-Fi is updated')).toBeVisible();
  await saveScreenshot('wifi-rejoined');
});

test('failures and offline', async ({ app, page, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  await app.openHome();
  controls.setReadDelay(3_500);
  await app.openTab('More');
  await app.pressButton(/^Guest access/);
  await saveScreenshot('guest-loading');
  await app.pressButton('Turn on guest Wi-Fi');
  await app.pressButton('Back');

  controls.rejectReads('getWifi', { status: 500, message: 'Internal error' });
  await app.pressButton(/^Wi-Fi settings/);
  await saveScreenshot('wifi-loading');
  controls.setReadDelay(0);
  await expect(app.getText("Couldn't load your Wi-Fi settings")).toBeVisible();
  await saveScreenshot('wifi-error');

  controls.rejectReads('getWifi', null);
  controls.failNextWrite({ kind: 'timeout' });
  await app.pressButton('Try again');
  await page.getByLabel('Network name').fill('Oak Cottage');
  await app.pressButton('Save');
  await app.pressButton('Save and restart Wi-Fi');
  await saveScreenshot('wifi-saving');
  await expect(app.getText("Your change wasn't saved")).toBeVisible();
  await saveScreenshot('wifi-not-saved');

  controls.setReachable(false);
  await app.launchApp();
  await expect(app.getText('Not connected')).toBeVisible();
  await app.openTab('More');
  await saveScreenshot('more-offline');
  await app.pressButton(/^Guest access/);
  await saveScreenshot('guest-offline');
  await app.pressButton('Back');
  await app.pressButton(/^Wi-Fi settings/);
  await saveScreenshot('wifi-offline');
});
