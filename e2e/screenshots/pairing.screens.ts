import { expect } from '@playwright/test';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { serveGateway } from '../support/fixtures';
import { waitForTransitions } from '../support/waitForTransitions';
import { test } from './fixtures';

test('sign-in and pairing @main', async ({ app, page, saveScreenshot }) => {
  await app.launchApp();
  await expect(app.getText('Trellis')).toBeVisible();
  await saveScreenshot('sign-in');

  await app.createAccount();
  await expect(app.getText('We found your gateway')).toBeVisible();
  await saveScreenshot('pairing-found');

  await page.getByRole('textbox', { name: 'Admin code' }).fill('7KQ4-M2XX');
  await app.pressButton('Pair gateway');
  await expect(app.getText(/doesn't match/)).toBeVisible();
  await saveScreenshot('pairing-wrong-code');

  await app.pressButton('Scan the label instead');
  await saveScreenshot('pairing-scan');
  await page
    .getByRole('button', { name: 'Scan another code' })
    .click({ position: { x: 30, y: 30 } });
  await saveScreenshot('pairing-scan-foreign-code');
});

test('lockout', async ({ app, gateway, saveScreenshot }) => {
  const wrongAttempt = { lanHost: gateway.lanHost, pairingId: 'other', adminCode: 'AAAAAAAA' };
  await Promise.allSettled(Array.from({ length: 5 }, () => gateway.pairGateway(wrongAttempt)));
  await app.launchApp();
  await app.createAccount();
  await app.enterAdminCode();
  await expect(app.getText(/^Too many wrong codes/)).toBeVisible();
  await saveScreenshot('pairing-lockout');
});

test('searching', async ({ app, saveScreenshot }) => {
  app.settings.discoveryDelayMs = 600_000;
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('Looking for your gateway')).toBeVisible();
  await saveScreenshot('pairing-searching');
});

test('no gateway found', async ({ app, page, saveScreenshot }) => {
  Object.assign(app.settings, { gatewayHosts: [], isCameraAllowed: false });
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText("We couldn't find a gateway")).toBeVisible();
  await saveScreenshot('pairing-none');

  await app.pressButton('Scan the label');
  await saveScreenshot('pairing-camera-denied');

  await app.pressButton('Type the details instead');
  await waitForTransitions(page);
  await page.getByRole('textbox', { name: 'Gateway address' }).fill('192.168.1');
  await app.pressButton('Find gateway');
  await saveScreenshot('pairing-address');
});

test('several gateways found', async ({ app, saveScreenshot }) => {
  const legacyGateway = new FakeGateway({ model: 'HG-200', serial: 'HG2A11207733' });
  const server = await serveGateway(legacyGateway);
  app.settings.gatewayHosts?.push(server.lanHost);
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('Which one is yours?')).toBeVisible();
  await saveScreenshot('pairing-several');

  await app.pressButton(/HG-200/);
  await saveScreenshot('pairing-unsupported');
  await server.close();
});

test('local network access denied', async ({ app, saveScreenshot }) => {
  app.settings.isLocalNetworkDenied = true;
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('Allow local network access')).toBeVisible();
  await saveScreenshot('pairing-access-denied');
});
