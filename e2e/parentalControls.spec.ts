import { expect } from '@playwright/test';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { test } from './support/fixtures';

test('bonus time lifts a new bedtime for 30 minutes, across a restart', async ({
  app,
  page,
  gateway,
}) => {
  await app.openHome();
  await app.openTab('Profiles');
  await app.pressButton('New profile');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await app.pressButton('Bedtime');
  await app.pressButton('Done');
  await app.pressButton('Choose devices');
  await page.getByPlaceholder('Search name, make or address').fill('MacBook');
  await page.getByRole('checkbox', { name: /^Laptop/ }).click();
  await page
    .getByRole('dialog', { name: 'Choose devices' })
    .getByRole('button', { name: 'Done' })
    .click();
  await app.pressButton('Save');
  await expect(app.getText('On until 21:00')).toBeVisible();

  gateway.controls.setClock('2027-01-12T21:10:00+01:00');
  await app.openTab('Map');
  await app.pressButton(/^Laptop,.*Blocked$/);
  await expect(app.getText('Blocked by Bedtime')).toBeVisible();

  await app.pressButton('Bonus time');
  const bonusResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await app.pressButton(/^30 minutes/);
  await bonusResponse;
  await app.launchApp();
  await app.pressButton(/^Laptop,/);
  await expect(app.getText('Internet is on until 21:40.')).toBeVisible();

  gateway.controls.advanceClock(minutesToMilliseconds(31));
  await expect(app.getText('Blocked by Bedtime')).toBeVisible();
  await expect(app.getText('Internet is off until 07:00.')).toBeVisible();
});

test.describe('with the gateway in Berlin and the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York', gatewayTime: '2027-01-12T21:30:00Z' });

  test("bedtime follows the home's clock", async ({ app, page }) => {
    await app.openHome();

    await app.openTab('Profiles');

    await expect(
      page.getByRole('button', { name: /^Maya, Off until 07:00 home time/ }),
    ).toBeVisible();
    await expect(app.getText('Set gateway to New York time')).toBeVisible();
  });
});
