import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { queryDatabase } from './support/queryDatabase';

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
