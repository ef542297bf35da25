import { deleteDevice, renameDevice, setDevicePause } from '@/store/actions/deviceActions';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

const MAC = FAMILY_MACS.laptop;
const PAUSE = { paused: true, pausedUntil: null };
const REFUSAL = { status: 409, message: 'The gateway is updating. Try again in a minute.' };

const getShownDevice = (runtime) => runtime.network.getState().devicesByMac[MAC];
const getToastMessage = (runtime) => runtime.overlay.getState().toast?.message;

it('shows a change before the gateway answers', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(3_000);

  void renameDevice(runtime, MAC, 'Studio');

  expect(getShownDevice(runtime).customName).toBe('Studio');
});

it('rolls a refused change back', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.rejectNextWrite(REFUSAL);

  await renameDevice(runtime, MAC, 'Studio');

  expect(getShownDevice(runtime).customName).toBe('Laptop');
});

it.each([403, 409])("shows the gateway's message for status %d", async (status) => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.rejectNextWrite({ ...REFUSAL, status });

  await renameDevice(runtime, MAC, 'Studio');

  expect(getToastMessage(runtime)).toBe(REFUSAL.message);
});

it("hides the gateway's technical message for status 500", async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.rejectNextWrite({ status: 500, message: 'EIO in nvram_commit' });

  await renameDevice(runtime, MAC, 'Studio');

  expect(getToastMessage(runtime)).toBe("Your gateway couldn't make that change. Try again.");
});

it('rolls a change back with a toast after a timeout', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(20_000);

  void renameDevice(runtime, MAC, 'Studio');
  await jest.advanceTimersByTimeAsync(8_000);

  expect(getShownDevice(runtime).customName).toBe('Laptop');
  expect(getToastMessage(runtime)).toMatch(/didn't answer/);
});

it('shows a change again when the gateway applied it despite the timeout', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.failNextWrite({ kind: 'timeout', isApplied: true });

  await renameDevice(runtime, MAC, 'Studio');
  await jest.advanceTimersByTimeAsync(0);

  expect(getShownDevice(runtime).customName).toBe('Studio');
});

it('keeps the second of two overlapping changes when the first fails', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(1_000);
  gateway.controls.rejectNextWrite(REFUSAL);

  void renameDevice(runtime, MAC, 'Studio');
  void setDevicePause(runtime, MAC, PAUSE);
  await jest.advanceTimersByTimeAsync(1_500);

  expect(getShownDevice(runtime)).toMatchObject({ customName: 'Laptop', paused: true });
});

it('applies overlapping writes in the order in which they were made', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(2_000);
  void renameDevice(runtime, MAC, 'First');
  await jest.advanceTimersByTimeAsync(100);

  gateway.controls.setWriteDelay(0);
  void renameDevice(runtime, MAC, 'Second');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(gateway.controls.getDevice(MAC).customName).toBe('Second');
});

it('never reverts a change when an older poll returns after it', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setReadDelay(3_000);
  void runtime.poller.refreshNow();
  const shownValues = new Set();
  runtime.network.subscribe(() => shownValues.add(getShownDevice(runtime).paused));

  void setDevicePause(runtime, MAC, PAUSE);
  await jest.advanceTimersByTimeAsync(15_000);

  expect([...shownValues]).toEqual([true]);
});

it('never restores a deleted device when an older poll returns after the deletion', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setReadDelay(3_000);
  void runtime.poller.refreshNow();
  const shownRecords = new Set();
  runtime.network.subscribe((state) => shownRecords.add(state.devicesByMac[FAMILY_MACS.kindle]));

  void deleteDevice(runtime, FAMILY_MACS.kindle);
  await jest.advanceTimersByTimeAsync(15_000);

  expect([...shownRecords]).toStrictEqual([undefined]);
});

it('keeps a pending change over a poll that does not include it yet', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setWriteDelay(7_000);

  void setDevicePause(runtime, MAC, PAUSE);
  await runtime.poller.refreshNow();

  expect(getShownDevice(runtime).paused).toBe(true);
});

it('does not wait for a slow poll', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setReadDelay(3_000);
  void runtime.poller.refreshNow();

  void setDevicePause(runtime, MAC, PAUSE);
  await jest.advanceTimersByTimeAsync(0);

  expect(gateway.controls.getDevice(MAC).paused).toBe(true);
});

it('sends nothing while the gateway is unreachable', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.setReachable(false);
  await runtime.poller.refreshNow();

  await renameDevice(runtime, MAC, 'Studio');

  expect(gateway.controls.getRequestLog()).not.toContain('renameDevice');
});
