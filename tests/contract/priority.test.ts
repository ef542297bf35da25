import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import {
  buildConflictError,
  getRanksByMac,
  INVALID_REQUEST_ERROR,
  UNKNOWN_MAC,
} from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { laptop, tv, ipad, pixel } = FAMILY_MACS;

describe.each(TRANSPORTS)('priority (%s)', (transport) => {
  it('replaces the ranks and accepts a replay', async () => {
    const { client } = await createPairedClient(transport);

    await client.setPriority([pixel, ipad, tv]);
    await client.setPriority([pixel, ipad, tv]);

    expect(getRanksByMac(await client.getDevices())).toEqual({ [pixel]: 1, [ipad]: 2, [tv]: 3 });
  });

  it('returns the devices that lost their rank', async () => {
    const { client } = await createPairedClient(transport);

    expect((await client.setPriority([])).devices).toMatchObject([
      { mac: laptop, priorityRank: null },
      { mac: tv, priorityRank: null },
    ]);
  });

  it.each([
    ['a fourth device', [pixel, ipad, tv, laptop], buildConflictError('priority_limit')],
    ['an unknown device', [pixel, UNKNOWN_MAC], buildConflictError('device_not_found')],
    ['a duplicate address', [pixel, pixel.toUpperCase()], INVALID_REQUEST_ERROR],
    ['a malformed address', ['pixel'], INVALID_REQUEST_ERROR],
  ])('rejects %s and keeps the ranks', async (_, macs, expectedError) => {
    const { client } = await createPairedClient(transport);

    await expect(client.setPriority(macs)).rejects.toMatchObject(expectedError);

    expect(getRanksByMac(await client.getDevices())).toEqual({ [laptop]: 1, [tv]: 2 });
  });

  it('compacts the ranks when a priority device is deleted', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.disconnectDevice(laptop);

    const { devices } = await client.deleteDevice(laptop);

    expect(devices).toMatchObject([{ mac: tv, priorityRank: 1 }]);
  });
});
