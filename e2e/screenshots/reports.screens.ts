import { expect, type Page } from '@playwright/test';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import type { PreviewApp } from '../support/PreviewApp';
import { test } from './fixtures';

const SERVER_ERROR = { status: 500, message: 'Internal error' };
const LONG_NAME = 'Games console in the family room';

async function openTool(app: PreviewApp, name: RegExp) {
  await app.openTab('More');
  await app.pressButton(name);
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

test('speed test @main', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await openTool(app, /^Speed test/);
  await app.pressButton('Test again');
  await expect(app.getText('Measuring download…')).toBeVisible();
  await saveScreenshot('speed-test-running');

  gateway.controls.advanceClock(12_000);
  await expect(app.getText('Test again')).toBeVisible();
  await saveScreenshot('speed-test');
  await scrollDown(page, 560);
  await saveScreenshot('speed-test-history');
});

test('speed test outcomes', async ({ app, gateway: { controls }, saveScreenshot }) => {
  const lineSpeeds = {
    slow: { downMbps: 18.4, upMbps: 1.1, latencyMs: 42 },
    gigabit: { downMbps: 2_140, upMbps: 1_880, latencyMs: 2 },
  };
  await app.openHome();
  await openTool(app, /^Speed test/);
  for (const [name, lineSpeed] of Object.entries(lineSpeeds)) {
    controls.setLineSpeed(lineSpeed);
    await app.pressButton('Test again');
    await expect(app.getText('Measuring download…')).toBeVisible();
    controls.advanceClock(12_000);
    await expect(app.getText('Test again')).toBeVisible();
    await saveScreenshot(`speed-test-${name}`);
  }

  controls.setInternetOnline(false);
  await app.pressButton('Test again');
  await expect(app.getText('Your gateway has no internet')).toBeVisible();
  await saveScreenshot('speed-test-failed');
});

test('usage @main', async ({ app, page, gateway, saveScreenshot }) => {
  gateway.controls.updateDevice(FAMILY_MACS.console, { customName: LONG_NAME });
  gateway.controls.removeDevice(FAMILY_MACS.ipad);
  await app.openHome();
  await openTool(app, /^Usage/);
  await expect(app.getText('Top devices')).toBeVisible();
  await saveScreenshot('usage');

  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(app.getText('Today')).toBeVisible();
  await saveScreenshot('usage-day');

  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(app.getText('Last 30 days')).toBeVisible();
  await page.getByRole('slider').click();
  await saveScreenshot('usage-month');
  await scrollDown(page, 2_000);
  await saveScreenshot('usage-devices');
});

test('security @main', async ({ app, page, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('Security');
  await expect(app.getText('Last 7 days')).toBeVisible();
  await saveScreenshot('security');

  await page.getByRole('switch', { name: 'Protection' }).click();
  await saveScreenshot('security-turn-off');
  await app.pressButton('Turn off protection');
  await saveScreenshot('security-off');

  await scrollDown(page, 520);
  await saveScreenshot('security-events');
  await page.getByRole('button', { name: 'Site blocked' }).first().click();
  await saveScreenshot('security-event');
});

test('10,000 security events', async ({ app, page, gateway: { controls }, saveScreenshot }) => {
  controls.loadScenario('large');
  controls.addSecurityEvents(10_000);
  await app.openHome();
  await app.openTab('Security');
  await expect(app.getText('Last 7 days')).toBeVisible();
  await saveScreenshot('security-large');

  await app.pressButton('Find a device');
  await saveScreenshot('security-picker');
  await page.getByRole('button', { name: 'threats blocked' }).first().click();
  await saveScreenshot('security-filtered');
});

test('empty reports', async ({ app, gateway: { controls }, saveScreenshot }) => {
  controls.loadScenario('empty');
  await app.openHome();
  await openTool(app, /^Speed test/);
  await saveScreenshot('speed-test-empty');
  await app.pressButton('Back');
  await openTool(app, /^Usage/);
  await saveScreenshot('usage-empty');
  await app.pressButton('Back');
  await app.openTab('Security');
  await saveScreenshot('security-empty');

  controls.setProtectionSupported(false);
  await expect(app.getText("Protection isn't available")).toBeVisible();
  await saveScreenshot('security-unsupported');
});

test('loading and failing reports', async ({ app, gateway: { controls }, saveScreenshot }) => {
  controls.rejectReads('getUsage', SERVER_ERROR);
  controls.rejectReads('getSecurityEvents', SERVER_ERROR);
  await app.openHome();
  controls.setReadDelay(3_500);
  await openTool(app, /^Speed test/);
  await saveScreenshot('speed-test-loading');
  await app.pressButton('Back');

  await openTool(app, /^Usage/);
  await saveScreenshot('usage-loading');
  await expect(app.getText("Couldn't load your usage")).toBeVisible();
  await saveScreenshot('usage-error');
  await app.pressButton('Back');

  await app.openTab('Security');
  await saveScreenshot('security-loading');
  await expect(app.getText("Couldn't load your report")).toBeVisible();
  await saveScreenshot('security-error');
});

test('cached reports', async ({ app, gateway: { controls }, saveScreenshot }) => {
  controls.addSecurityEvents(10_000);
  await app.openHome();
  await app.openTab('Security');
  await expect(app.getText('Last 7 days')).toBeVisible();
  await openTool(app, /^Usage/);
  await expect(app.getText('Top devices')).toBeVisible();
  await app.pressButton('Back');
  controls.rejectReads('getUsage', SERVER_ERROR);
  await openTool(app, /^Usage/);
  await expect(app.getText('This may be out of date')).toBeVisible();
  await saveScreenshot('usage-stale');
  await app.pressButton('Back');
  // A write saves the cache at once.
  await openTool(app, /^Speed test/);
  await app.pressButton('Test again');
  await expect(app.getText('Measuring download…')).toBeVisible();

  controls.setReachable(false);
  await app.launchApp();
  await expect(app.getText('Not connected')).toBeVisible();
  await app.openTab('Security');
  await saveScreenshot('security-offline');
  await openTool(app, /^Usage/);
  await saveScreenshot('usage-offline');
  await app.pressButton('Back');
  await openTool(app, /^Speed test/);
  await saveScreenshot('speed-test-offline');
});
