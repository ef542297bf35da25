import { expect } from '@playwright/test';

import { startExtenderSearch } from './support/extenderWizard';
import { test } from './support/fixtures';

test('an owner adds an extender and finds it on the map', async ({ app, page, gateway }) => {
  await app.openHome();

  await test.step('the gateway finds the extender', async () => {
    await startExtenderSearch(app, page);
    await expect(app.getText('We found your extender')).toBeVisible();
    await app.pressButton('Continue');
  });

  await test.step('the placement quality follows the signal', async () => {
    gateway.controls.setExtenderSignal(null);
    await expect(app.getText('Waiting for it to reconnect')).toBeVisible();
    gateway.controls.setExtenderSignal(-81);
    await expect(app.getText('This is too far away')).toBeVisible();
    gateway.controls.setExtenderSignal(-58);
    await app.pressButton('Keep it here');
  });

  await test.step('the named extender is on the map', async () => {
    await page.getByRole('textbox', { name: 'Room name' }).fill('Studio');
    await app.pressButton('Finish');
    await expect(page.getByRole('button', { name: /^Studio, Good/ })).toBeInViewport();
    expect(gateway.controls.getState().nodes.at(-1)).toMatchObject({
      name: 'Studio',
      model: 'TX-700',
      state: 'online',
    });
  });
});
