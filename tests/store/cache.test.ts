import { renameDevice } from '@/store/actions/deviceActions';
import { loadSecurityEvents } from '@/store/actions/reportActions';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { createPairedPhone, startTestRuntime } from '../support/testRuntime';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

/** Ends the process and restarts it with the gateway unreachable, so only the cache is shown. */
async function restartOffline({ phone, gateway, stopRuntime }) {
  await jest.advanceTimersByTimeAsync(0);
  stopRuntime();
  gateway.controls.setReachable(false);
  const { runtime } = await startTestRuntime(phone);
  return runtime.network.getState();
}

it('persists the first load', async () => {
  const app = await startTestRuntime();
  const { confirmed, updatedAtMs } = app.runtime.network.getState();

  expect(await restartOffline(app)).toMatchObject({ confirmed, updatedAtMs });
});

it('persists a confirmed write', async () => {
  const app = await startTestRuntime();

  await renameDevice(app.runtime, FAMILY_MACS.laptop, 'Studio');

  expect((await restartOffline(app)).devicesByMac[FAMILY_MACS.laptop].customName).toBe('Studio');
});

it('does not persist a pending write', async () => {
  const { runtime, phone, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(5_000);
  void renameDevice(runtime, FAMILY_MACS.laptop, 'Studio');

  phone.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.storage.getText()).not.toContain('Studio');
});

it('is written on leaving the foreground', async () => {
  const { runtime, phone, gateway } = await startTestRuntime();
  gateway.controls.updateDevice(FAMILY_MACS.laptop, { customName: 'Studio' });
  await runtime.poller.refreshNow();

  phone.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.storage.getText()).toContain('Studio');
});

it('is written once in 30 s of polling', async () => {
  const { runtime, phone } = await startTestRuntime();
  const setItem = jest.spyOn(phone.storage, 'setItem');

  runtime.poller.activatePlan({ intervalMs: 2_000, resources: ['devices'] });
  await jest.advanceTimersByTimeAsync(300_000);

  expect(setItem).toHaveBeenCalledTimes(10);
});

it("persists the offset of the gateway's clock", async () => {
  const gateway = new FakeGateway();
  gateway.controls.advanceClock(3_600_000);
  const app = await startTestRuntime(await createPairedPhone({ gateway }));

  expect((await restartOffline(app)).now.getTime()).toBe(Date.now() + 3_600_000);
});

it("keeps each value within Android's limit for the largest home", async () => {
  const gateway = new FakeGateway({ scenario: 'large', deviceCount: 2_500 });
  gateway.controls.addSecurityEvents(10_000);
  const { runtime, phone } = await startTestRuntime(await createPairedPhone({ gateway }));

  await loadSecurityEvents(runtime);
  await runtime.cache.saveNow();

  const byteCounts = [...phone.storage.items.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});
