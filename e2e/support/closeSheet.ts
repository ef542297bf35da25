import type { Page } from '@playwright/test';

/** Presses the backdrop at its top left corner, which no sheet covers. */
export async function closeSheet(page: Page) {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 8, y: 8 } });
}
