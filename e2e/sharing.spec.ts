import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { RADIO_RESTART_DURATION_MS } from '../dev/gateway/resources/wifi';
import { test } from './support/fixtures';

function decodeQrCode(screenshot: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(screenshot);
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}

// On a dark background a QR code is readable only with its white margin.
test.use({ colorScheme: 'dark' });

test.beforeEach(async ({ app }) => {
  await app.openHome();
  await app.openTab('More');
});

test('the guest QR code on screen holds the saved credentials', async ({ app, page, gateway }) => {
  await app.pressButton(/^Guest access/);
  await app.pressButton('Edit network name');
  await page.getByRole('textbox', { name: 'Network name' }).fill('Café;Guest 🏠');
  await app.pressButton('Save');

  await app.pressButton('Turn on guest Wi-Fi');

  await expect(page.getByRole('img', { name: 'QR code to join' })).toBeVisible();
  const { password } = gateway.controls.getState().guest;
  await expect
    .poll(async () => decodeQrCode(await page.screenshot()))
    .toBe(`WIFI:T:WPA;S:Café\\;Guest 🏠;P:${password};;`);
});

test('the owner changes the Wi-Fi name and rejoins', async ({ app, page, gateway }) => {
  await app.pressButton(/^Wi-Fi settings/);
  await page.getByRole('textbox', { name: 'Network name' }).fill('Oak Cottage');
  await app.pressButton('Save');
  await app.pressButton('Save and restart Wi-Fi');
  await expect(app.getText('3. Join “Oak Cottage”')).toBeVisible();

  await expect(app.getText('Your Wi-Fi is updated')).toBeVisible({
    timeout: 3 * RADIO_RESTART_DURATION_MS,
  });
  await app.pressButton('Done');

  await expect(page.getByRole('button', { name: 'Wi-Fi settings Oak Cottage' })).toBeVisible();
  expect(gateway.controls.getState().wifi.ssid).toBe('Oak Cottage');
});
