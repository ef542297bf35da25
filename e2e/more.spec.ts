import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { queryDatabase } from './support/queryDatabase';

test('the owner reviews the reports and sends diagnostics to support', async ({ app }) => {
  await app.openHome();

  await test.step('run a speed test', async () => {
    await app.openTab('More');
    await app.pressButton(/^Speed test/);
    await app.pressButton('Test again');
    await expect(app.getText('Testing…')).toBeVisible();
    await expect(app.getText(/^Tested 12:\d\d$/)).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('review usage', async () => {
    await app.pressButton(/^Usage/);
    await expect(app.getText('Top devices')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('review security', async () => {
    await app.openTab('Security');
    await expect(app.getText('sites blocked')).toBeVisible();
  });

  await test.step('send diagnostics', async () => {
    await app.openTab('More');
    await app.pressButton(/^Send diagnostics/);
    await app.pressButton('Send report');
  });

  const reference = await app.getText(/^[A-Z\d]{4}-[A-Z\d]{4}$/).innerText();
  const rows = await queryDatabase('SELECT report FROM diagnostics WHERE reference = ?', [
    reference,
  ]);
  expect(rows).toMatchObject([
    { report: { gateway: { model: 'TG-700' }, counts: { onlineDeviceCount: 16 } } },
  ]);
});

test('deleting the account removes it from MySQL and signs the phone out', async ({
  app,
  page,
}) => {
  const findAccounts = () =>
    queryDatabase('SELECT id FROM accounts WHERE auth_subject = ?', [app.login.email]);
  await app.openHome();
  expect(await findAccounts()).toHaveLength(1);

  await app.openTab('More');
  await app.pressButton('Delete account');
  await app.pressButton('Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await findAccounts()).toEqual([]);
});
