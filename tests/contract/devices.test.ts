import { millisecondsInHour } from 'date-fns/constants';

import { NO_PAUSE } from '@/domain/access';
import { LIST_LIMITS } from '@/domain/limits';

import {
  FAMILY_MACS,
  FAMILY_NODE_IDS,
  FAMILY_PROFILE_IDS,
} from '../../dev/gateway/scenarios/familyIds';
import {
  buildConflictError,
  fetchDevice,
  fetchProfile,
  getInstantAfter,
  INDEFINITE_PAUSE,
  INVALID_REQUEST_ERROR,
  NEW_MAC,
  NOT_FOUND_ERROR,
  UNKNOWN_MAC,
} from './support/fixtures';
import { createPairedClient, NOW, TRANSPORTS } from './support/transports';

const { laptop, ipad, kindle, oldPhone } = FAMILY_MACS;
const { upstairs, garage } = FAMILY_NODE_IDS;
const { maya, leo } = FAMILY_PROFILE_IDS;

describe.each(TRANSPORTS)('devices (%s)', (transport) => {
  it('advances lastSeen while a device is online', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.advanceClock(millisecondsInHour);

    expect((await fetchDevice(client, laptop)).lastSeen).toBe(getInstantAfter(millisecondsInHour));
  });

  it('reports no link and no traffic for an offline device', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.disconnectDevice(laptop);
    controls.advanceClock(millisecondsInHour);

    expect(await fetchDevice(client, laptop)).toMatchObject({
      online: false,
      nodeId: null,
      band: null,
      signalDbm: null,
      rateMbps: null,
      lastSeen: NOW,
    });
  });

  it.each([
    [' Hall TV ', 'Hall TV'],
    ['🏠'.repeat(32), '🏠'.repeat(32)],
    [null, null],
  ])('changes only customName when renaming to %j', async (name, expectedName) => {
    const { client } = await createPairedClient(transport);
    const expectedDevice = { ...(await fetchDevice(client, ipad)), customName: expectedName };

    expect(await client.renameDevice(ipad, name)).toEqual({
      devices: [expectedDevice],
      profiles: [],
    });
    expect(await fetchDevice(client, ipad)).toEqual(expectedDevice);
  });

  it('returns the named device for a replayed rename', async () => {
    const { client } = await createPairedClient(transport);
    const records = await client.renameDevice(ipad, 'Tablet');

    expect(await client.renameDevice(ipad, 'Tablet')).toEqual(records);
  });

  it.each(['', '  ', 'a'.repeat(33)])('rejects the name %j', async (name) => {
    const { client } = await createPairedClient(transport);

    await expect(client.renameDevice(ipad, name)).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });

  it.each([ipad.toUpperCase().replaceAll(':', '-'), ipad.replaceAll(':', '')])(
    'accepts the MAC address format %s',
    async (rawMac) => {
      const { client } = await createPairedClient(transport);

      expect((await client.renameDevice(rawMac, 'Tablet')).devices).toMatchObject([{ mac: ipad }]);
    },
  );

  it.each([
    ['renameDevice', 'Tablet'],
    ['pauseDevice', INDEFINITE_PAUSE],
    ['assignDevice', maya],
    ['mergeDevices', kindle],
    ['getDeviceEvents', undefined],
  ])('answers %s for an unknown device with not found', async (methodName, argument) => {
    const { client } = await createPairedClient(transport);

    await expect(client[methodName](UNKNOWN_MAC, argument)).rejects.toMatchObject(NOT_FOUND_ERROR);
  });

  it('keeps a paused device online without traffic', async () => {
    const { client } = await createPairedClient(transport);

    const { devices } = await client.pauseDevice(laptop, INDEFINITE_PAUSE);

    expect(devices).toMatchObject([{ paused: true, online: true, rateMbps: 0 }]);
  });

  it('restores the traffic of a resumed device', async () => {
    const { client } = await createPairedClient(transport);
    await client.pauseDevice(laptop, INDEFINITE_PAUSE);

    const { devices } = await client.pauseDevice(laptop, NO_PAUSE);

    expect(devices[0].rateMbps).toBeGreaterThan(0);
  });

  it('ends a pause exactly at pausedUntil', async () => {
    const { client, controls } = await createPairedClient(transport);
    await client.pauseDevice(laptop, {
      paused: true,
      pausedUntil: getInstantAfter(millisecondsInHour),
    });

    controls.advanceClock(millisecondsInHour - 1);
    expect(await fetchDevice(client, laptop)).toMatchObject({ paused: true });
    controls.advanceClock(1);
    expect(await fetchDevice(client, laptop)).toMatchObject(NO_PAUSE);
  });

  it('returns both profiles with new revisions when a device moves between them', async () => {
    const { client } = await createPairedClient(transport);

    expect(await client.assignDevice(ipad, maya)).toMatchObject({
      devices: [{ mac: ipad, profileId: maya }],
      profiles: [
        { id: maya, revision: 2, deviceMacs: expect.arrayContaining([ipad]) },
        { id: leo, revision: 2, deviceMacs: [] },
      ],
    });
  });

  it('increments the revision once for a replayed unassignment', async () => {
    const { client } = await createPairedClient(transport);

    await client.assignDevice(ipad, null);
    await client.assignDevice(ipad, null);

    expect(await fetchProfile(client, leo)).toMatchObject({ revision: 2, deviceMacs: [] });
  });

  it('refuses an unknown profile', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.assignDevice(ipad, 'unknown')).rejects.toMatchObject(
      buildConflictError('profile_not_found'),
    );
  });

  it('deletes an offline device and accepts a replay', async () => {
    const { client } = await createPairedClient(transport);

    await client.deleteDevice(kindle);

    expect(await fetchDevice(client, kindle)).toBeUndefined();
    expect(await client.deleteDevice(kindle)).toEqual({ devices: [], profiles: [] });
  });

  it('refuses to delete an online device', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.deleteDevice(laptop)).rejects.toMatchObject(
      buildConflictError('device_online'),
    );
  });

  it('lists connection events, newest first', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.joinDevice({ mac: NEW_MAC, nodeId: upstairs, band: '6' });
    controls.roamDevice(NEW_MAC, garage);
    controls.disconnectDevice(NEW_MAC);

    expect(await client.getDeviceEvents(NEW_MAC)).toMatchObject([
      { kind: 'disconnected', nodeId: garage },
      { kind: 'roamed', nodeId: garage, previousNodeId: upstairs },
      { kind: 'connected', nodeId: upstairs, band: '6' },
    ]);
  });

  it('limits the connection events of a device', async () => {
    const { client, controls } = await createPairedClient(transport);
    for (let index = 0; index < LIST_LIMITS.deviceEvents; index += 1) {
      controls.roamDevice(laptop, index % 2 === 0 ? garage : upstairs);
    }

    const events = await client.getDeviceEvents(laptop);

    expect(events.map(({ at }) => at)).toEqual(Array(LIST_LIMITS.deviceEvents).fill(NOW));
  });

  it('drops the device that has been offline longest at the device limit', async () => {
    const { client, controls } = await createPairedClient(transport, {
      scenario: 'large',
      deviceCount: LIST_LIMITS.devices,
    });

    controls.joinDevice({ mac: NEW_MAC });

    const macs = (await client.getDevices()).map(({ mac }) => mac);
    expect(macs).toHaveLength(LIST_LIMITS.devices);
    expect(macs).not.toContain(oldPhone);
  });
});
