import { expect } from '@playwright/test';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { closeSheet } from '../support/closeSheet';
import { test } from './fixtures';

const { maya, leo, sam } = FAMILY_PROFILE_IDS;

for (const clock of ['24h', '12h']) {
  test(`pause, bonus time and editing, ${clock} @main`, async ({ app, page, saveScreenshot }) => {
    app.settings.uses24HourClock = clock === '24h';
    await app.openHome();
    await app.openTab('Profiles');
    await app.pressButton('Dismiss');
    await app.pressButton('Pause Sam');
    await saveScreenshot(`profiles-pause-${clock}`);

    await app.pressButton(/^1 hour/);
    await app.getText('Maya').scrollIntoViewIfNeeded();
    await saveScreenshot(`profiles-${clock}`);

    await app.pressButton('Bonus time for Leo');
    await saveScreenshot(`profiles-bonus-${clock}`);

    await app.pressButton(/^1 hour/);
    await app.pressButton(/^Maya,/);
    await saveScreenshot(`profile-edit-${clock}`);

    await app.pressButton(/^Bedtime/);
    await saveScreenshot(`profile-edit-schedule-${clock}`);

    await app.pressButton('Done');
    await page.getByRole('button', { name: 'Delete profile' }).scrollIntoViewIfNeeded();
    await saveScreenshot(`profile-edit-bottom-${clock}`);
  });
}

test('overlapping rules and long names @main', async ({ app, page, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  controls.updateProfile(maya, { paused: true, pausedUntil: '2027-01-12T21:00:00Z' });
  controls.updateProfile(leo, { bonusUntil: '2027-01-12T20:00:00Z' });
  controls.updateProfile(sam, { name: 'Grandma Wilhelmina and Grandpa W', deviceMacs: [] });
  controls.updateDevice(FAMILY_MACS.ipad, { paused: true });
  await app.openHome();
  await app.openTab('Profiles');
  await saveScreenshot('profiles-overlapping');

  await app.getText('Profile for new devices').scrollIntoViewIfNeeded();
  await saveScreenshot('profiles-bottom');

  await app.pressButton('Extend or end bonus time for Leo');
  await saveScreenshot('profiles-bonus-running');

  await closeSheet(page);
  await app.pressButton(/^Bonus time for Grandma/);
  await saveScreenshot('profiles-bonus-unavailable');

  await app.pressButton('Done');
  await app.pressButton(/^Maya,/);
  await app.pressButton(/^Pixel 9/);
  await app.getText('Resume Maya').scrollIntoViewIfNeeded();
  await saveScreenshot('profile-device-paused');
});

test('new devices, time zone and offline', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('Profiles');
  gateway.controls.joinDevice({ mac: '06:00:5e:00:53:02', category: 'phone' });
  await expect(app.getText('Dismiss all')).toBeVisible();
  await app.pressButton('Assign');
  await saveScreenshot('profiles-new-devices');

  await app.pressButton(/^06:00/);
  await saveScreenshot('profiles-assign');

  await app.pressButton('Leave without a profile');
  await app.pressButton(/^Profile for new devices/);
  await saveScreenshot('profiles-default');

  await closeSheet(page);
  gateway.controls.setTimeZone('America/New_York');
  await app.pressButton('Dismiss');
  await app.getText("Time zones don't match").scrollIntoViewIfNeeded();
  await saveScreenshot('profiles-time-zone');

  gateway.controls.setReachable(false);
  await app.getText(/^Last updated/).scrollIntoViewIfNeeded();
  await saveScreenshot('profiles-offline');

  await app.pressButton(/^Maya,/);
  await saveScreenshot('profile-edit-offline');
});

test('first profile', async ({ app, page, gateway, saveScreenshot }) => {
  for (const profileId of [maya, leo, sam]) gateway.controls.removeProfile(profileId);
  await app.openHome();
  await app.openTab('Profiles');
  await saveScreenshot('profiles-empty');

  await app.pressButton('New profile');
  await saveScreenshot('profile-new');

  await app.pressButton('Add schedule');
  await saveScreenshot('profile-new-schedule');

  await page.getByRole('radio', { name: 'Homework' }).click();
  await saveScreenshot('profile-new-schedule-preset');

  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await app.pressButton(/^Back on/);
  await saveScreenshot('profile-new-schedule-time');

  await page.getByLabel('Back on', { exact: true }).fill('16:00');
  await saveScreenshot('profile-new-schedule-errors');

  await closeSheet(page);
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await saveScreenshot('profile-discard');
});

test('device picker, conflicts and deletion', async ({ app, page, gateway, saveScreenshot }) => {
  await app.openHome();
  await app.openTab('Profiles');
  await app.pressButton(/^Maya,/);
  await app.pressButton('Choose devices');
  await saveScreenshot('profile-edit-picker-all');

  await page.getByPlaceholder('Search name, make or address').fill('Apple');
  await page.getByRole('checkbox', { name: /^iPad/ }).click();
  await page.getByRole('checkbox', { name: /^My iPhone/ }).click();
  await saveScreenshot('profile-edit-picker');

  await app.pressButton('Done');
  await app.pressButton('Delete profile');
  await saveScreenshot('profile-edit-delete');

  await app.pressButton('Cancel');
  gateway.controls.updateProfile(maya, { filterLevel: 'child' });
  await app.getText('Changed on another phone').scrollIntoViewIfNeeded();
  await saveScreenshot('profile-edit-conflict');

  await app.pressButton('Save');
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot('profile-edit-conflict-sheet');

  await app.pressButton('Reload');
  gateway.controls.removeProfile(maya);
  await expect(app.getText('This profile was deleted')).toBeVisible();
  await saveScreenshot('profile-edit-missing');
});

test('limits, saving and a deleted draft', async ({ app, page, gateway, saveScreenshot }) => {
  const { controls } = gateway;
  controls.updateProfile(maya, {
    deviceMacs: Object.values(FAMILY_MACS),
    schedules: Array.from({ length: 10 }, (_, index) => ({
      id: `lesson-${index}`,
      name: `Lesson ${index + 1}`,
      days: [index % 7],
      start: `1${index}:00`,
      end: `1${index}:45`,
      action: 'block',
    })),
  });
  await app.openHome();
  await app.openTab('Profiles');
  await app.pressButton(/^Maya,/);
  await app.pressButton('Add schedule');
  await saveScreenshot('profile-edit-schedule-limit');

  await page.getByRole('radio', { name: 'Child' }).click();
  await app.getText('Delete profile').scrollIntoViewIfNeeded();
  controls.setWriteDelay(3_000);
  controls.removeProfile(maya);
  await app.pressButton('Save');
  await saveScreenshot('profile-edit-saving');

  await expect(page.getByRole('dialog', { name: 'Deleted on another phone' })).toBeVisible();
  await saveScreenshot('profile-edit-deleted');
});

test('first load of profiles', async ({ app, gateway, saveScreenshot }) => {
  await app.launchApp();
  await app.createAccount();
  await expect(app.getText('We found your gateway')).toBeVisible();
  gateway.controls.setReadDelay(10_000);
  await app.enterAdminCode();
  await app.openTab('Profiles');
  await saveScreenshot('profiles-loading');

  await expect(app.getText("Can't reach your gateway")).toBeVisible();
  await saveScreenshot('profiles-error');
});
