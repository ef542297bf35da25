import { expect, type Page } from '@playwright/test';

import {
  FAMILY_MACS,
  FAMILY_NODE_IDS,
  FAMILY_PROFILE_IDS,
} from '../../dev/gateway/scenarios/familyIds';
import { test } from './fixtures';

const READ_FAILURE = { status: 500, message: 'Internal error' };

async function scrollToSection(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

async function closeSheet(page: Page) {
  await page.mouse.click(160, 10);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('device and its sheets @main', async ({ app, page, saveScreenshot }) => {
  await app.openHome();
  await app.pressButton(/^Laptop,/);
  await app.fillTrafficHistory();
  await saveScreenshot('device');

  await app.pressButton('Rename');
  await saveScreenshot('device-rename');
  await page.keyboard.insertText('The laptop that lives in the kitchen');
  await saveScreenshot('device-rename-error');
  await page.keyboard.press('Escape');
  await app.pressButton('Discard changes');

  for (const [buttonName, sheetName] of [
    ['Pause', 'pause'],
    ['Profile', 'profile'],
    [/^Data usage/, 'usage'],
    ['See all', 'activity'],
  ] as const) {
    await app.pressButton(buttonName);
    await saveScreenshot(`device-${sheetName}`);
    await closeSheet(page);
  }

  await scrollToSection(page, 'Connection');
  await saveScreenshot('device-connection');
  await scrollToSection(page, 'Details');
  await saveScreenshot('device-details');
});

test('long names and a long chain @main', async ({ app, page, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  controls.updateNode(FAMILY_NODE_IDS.garage, {
    name: 'Workshop at the end of a garden',
    parentId: FAMILY_NODE_IDS.upstairs,
  });
  controls.updateProfile(FAMILY_PROFILE_IDS.maya, { name: 'Maya and her friends from school' });
  controls.updateDevice(FAMILY_MACS.pixel, { customName: 'A projector in our little cinema' });
  await app.openHome();
  await app.pressButton(/^A projector/);
  controls.roamDevice(FAMILY_MACS.pixel, FAMILY_NODE_IDS.garage);
  await expect(app.getText('Check extender')).toBeVisible();
  await saveScreenshot('device-long-names');
  await scrollToSection(page, 'Connection');
  await saveScreenshot('device-long-chain');
});

test('device states', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.pressButton(/^Doorbell,/);
  await saveScreenshot('device-weak-link');

  gateway.controls.disconnectDevice(FAMILY_MACS.doorbell);
  await expect(app.getText('Offline')).toBeVisible();
  await saveScreenshot('device-disconnected');
  await app.pressButton('Remove device');
  await saveScreenshot('device-remove');

  gateway.controls.removeDevice(FAMILY_MACS.doorbell);
  await expect(app.getText('Go back')).toBeVisible();
  await saveScreenshot('device-missing');

  await app.pressButton('Go back');
  await app.pressButton(/^iPad,/);
  await saveScreenshot('device-blocked');
});

test('own phone and failed reads', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.rejectReads('getUsage', READ_FAILURE);
  gateway.controls.rejectReads('getDeviceEvents', READ_FAILURE);
  await app.openHome();
  await app.pressButton(/^My iPhone,/);
  await app.pressButton('Pause');
  await app.pressButton('Until I resume');
  await saveScreenshot('device-pause-own-phone');
  await closeSheet(page);

  await app.pressButton('Profile');
  await page.getByRole('radio', { name: /^Maya/ }).click();
  await saveScreenshot('device-profile-own-phone');
  await closeSheet(page);

  await scrollToSection(page, 'Connection');
  await saveScreenshot('device-read-errors');

  await app.pressButton('Back');
  gateway.controls.setReachable(false);
  await app.pressButton(/^Living room TV,/);
  await expect(app.getText('Was online')).toBeVisible();
  await saveScreenshot('device-gateway-offline');
});

test('private address and merge', async ({ app, page, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  controls.updateDevice(FAMILY_MACS.ipad, { priorityRank: 3, paused: true });
  controls.disconnectDevice(FAMILY_MACS.ipad);
  controls.joinDevice({
    mac: '06:00:5e:00:53:02',
    vendor: 'Apple',
    model: 'iPad Air',
    category: 'tablet',
  });
  await app.openHome();
  await app.pressButton(/^Apple iPad Air,/);
  await saveScreenshot('device-merge-offer');
  await scrollToSection(page, 'Details');
  await saveScreenshot('device-private-address');

  await app.pressButton(/^Same as an earlier device/);
  await saveScreenshot('device-merge-picker');
  await app.pressButton(/^iPad/);
  await saveScreenshot('device-merge-confirmation');
});
