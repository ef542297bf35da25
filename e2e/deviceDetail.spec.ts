import { expect } from '@playwright/test';

import { FAMILY_MACS } from '../dev/gateway/scenarios/familyIds';
import { test } from './support/fixtures';

test('the owner names an unknown device, pauses it and resumes it', async ({
  app,
  page,
  gateway,
}) => {
  const getDevice = () => gateway.controls.getDevice(FAMILY_MACS.unidentified);
  await app.openHome();
  await app.pressButton(new RegExp(`^${FAMILY_MACS.unidentified},`));

  await test.step('rename', async () => {
    await app.pressButton('Rename');
    await page.getByRole('textbox', { name: 'Device name' }).fill(' Hall TV ');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Hall TV' })).toBeVisible();
  });

  await test.step('pause', async () => {
    await app.pressButton('Pause');
    await app.pressButton(/^1 hour/);
    await expect(app.getText('Paused')).toBeVisible();
    await expect.poll(getDevice).toMatchObject({ customName: 'Hall TV', paused: true });
  });

  await test.step('resume after a restart', async () => {
    await app.launchApp();
    await app.pressButton(/^Hall TV,.*Paused$/);
    await app.pressButton('Resume');
    await expect(app.getText('Online')).toBeVisible();
    await expect.poll(getDevice).toMatchObject({ paused: false });
  });
});
