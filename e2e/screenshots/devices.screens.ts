import { expect } from '@playwright/test';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { startDrag } from '../support/drag';
import { test } from './fixtures';

const LONG_NAME = 'Chromebook for homework upstairs';

test('device list and priority @main', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('Devices');
  await saveScreenshot('devices');

  await app.pressButton('Sort and group');
  await saveScreenshot('devices-sort');
  await page.getByRole('radio', { name: 'Profile' }).click();
  await app.pressButton('Done');
  gateway.controls.updateDevice(FAMILY_MACS.chromebook, { customName: LONG_NAME, paused: true });
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await saveScreenshot('devices-by-profile');

  await app.pressButton('Priority devices');
  await saveScreenshot('priority');
  await app.pressButton('Add device');
  await saveScreenshot('priority-picker');
  await app.pressButton(/^Chromebook/);
  await startDrag(page, `Reorder ${LONG_NAME}`, -60);
  await saveScreenshot('priority-drag');
});

test('device list and priority states', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('Devices');
  await page.getByRole('radio', { name: 'Offline' }).click();
  await app.pressButton(/^Not seen/);
  await saveScreenshot('devices-inactive');

  await page.getByRole('textbox').fill('toaster');
  await saveScreenshot('devices-no-results');
  await app.pressButton('Show all devices');

  await app.pressButton('Prioritise Doorbell');
  await app.pressButton('Prioritise Heating');
  await saveScreenshot('devices-priority-limit');

  gateway.controls.loadScenario('large');
  await app.pressButton('Sort and group');
  await page.getByRole('radio', { name: 'Room' }).click();
  await expect(page.getByText('All 250')).toBeVisible();
  await page.getByRole('radio', { name: 'Traffic' }).click();
  await app.pressButton('Done');
  await saveScreenshot('devices-large');

  gateway.controls.setReachable(false);
  await expect(app.getText('Not connected')).toBeVisible();
  await saveScreenshot('devices-offline');
  await app.pressButton('Priority devices');
  await saveScreenshot('priority-offline');
});

test('device list without content', async ({ app, gateway, saveScreenshot }) => {
  gateway.controls.loadScenario('empty');
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('We found your gateway')).toBeVisible();
  gateway.controls.setReadDelay(10_000);
  await app.enterAdminCode();
  await app.openTab('Devices');
  await saveScreenshot('devices-loading');

  await expect(app.getText("Can't reach your gateway")).toBeVisible();
  await saveScreenshot('devices-error');

  gateway.controls.setReadDelay(0);
  await expect(app.getText('No devices yet')).toBeVisible();
  await saveScreenshot('devices-empty');
  await app.pressButton('Priority devices');
  await saveScreenshot('priority-empty');
  await app.pressButton('Add device');
  await saveScreenshot('priority-picker-empty');
});
