import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_GATEWAYS_PER_ACCOUNT } from '../../src/limits.js';
import { GATEWAY_FIELDS } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client } = await startTestServer();
const id = randomUUID();

async function createOwner() {
  const { token } = await client.signUp();
  return {
    putRecord: (pairingId: string, overrides = {}) =>
      client.callApi('put', `/gateways/${pairingId}`, {
        token,
        body: { ...GATEWAY_FIELDS, ...overrides },
      }),
    deleteRecord: (pairingId: string) =>
      client.callApi('delete', `/gateways/${pairingId}`, { token }),
    listRecords: async () => (await client.callApi('get', '/gateways', { token })).body.gateways,
  };
}

async function createOwnerWithRecords(recordCount: number) {
  const owner = await createOwner();
  for (let index = 0; index < recordCount; index++) await owner.putRecord(randomUUID());
  return owner;
}

describe('PUT /gateways/{id}', () => {
  it('stores and returns the record', async () => {
    const owner = await createOwner();

    const response = await owner.putRecord(id);

    expect(response).toMatchObject({ status: 200, body: { id, ...GATEWAY_FIELDS } });
    expect(await owner.listRecords()).toEqual([response.body]);
  });

  it('replaces the record with the same id, in either case', async () => {
    const owner = await createOwner();
    await owner.putRecord(id);

    await owner.putRecord(id.toUpperCase(), { model: 'TG-600' });

    expect(await owner.listRecords()).toEqual([{ id, ...GATEWAY_FIELDS, model: 'TG-600' }]);
  });

  it('is idempotent under concurrent requests', async () => {
    const owner = await createOwner();

    const responses = await Promise.all(Array.from({ length: 4 }, () => owner.putRecord(id)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await owner.listRecords()).toHaveLength(1);
  });

  it('converts pairedAt to UTC', async () => {
    const owner = await createOwner();

    await owner.putRecord(id, { pairedAt: '2026-03-01T00:30:00+02:00' });

    expect(await owner.listRecords()).toMatchObject([{ pairedAt: '2026-02-28T22:30:00.000Z' }]);
  });

  it.each([
    ['adminToken', 'secret'],
    ['model', 700],
    ['model', ''],
    ['model', 'TG\u0000'],
    ['serial', undefined],
    ['serial', 'x'.repeat(65)],
    ['pairedAt', 'yesterday'],
    ['pairedAt', '2026-02-30T00:00:00Z'],
    ['pairedAt', '0000-01-01T00:00:00Z'],
    ['pairedAt', '9999-12-31T23:59:59-12:00'],
  ])('rejects %s = %j and names the field', async (fieldName, value) => {
    const owner = await createOwner();

    const response = await owner.putRecord(id, { [fieldName]: value });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(fieldName);
    expect(await owner.listRecords()).toEqual([]);
  });

  it('enforces the record limit under concurrent requests', async () => {
    const owner = await createOwnerWithRecords(MAX_GATEWAYS_PER_ACCOUNT - 1);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => owner.putRecord(randomUUID())),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await owner.listRecords()).toHaveLength(MAX_GATEWAYS_PER_ACCOUNT);
  });

  it('replaces an existing record at the limit', async () => {
    const owner = await createOwnerWithRecords(MAX_GATEWAYS_PER_ACCOUNT - 1);
    await owner.putRecord(id);

    expect((await owner.putRecord(id, { model: 'TG-600' })).status).toBe(200);
  });
});

describe('GET /gateways', () => {
  it('lists the newest pairing first', async () => {
    const owner = await createOwnerWithRecords(3);
    await owner.putRecord(id, { pairedAt: '2026-04-01T00:00:00Z' });

    expect((await owner.listRecords())[0].id).toBe(id);
  });
});

describe('DELETE /gateways/{id}', () => {
  it("keeps another phone's pairing with the same gateway", async () => {
    const owner = await createOwnerWithRecords(1);
    const otherRecords = await owner.listRecords();
    await owner.putRecord(id);

    expect((await owner.deleteRecord(id)).status).toBe(204);
    expect(await owner.listRecords()).toEqual(otherRecords);
  });

  it('succeeds when the record is absent', async () => {
    const owner = await createOwner();

    expect((await owner.deleteRecord(id)).status).toBe(204);
  });

  it.each(['not-a-uuid', '00000000-0000-4000-8000-000000000001%20', '%E0%A4%A'])(
    'rejects the id %s',
    async (invalidId) => {
      const owner = await createOwner();

      expect((await owner.deleteRecord(invalidId)).status).toBe(400);
    },
  );
});

describe('account isolation', () => {
  it("does not list another account's records", async () => {
    await createOwnerWithRecords(1);
    const otherOwner = await createOwner();

    expect(await otherOwner.listRecords()).toEqual([]);
  });

  it('keeps separate records when two accounts use the same id and serial', async () => {
    const [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
    await owner.putRecord(id);

    await otherOwner.putRecord(id, { model: 'TG-600' });

    expect(await owner.listRecords()).toMatchObject([{ id, model: 'TG-700' }]);
    expect(await otherOwner.listRecords()).toMatchObject([{ id, model: 'TG-600' }]);
  });

  it("does not delete another account's record", async () => {
    const [owner, otherOwner] = await Promise.all([createOwner(), createOwner()]);
    await owner.putRecord(id);

    await otherOwner.deleteRecord(id);

    expect(await owner.listRecords()).toHaveLength(1);
  });
});
