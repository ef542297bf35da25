import { expect, type Locator, type Page } from '@playwright/test';

import { FAMILY_MACS } from '../dev/gateway/scenarios/familyIds';
import { startDrag } from './support/drag';
import { test } from './support/fixtures';

function getDeviceButton(page: Page, name: string) {
  return page.locator(`[role="button"][aria-label^="${name},"]:not([aria-hidden="true"] *)`);
}

async function getTop(locator: Locator) {
  return Math.round((await locator.boundingBox())?.y ?? NaN);
}

test('an owner drags priority devices into a new order', async ({ app, page, gateway }) => {
  const { laptop, tv, doorbell } = FAMILY_MACS;
  const listRanks = () =>
    [laptop, tv, doorbell].map((mac) => gateway.controls.getDevice(mac)?.priorityRank);
  await app.openHome();
  await app.openTab('Devices');
  await app.pressButton('Priority devices');
  const firstSlotTop = await getTop(getDeviceButton(page, 'Laptop'));
  const getDoorbellTop = () => getTop(getDeviceButton(page, 'Doorbell'));

  await test.step('add a third device', async () => {
    await app.pressButton('Add device');
    await app.pressButton(/^Doorbell/);
    await expect.poll(listRanks).toEqual([1, 2, 3]);
  });

  await test.step('drag it to the first slot', async () => {
    await startDrag(page, 'Reorder Doorbell', -200);
    await page.mouse.up();
    await expect.poll(listRanks).toEqual([2, 3, 1]);
    await expect.poll(getDoorbellTop).toBe(firstSlotTop);
  });

  await test.step('a refused move returns the card to its slot', async () => {
    gateway.controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });
    await startDrag(page, 'Reorder Doorbell', 90);
    await page.mouse.up();
    await expect(app.getText('Try again in a minute.')).toBeVisible();
    await expect.poll(getDoorbellTop).toBe(firstSlotTop);
  });
});

test('the scroll position holds while devices join and leave', async ({ app, page, gateway }) => {
  await app.openHome();
  await app.openTab('Devices');
  const getLaptopTop = () => getTop(getDeviceButton(page, 'Laptop'));
  await getDeviceButton(page, 'Heating').evaluate((row) => row.scrollIntoView());
  await getDeviceButton(page, 'Laptop').hover();
  const alignedTop = await getLaptopTop();
  await page.mouse.wheel(0, 20);
  const initialTop = alignedTop - 20;
  await expect.poll(getLaptopTop).toBe(initialTop);
  const transitionProperties: string[] = [];
  await page.exposeFunction('recordTransition', (name: string) => transitionProperties.push(name));
  await page.evaluate(
    `addEventListener('transitionrun', (event) => recordTransition(event.propertyName))`,
  );

  await test.step('a device that joins above the viewport moves no visible row', async () => {
    gateway.controls.joinDevice({ mac: '00:00:5e:00:53:99', customName: 'Garden camera' });
    await expect(getDeviceButton(page, 'Garden camera')).toBeAttached();
    await expect.poll(getLaptopTop).toBe(initialTop);
    expect(transitionProperties).not.toContain('top');
  });

  await test.step('rows slide up when the first visible device goes offline', async () => {
    const previousRowTop = await getTop(getDeviceButton(page, 'iPad'));
    gateway.controls.disconnectDevice(FAMILY_MACS.thermostat);
    await expect.poll(getLaptopTop).toBe(previousRowTop);
    expect(transitionProperties).toContain('top');
  });
});
