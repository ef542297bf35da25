import { NO_PAUSE } from '@/domain/access';

import { FAMILY_MACS, FAMILY_PROFILE_IDS } from '../../dev/gateway/scenarios/familyIds';
import { UNAUTHORIZED_ERROR, UNREACHABLE_ERROR } from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

const { laptop } = FAMILY_MACS;
const { leo } = FAMILY_PROFILE_IDS;

describe.each(TRANSPORTS)('faults (%s)', (transport) => {
  it('applies no write while unreachable', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setReachable(false);

    await expect(client.renameDevice(laptop, 'Desk')).rejects.toMatchObject(UNREACHABLE_ERROR);

    expect(controls.getDevice(laptop).customName).toBe('Laptop');
  });

  it.each([
    [403, 'refused'],
    [409, 'refused'],
    [500, 'server_error'],
  ])('rejects a write with status %i as %s', async (status, kind) => {
    const { client, controls } = await createPairedClient(transport);
    const response = { status, code: 'busy', message: 'Try again in a minute.' };
    controls.rejectNextWrite(response);

    await expect(client.renameDevice(laptop, 'Desk')).rejects.toMatchObject({ kind, response });

    expect(controls.getDevice(laptop).customName).toBe('Laptop');
  });

  it('reports status 401 as a revoked token', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.rejectNextWrite({ status: 401, message: 'Revoked' });

    await expect(client.renameDevice(laptop, 'Desk')).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('applies a write fault to one write and to no read', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.failNextWrite({ kind: 'unreachable', isApplied: false });

    expect(await client.getNodes()).toHaveLength(3);
    await expect(client.setProtection(false)).rejects.toMatchObject(UNREACHABLE_ERROR);
    expect(await client.setProtection(false)).toMatchObject({ isEnabled: false });
  });

  it('rejects one read method until the rejection is cleared', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.rejectReads('getProfiles', { status: 500, message: 'Storage failure' });

    await expect(client.getProfiles()).rejects.toMatchObject({ kind: 'server_error' });
    expect(await client.getNodes()).toHaveLength(3);
    controls.rejectReads('getProfiles', null);
    expect(await client.getProfiles()).toHaveLength(3);
  });

  it('logs each request under its method name', async () => {
    const { client, controls } = await createPairedClient(transport);

    await client.getInfo();
    await client.renameDevice(laptop, null);
    await client.pauseDevice(laptop, NO_PAUSE);
    await client.assignDevice(laptop, null);
    await client.pauseProfile(leo, NO_PAUSE);
    await client.setBonusTime(leo, null);

    expect(controls.getRequestLog()).toEqual([
      'getInfo',
      'renameDevice',
      'pauseDevice',
      'assignDevice',
      'pauseProfile',
      'setBonusTime',
    ]);
  });
});
