import { expect } from '@playwright/test';

import { test } from './fixtures';

test("the server's pages @main", async ({ app, page, saveScreenshot }) => {
  await app.launchApp();
  await app.pressButton('Sign in');
  await page.waitForURL('**/sign-in?*');
  const signInUrl = page.url();
  await saveScreenshot('server-sign-in');

  await page.getByRole('link', { name: 'Create an account' }).click();
  await page.getByLabel('Name (optional)').waitFor();
  await saveScreenshot('server-sign-up');

  await page.getByLabel('Email').fill(app.login.email);
  await app.pressButton('Create account');
  await page.locator('[aria-invalid="true"]').waitFor();
  await saveScreenshot('server-sign-up-error');

  await page.getByLabel('Password', { exact: true }).fill(app.login.password);
  await app.pressButton('Create account');
  const recoveryCode = await page.getByText(/^\s*[A-Z\d]{4}(-[A-Z\d]{4})+\s*$/).innerText();
  await saveScreenshot('server-recovery-code');

  await page.goto(signInUrl.replace('sign-in', 'recover'));
  await saveScreenshot('server-recover');

  await page.getByLabel('Email').fill(app.login.email);
  await page.getByLabel('Recovery code').fill(recoveryCode);
  await page.getByLabel('New password', { exact: true }).fill(app.login.password);
  await app.pressButton('Reset password');
  await expect(app.getText('Password changed')).toBeVisible();
  await saveScreenshot('server-password-changed');

  await page.goto(new URL('/sign-in', signInUrl).href);
  await saveScreenshot('server-invalid-link');
});

test('unreadable storage', async ({ app, page, saveScreenshot }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrThrow(key) {
      if (key.startsWith('trellis.')) throw new Error(`Reading key "${key}" failed`);
      return getItem.call(this, key);
    };
  });
  await app.launchApp();
  await expect(app.getText('Sign in again')).toBeVisible();
  await saveScreenshot('restore-failed');
});
