import { millisecondsInMinute } from 'date-fns/constants';

import { INVALID_REQUEST_ERROR, UNAUTHORIZED_ERROR, UNREACHABLE_ERROR } from './support/fixtures';
import { createPairedClient, createUnpairedClient, TRANSPORTS } from './support/transports';

const LOCKOUT_DURATION_MS = 5 * millisecondsInMinute;

function buildAttempt({ lanHost, adminCode }, fields = {}) {
  return { lanHost, adminCode, pairingId: 'phone-1', ...fields };
}

async function submitWrongCodes(client, gateway, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    const pairing = client.pairGateway(buildAttempt(gateway, { adminCode: 'AAAA1111' }));
    await expect(pairing).rejects.toMatchObject({
      kind: 'refused',
      response: { status: 403, code: 'wrong_admin_code' },
    });
  }
}

describe.each(TRANSPORTS)('pairing (%s)', (transport) => {
  it('discovers a gateway of an unsupported model', async () => {
    const { gateway, client } = await createUnpairedClient(transport, { model: 'DSL-200' });

    expect(await client.discover()).toEqual([
      { model: 'DSL-200', serial: gateway.serial, firmware: '4.2.1', lanHost: gateway.lanHost },
    ]);
  });

  it('discovers nothing while the gateway is unreachable', async () => {
    const { client, controls } = await createUnpairedClient(transport);
    controls.setReachable(false);

    expect(await client.discover()).toEqual([]);
  });

  it('identifies the gateway without a token', async () => {
    const { gateway, client } = await createUnpairedClient(transport);

    expect(await client.getIdentity(gateway.lanHost)).toMatchObject({ serial: gateway.serial });
  });

  it.each(['7KQ4M2XD', ' 7kq4-m2 xd'])(
    'exchanges the admin code %j for a valid token',
    async (adminCode) => {
      const { gateway, client } = await createUnpairedClient(transport);
      const { lanHost, serial } = gateway;

      const { adminToken } = await client.pairGateway(buildAttempt(gateway, { adminCode }));
      client.setCredentials({ lanHost, serial, pairingId: 'phone-1', adminToken });

      expect(await client.getInfo()).toMatchObject({ serial });
    },
  );

  it('returns one token for each pairing id', async () => {
    const { gateway, client } = await createUnpairedClient(transport);
    const pairing = await client.pairGateway(buildAttempt(gateway));

    expect(await client.pairGateway(buildAttempt(gateway))).toEqual(pairing);
    expect(await client.pairGateway(buildAttempt(gateway, { pairingId: 'phone-2' }))).not.toEqual(
      pairing,
    );
  });

  it('refuses even the correct code after 5 wrong codes', async () => {
    const { gateway, client, controls } = await createUnpairedClient(transport);
    await submitWrongCodes(client, gateway, 5);
    controls.advanceClock(millisecondsInMinute);

    await expect(client.pairGateway(buildAttempt(gateway))).rejects.toMatchObject({
      kind: 'rate_limited',
      response: { status: 429, code: 'too_many_attempts', retryAfterSeconds: 240 },
    });
  });

  it('ends the lockout after 5 minutes', async () => {
    const { gateway, client, controls } = await createUnpairedClient(transport);
    await submitWrongCodes(client, gateway, 5);
    controls.advanceClock(LOCKOUT_DURATION_MS);

    expect(await client.pairGateway(buildAttempt(gateway))).toHaveProperty('adminToken');
  });

  it('counts only consecutive wrong codes', async () => {
    const { gateway, client } = await createUnpairedClient(transport);
    await submitWrongCodes(client, gateway, 4);
    await client.pairGateway(buildAttempt(gateway));
    await submitWrongCodes(client, gateway, 4);

    expect(await client.pairGateway(buildAttempt(gateway))).toHaveProperty('adminToken');
  });

  it('rejects a pairing id of 65 characters', async () => {
    const { gateway, client } = await createUnpairedClient(transport);

    await expect(
      client.pairGateway(buildAttempt(gateway, { pairingId: 'a'.repeat(65) })),
    ).rejects.toMatchObject(INVALID_REQUEST_ERROR);
  });

  it('revokes only the token of the phone that unpairs', async () => {
    const { client, controls } = await createPairedClient(transport);
    const otherCredentials = controls.createPairing('phone-2');

    await client.unpairGateway();

    await expect(client.getInfo()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
    client.setCredentials(otherCredentials);
    expect(await client.getNodes()).toHaveLength(3);
  });

  it('reports unauthorized without credentials', async () => {
    const { client } = await createUnpairedClient(transport);

    await expect(client.getInfo()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('reports unauthorized after the pairings are cleared', async () => {
    const { client, controls } = await createPairedClient(transport);
    controls.clearPairings();

    await expect(client.getInfo()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it.each([{ serial: 'OTHER', pairingId: 'other' }, { adminToken: 'a'.repeat(32) }])(
    'reports unreachable for credentials with %j',
    async (fields) => {
      const { client, credentials } = await createPairedClient(transport);
      client.setCredentials({ ...credentials, ...fields });

      await expect(client.getInfo()).rejects.toMatchObject(UNREACHABLE_ERROR);
    },
  );

  it('finds the paired gateway by serial', async () => {
    const { gateway, client } = await createPairedClient(transport);

    expect(await client.findPairedGateway()).toBe(gateway.lanHost);
  });

  it('finds no gateway for another serial', async () => {
    const { client, credentials } = await createPairedClient(transport);
    client.setCredentials({ ...credentials, serial: 'OTHER' });

    expect(await client.findPairedGateway()).toBeNull();
  });
});
