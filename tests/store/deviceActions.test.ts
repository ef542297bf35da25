import { deleteDevice, mergeDevices } from '@/store/actions/deviceActions';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { startTestRuntime } from '../support/testRuntime';

const { laptop, tv, ipad } = FAMILY_MACS;

/** The laptop has rank 1 and the TV rank 2. */
async function startWithOfflineLaptop() {
  const { runtime, gateway } = await startTestRuntime();
  gateway.controls.disconnectDevice(laptop);
  await runtime.poller.refreshNow();
  return { runtime, gateway, getDevice: (mac) => runtime.network.getState().devicesByMac[mac] };
}

describe('deleteDevice', () => {
  it('removes the record and compacts the ranks before the response', async () => {
    const { runtime, getDevice } = await startWithOfflineLaptop();

    const write = deleteDevice(runtime, laptop);

    expect(getDevice(laptop)).toBeUndefined();
    expect(getDevice(tv).priorityRank).toBe(1);
    await expect(write).resolves.toMatchObject({ isSuccess: true });
  });

  it('rolls back when the device has reconnected', async () => {
    const { runtime, gateway, getDevice } = await startWithOfflineLaptop();
    gateway.controls.joinDevice({ mac: laptop });

    await deleteDevice(runtime, laptop);

    expect([getDevice(laptop).priorityRank, getDevice(tv).priorityRank]).toEqual([1, 2]);
    expect(runtime.overlay.getState().toast.message).toBe('A connected device cannot be removed.');
  });
});

describe('mergeDevices', () => {
  it.each([
    ['keeps a profile that the earlier record lacks', ipad, FAMILY_PROFILE_IDS.leo],
    ['takes the earlier rank when both records have one', tv, null],
  ])('%s, as the gateway does', async (_, mac, profileId) => {
    const { runtime, gateway, getDevice } = await startWithOfflineLaptop();
    const expectedFields = { customName: 'Laptop', priorityRank: 1, profileId };

    const write = mergeDevices(runtime, mac, laptop);
    const optimisticDevice = getDevice(mac);
    await write;

    expect(optimisticDevice).toMatchObject(expectedFields);
    expect(gateway.controls.getDevice(mac)).toMatchObject(expectedFields);
    expect(getDevice(laptop)).toBeUndefined();
  });

  it('restores both records after a refusal', async () => {
    const { runtime, gateway, getDevice } = await startWithOfflineLaptop();
    gateway.controls.rejectNextWrite({ status: 409, message: 'Try again in a minute.' });

    await mergeDevices(runtime, ipad, laptop);

    expect([getDevice(ipad).customName, getDevice(laptop).customName]).toEqual(['iPad', 'Laptop']);
  });
});
