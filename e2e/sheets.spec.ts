import { expect } from '@playwright/test';

import { FAMILY_PROFILE_IDS } from '../dev/gateway/scenarios/familyIds';
import { test } from './support/fixtures';
import { waitForTransitions } from './support/waitForTransitions';

test.use({ gatewayTime: '2027-01-12T20:00:00+01:00' });

test('fast typing at the start of a field in a sheet keeps every character', async ({
  app,
  page,
}) => {
  await app.openHome();
  await app.pressButton(/^Speaker/);
  await app.pressButton('Rename');
  await waitForTransitions(page);
  const nameField = page.getByRole('textbox', { name: 'Device name' });

  await nameField.press('Home');
  await nameField.pressSequentially('Old kitchen ');

  await expect(nameField).toHaveValue('Old kitchen Speaker');
});

test('a second tap on a closing sheet has no effect', async ({ app, page, gateway }) => {
  await app.openHome();
  await app.openTab('Profiles');
  await app.pressButton('Bonus time for Leo');

  await page.getByRole('button', { name: /^15 minutes/ }).dblclick();

  await expect
    .poll(() => gateway.controls.getProfile(FAMILY_PROFILE_IDS.leo)?.bonusUntil)
    .toBeTruthy();
  await expect(app.getText(/^Bonus · 1[56] min left$/)).toBeVisible();
});
