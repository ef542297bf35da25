import { expect } from '@playwright/test';

import { FAMILY_NODE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { startExtenderSearch } from '../support/extenderWizard';
import { test } from './fixtures';

const WAIT_TIMEOUT_MS = 180_000;
const SETUP_EXPIRY_MS = 30 * 60_000;

test('node detail @main', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.pressButton(/^Upstairs, /);
  await saveScreenshot('node-extender');

  await app.pressButton('Restart');
  await saveScreenshot('node-restart-sheet');
  await app.pressButton('Restart extender');
  await expect(app.getText('No devices here right now')).toBeVisible();
  await saveScreenshot('node-restarting');

  gateway.controls.advanceClock(30_000);
  gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, {
    name: 'Workshop at the end of the drive',
    signalDbm: -82,
    uplinkMbps: 48,
  });
  await expect(app.getText('Move it closer to Living room')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshot('node-poor');

  await page.getByRole('button', { name: 'Remove extender' }).scrollIntoViewIfNeeded();
  await saveScreenshot('node-bottom');
  await app.pressButton('Remove extender');
  await saveScreenshot('node-remove-sheet');
});

test('node problems', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.removeNode(FAMILY_NODE_IDS.upstairs);
  const loft = gateway.controls.addNode({ name: 'Loft', state: 'offline' });
  await app.openHome();
  await app.pressButton(/^Loft, /);
  await saveScreenshot('node-offline');
  gateway.controls.updateNode(loft.id, { state: 'installing', signalDbm: -52 });
  await expect(app.getText('Finish setup')).toBeVisible();
  await saveScreenshot('node-installing');
  gateway.controls.removeNode(loft.id);
  await expect(app.getText('Go back')).toBeVisible();
  await saveScreenshot('node-missing');

  await app.pressButton('Go back');
  await app.pressButton(/^Living room, /);
  await saveScreenshot('node-gateway');
  await app.pressButton('See all');
  await saveScreenshot('node-clients-sheet');
  await page.keyboard.press('Escape');
  await app.pressButton('Rename');
  await saveScreenshot('node-rename-sheet');
  await app.pressButton('Save');

  await app.pressButton('Restart');
  await app.pressButton('Restart gateway');
  await app.getText('Living room').last().scrollIntoViewIfNeeded();
  await saveScreenshot('node-gateway-restarting');
  gateway.controls.setReachable(false);
  await app.pressButton('Back');
  await saveScreenshot('map-restarting');
  await app.openTab('Security');
  await saveScreenshot('security-restarting');

  await app.openTab('Map');
  await app.pressButton(/^Living room, /);
  await page.clock.setFixedTime(Date.now() + WAIT_TIMEOUT_MS);
  await expect(app.getText("Your gateway hasn't come back yet")).toBeVisible();
  await saveScreenshot('node-restart-timeout');
});

test('add extender @main', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.setNextExtender(null);
  await app.openHome();
  await app.pressButton('Add extender');
  await page.getByRole('radio', { name: 'TX-700' }).click();
  await saveScreenshot('extender-1-model');
  await app.pressButton('Continue');
  await saveScreenshot('extender-2-plug-in');
  await app.pressButton("It's plugged in");
  await saveScreenshot('extender-3-power-light');
  await app.pressButton('The light is green');
  await expect(app.getText('Searching…')).toBeVisible();
  await saveScreenshot('extender-4-search');

  gateway.controls.setNextExtender({ delayMs: 0 });
  await expect(app.getText('We found your extender')).toBeVisible();
  await saveScreenshot('extender-4-found');
  await app.pressButton('Continue');

  const placements = [
    { name: 'carried', signalDbm: null, title: 'Waiting for it to reconnect' },
    { name: 'poor', signalDbm: -81, title: 'This is too far away' },
    { name: 'good', signalDbm: -58, title: 'This is a good spot' },
  ];
  for (const { name, signalDbm, title } of placements) {
    gateway.controls.setExtenderSignal(signalDbm);
    await expect(app.getText(title)).toBeVisible();
    await saveScreenshot(`extender-5-${name}`);
  }

  await app.pressButton('Keep it here');
  await page.getByRole('radio', { name: 'Landing' }).click();
  await saveScreenshot('extender-6-room');
  await app.pressButton('Cancel setup');
  await saveScreenshot('extender-cancel-sheet');
});

test('extender problems @main', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.setNextExtender({ delayMs: 0 });
  await app.openHome();
  await startExtenderSearch(app, page);
  await app.pressButton('Continue');
  gateway.controls.setReachable(false);
  await expect(app.getText(/^Last updated/)).toBeVisible();
  await saveScreenshot('extender-offline');

  gateway.controls.setReachable(true);
  gateway.controls.setNextExtender(null);
  gateway.controls.advanceClock(SETUP_EXPIRY_MS);
  await expect(app.getText('This setup has ended')).toBeVisible();
  await saveScreenshot('extender-ended');

  await app.pressButton('Try again');
  await expect(app.getText('Searching…')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + WAIT_TIMEOUT_MS);
  await expect(app.getText("We couldn't find your extender")).toBeVisible();
  await saveScreenshot('extender-timeout');

  gateway.controls.setNextExtender({ model: 'RP-100', delayMs: 0 });
  await expect(app.getText("This extender isn't supported")).toBeVisible();
  await saveScreenshot('extender-unsupported');
});
