import type { Page } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** From the map to step 4 of Add Extender. */
export async function startExtenderSearch(app: PreviewApp, page: Page) {
  await app.pressButton('Add extender');
  await page.getByRole('radio', { name: 'TX-700' }).click();
  await app.pressButton('Continue');
  await app.pressButton("It's plugged in");
  await app.pressButton('The light is green');
}
