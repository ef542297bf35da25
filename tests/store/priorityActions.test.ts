import {
  applyPriorityOrder,
  movePriority,
  selectPriorityMacs,
  togglePriority,
} from '@/store/actions/priorityActions';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

const { laptop, tv, ipad, pixel } = FAMILY_MACS;
const REFUSAL = { status: 409, message: 'Try again in a minute.' };

function getOrder(runtime) {
  return selectPriorityMacs(runtime.network.getState());
}

it('gives an added device the last rank', async () => {
  const { runtime, gateway } = await startTestRuntime();

  await togglePriority(runtime, ipad);

  expect(gateway.controls.getDevice(ipad).priorityRank).toBe(3);
});

it('compacts the ranks after a removal', async () => {
  const { runtime, gateway } = await startTestRuntime();

  await togglePriority(runtime, laptop);

  expect(gateway.controls.getDevice(tv).priorityRank).toBe(1);
});

it('refuses a fourth device while the third is still pending', async () => {
  const { runtime, gateway } = await startTestRuntime();

  await Promise.all([togglePriority(runtime, ipad), togglePriority(runtime, pixel)]);

  expect(runtime.overlay.getState().toast.message).toBe('Remove a priority device first');
  expect(gateway.controls.getRequestLog().filter((name) => name === 'setPriority')).toHaveLength(1);
});

it('does not resend the change of an earlier write that failed', async () => {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.rejectNextWrite(REFUSAL);

  await Promise.all([togglePriority(runtime, ipad), togglePriority(runtime, laptop)]);

  expect(getOrder(runtime)).toEqual([tv]);
});

it('reports the limit when the removal that freed a rank fails', async () => {
  const { runtime, gateway } = await startTestRuntime();
  await togglePriority(runtime, ipad);
  gateway.controls.rejectNextWrite(REFUSAL);

  await Promise.all([togglePriority(runtime, laptop), togglePriority(runtime, pixel)]);

  expect(runtime.overlay.getState().toast.message).toBe('Remove a priority device first');
  expect(getOrder(runtime)).toEqual([laptop, tv, ipad]);
});

it('moves a device to targetIndex', async () => {
  const { runtime } = await startTestRuntime();
  await togglePriority(runtime, ipad);

  await movePriority(runtime, ipad, 0);

  expect(getOrder(runtime)).toEqual([ipad, laptop, tv]);
});

it('sends no request for a move to the current index', async () => {
  const { runtime, gateway } = await startTestRuntime();

  await movePriority(runtime, laptop, 0);

  expect(gateway.controls.getRequestLog()).not.toContain('setPriority');
});

it('skips an address without a record when it assigns ranks', async () => {
  const { runtime } = await startTestRuntime();

  const snapshot = applyPriorityOrder(runtime.network.getState(), ['00:00:5e:00:53:99', tv]);

  expect(snapshot.devicesByMac[tv].priorityRank).toBe(1);
});
