import { millisecondsInMinute } from 'date-fns/constants';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import {
  buildConflictError,
  fetchDevice,
  getRanksByMac,
  INVALID_REQUEST_ERROR,
  NEW_MAC,
} from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { laptop, tv, pixel, kindle, unidentified } = FAMILY_MACS;
const { maya, leo } = FAMILY_PROFILE_IDS;

function rotateMac(controls, previousMac, fields = {}) {
  controls.disconnectDevice(previousMac);
  controls.advanceClock(millisecondsInMinute);
  controls.joinDevice({ mac: NEW_MAC, ...fields });
}

describe.each(TRANSPORTS)('device merge (%s)', (transport) => {
  it('takes the settings of the earlier record and deletes it', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.updateDevice(pixel, { priorityRank: 3, paused: true });
    const { firstSeen } = controls.getDevice(pixel);
    rotateMac(controls, pixel, { customName: 'New phone' });

    expect(await client.mergeDevices(NEW_MAC, pixel)).toMatchObject({
      devices: [
        {
          mac: NEW_MAC,
          customName: 'Pixel 9',
          profileId: maya,
          paused: true,
          priorityRank: 3,
          firstSeen,
        },
      ],
      profiles: [{ id: maya, revision: 2, deviceMacs: expect.arrayContaining([NEW_MAC]) }],
    });
    expect(await fetchDevice(client, pixel)).toBeUndefined();
  });

  it('keeps its own settings where the earlier record has none', async () => {
    const { client, controls } = await createPairedClient(transport);
    const settings = { customName: 'Radio', profileId: leo, paused: true, priorityRank: 3 };
    rotateMac(controls, unidentified, settings);

    expect((await client.mergeDevices(NEW_MAC, unidentified)).devices).toMatchObject([settings]);
  });

  it('compacts the ranks when both records have one', async () => {
    const { client, controls } = await createPairedClient(transport);
    rotateMac(controls, tv, { priorityRank: 3 });

    await client.mergeDevices(laptop, tv);

    expect(getRanksByMac(await client.getDevices())).toEqual({ [laptop]: 1, [NEW_MAC]: 2 });
  });

  it('takes the history of the earlier record', async () => {
    const { client, controls } = await createPairedClient(transport);
    rotateMac(controls, pixel);
    const events = await client.getDeviceEvents(pixel);
    const { samples } = await client.getUsage('week', pixel);

    await client.mergeDevices(NEW_MAC, pixel);

    expect((await client.getDeviceEvents(NEW_MAC)).slice(1)).toEqual(events);
    expect((await client.getUsage('week', NEW_MAC)).samples).toEqual(samples);
    expect((await client.getSecurityEvents()).map(({ mac }) => mac)).toContain(NEW_MAC);
  });

  it('changes nothing on a replay', async () => {
    const { client, controls } = await createPairedClient(transport);
    rotateMac(controls, pixel);
    const { devices } = await client.mergeDevices(NEW_MAC, pixel);

    expect(await client.mergeDevices(NEW_MAC, pixel)).toEqual({ devices, profiles: [] });
  });

  it('refuses an online earlier record', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.mergeDevices(unidentified, pixel)).rejects.toMatchObject(
      buildConflictError('device_online'),
    );
  });

  it('rejects merging a record with itself', async () => {
    const { client } = await createPairedClient(transport);

    await expect(client.mergeDevices(kindle, kindle)).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });
});
