import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './support/fixtures';
import { waitForTransitions } from './support/waitForTransitions';

/** The buttons on each tab that open a screen. */
const SCREEN_BUTTONS_BY_TAB = {
  Map: [/^Garage/, /^Doorbell/, 'Add extender'],
  Devices: ['Priority devices'],
  Profiles: [/^Maya,/],
  Security: [],
  More: [/^Wi-Fi settings/, /^Guest access/, /^Speed test/, /^Usage/],
};

async function expectNoSeriousViolation(page: Page, screenName: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await waitForTransitions(page);
  // The preview leaves covered screens focusable; on a phone the native stack detaches them.
  const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden="true"]').analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect.soft(seriousViolations, screenName).toEqual([]);
}

for (const colorScheme of ['dark', 'light'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, gatewayTime: '2027-01-12T20:12:00+01:00' });

    test("sign-in and the server's pages have no serious axe violation", async ({ app, page }) => {
      await app.launchApp();
      await expect(app.getText('Trellis')).toBeVisible();
      await expectNoSeriousViolation(page, 'Sign-in');

      await app.pressButton('Sign in');
      await page.waitForURL('**/sign-in?*');
      const signInUrl = page.url();
      for (const pageName of ['sign-in', 'sign-up', 'recover']) {
        await page.goto(signInUrl.replace('sign-in', pageName));
        await expectNoSeriousViolation(page, pageName);
        await page.locator('[type="submit"]').click();
        await expect(page.getByLabel('Email')).toHaveAttribute('aria-invalid', 'true');
        await expectNoSeriousViolation(page, `${pageName} with errors`);
      }

      await app.launchApp();
      await app.createAccount();
      await expect(app.getText('We found your gateway')).toBeVisible();
      await expectNoSeriousViolation(page, 'Gateway Discovery');
    });

    test('the main screens have no serious axe violation', async ({ app, page }) => {
      await app.openHome();
      for (const [tabName, buttonNames] of Object.entries(SCREEN_BUTTONS_BY_TAB)) {
        await app.openTab(tabName);
        await expectNoSeriousViolation(page, tabName);
        for (const buttonName of buttonNames) {
          await app.pressButton(buttonName);
          await expectNoSeriousViolation(page, String(buttonName));
          await app.pressButton('Back');
        }
      }
    });
  });
}
