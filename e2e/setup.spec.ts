import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a new owner pairs a gateway, watches the map and keeps it offline', async ({
  app,
  gateway,
}) => {
  await test.step('create an account and pair', async () => {
    await app.launchApp();
    await app.createAccount();
    await expect(app.getText('We found your gateway')).toBeVisible();
    await app.enterAdminCode();
    await expect(app.getText('16 devices online')).toBeVisible();
  });

  await test.step('a joining device appears on the map', async () => {
    gateway.controls.joinDevice({ mac: '00:00:5e:00:53:99', customName: 'Projector' });
    await expect(app.getText('Projector')).toBeVisible();
  });

  await test.step('a restart lands on Home', async () => {
    await app.launchApp();
    await expect(app.getText('17 devices online')).toBeVisible();
  });

  await test.step('an unreachable gateway leaves the cached map', async () => {
    gateway.controls.setReachable(false);
    await app.launchApp();
    await expect(app.getText('Not connected')).toBeVisible();
    await expect(app.getText(/^Last updated 12:\d\d$/)).toBeVisible();
    await expect(app.getText('Projector')).toBeVisible();
  });
});

test('scanning the label pairs a gateway that discovery does not find', async ({ app }) => {
  app.settings.gatewayHosts = [];
  await app.launchApp();
  await app.createAccount();

  await app.pressButton('Scan the label');
  await app.pressButton('Scan the gateway label');
  await app.pressButton('Pair gateway');

  await expect(app.getText('Internet online')).toBeVisible();
});

test('the admin code restores a pairing that the gateway has revoked', async ({ app, gateway }) => {
  await app.openHome();
  gateway.controls.clearPairings();

  await app.pressButton('Enter admin code');
  await app.enterAdminCode();

  await expect(app.getText('Internet online')).toBeVisible();
});
