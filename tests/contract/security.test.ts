import { millisecondsInDay } from 'date-fns/constants';

import { LIST_LIMITS } from '@/domain/limits';

import { FAMILY_MACS } from '../../dev/gateway/scenarios/familyIds';
import { buildConflictError, getInstantAfter } from './support/fixtures';
import { createPairedClient, TRANSPORTS } from './support/transports';

function buildEvent(id, ageDays) {
  const at = getInstantAfter(-ageDays * millisecondsInDay);
  return { id, at, mac: FAMILY_MACS.pixel, kind: 'site_blocked', target: 'malware.example' };
}

describe.each(TRANSPORTS)('security (%s)', (transport) => {
  it('lists the events of the last 30 days, newest first', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setSecurityEvents([
      buildEvent('older', 28),
      buildEvent('expired', 29.5),
      buildEvent('newer', 1),
    ]);

    controls.advanceClock(millisecondsInDay);

    expect(await client.getSecurityEvents()).toEqual([
      buildEvent('newer', 1),
      buildEvent('older', 28),
    ]);
  });

  it('drops the oldest events at the limit', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setSecurityEvents([buildEvent('oldest', 29.5)]);

    controls.addSecurityEvents(LIST_LIMITS.securityEvents);

    const eventIds = (await client.getSecurityEvents()).map(({ id }) => id);
    expect(eventIds).toHaveLength(LIST_LIMITS.securityEvents);
    expect(eventIds).not.toContain('oldest');
  });

  it('enables protection by default', async () => {
    const { client } = await createPairedClient(transport);

    expect((await client.getInfo()).protection).toEqual({ isSupported: true, isEnabled: true });
  });

  it('disables protection and accepts a replay', async () => {
    const { client } = await createPairedClient(transport);
    await client.setProtection(false);

    expect(await client.setProtection(false)).toEqual({ isSupported: true, isEnabled: false });
    expect((await client.getInfo()).protection.isEnabled).toBe(false);
  });

  it('refuses protection on a gateway without the feature', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.setProtectionSupported(false);

    await expect(client.setProtection(true)).rejects.toMatchObject(
      buildConflictError('protection_unsupported'),
    );
  });
});
