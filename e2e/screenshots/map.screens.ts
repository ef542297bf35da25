import { expect } from '@playwright/test';

import { FAMILY_NODE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { test } from './fixtures';

test('live and offline map @main', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.fillTrafficHistory();
  await saveScreenshot('map');

  await page.getByRole('button', { name: 'Add extender' }).scrollIntoViewIfNeeded();
  await saveScreenshot('map-bottom');

  gateway.controls.setReachable(false);
  await app.launchApp();
  await expect(app.getText('Not connected')).toBeVisible();
  await saveScreenshot('map-offline');
});

test('map problems', async ({ app, gateway, saveScreenshot }) => {
  gateway.controls.setInternetOnline(false);
  gateway.controls.updateNode(FAMILY_NODE_IDS.upstairs, { state: 'offline' });
  await app.openHome();
  await saveScreenshot('map-internet-down');

  gateway.controls.clearPairings();
  await expect(app.getText('Enter admin code')).toBeVisible();
  await saveScreenshot('map-token-revoked');
});

test('first load', async ({ app, gateway, saveScreenshot }) => {
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('We found your gateway')).toBeVisible();
  gateway.controls.setReadDelay(10_000);
  await app.enterAdminCode();
  await expect(app.getText('Connecting')).toBeVisible();
  await saveScreenshot('map-loading');

  await expect(app.getText("Can't reach your gateway")).toBeVisible();
  await saveScreenshot('map-error');
});

for (const scenario of ['empty', 'large'] as const) {
  test(`${scenario} home`, async ({ app, gateway, saveScreenshot }) => {
    gateway.controls.loadScenario(scenario);
    await app.openHome();
    await saveScreenshot(`map-${scenario}`);
  });
}

test('chain of extenders @main', async ({ app, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  controls.loadScenario('empty');
  controls.addNode({ id: 'hall', name: 'Hall' });
  controls.addNode({ id: 'loft', name: 'Loft', parentId: 'hall', signalDbm: -70 });
  controls.addNode({
    id: 'shed',
    name: 'Workshop at the end of the garden',
    parentId: 'loft',
    signalDbm: -80,
  });
  controls.addNode({ id: 'cellar', name: 'Cellar', parentId: 'missing' });
  controls.joinDevice({
    mac: '00:00:5e:00:53:10',
    nodeId: 'loft',
    customName: 'Projector in the home cinema room',
  });
  await app.openHome();
  await saveScreenshot('map-chain');
});
