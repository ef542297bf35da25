import { createHash, randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { DIAGNOSTICS_REPORT, GATEWAY_FIELDS } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client, dumpDatabase } = await startTestServer();

async function createAccountWithRowsInEveryTable() {
  const { email, token } = await client.signUp();
  const pairingId = randomUUID();
  await client.callApi('put', `/gateways/${pairingId}`, { token, body: GATEWAY_FIELDS });
  const receipt = await client.callApi('post', '/diagnostics', { token, body: DIAGNOSTICS_REPORT });
  await client.requestCode(email);
  await client.postForm('/sign-in', { email, password: 'wrong password' });
  const account = await client.callApi('get', '/me', { token });

  const emailHash = createHash('sha256').update(email).digest('hex');
  const identifiers = [account.body.id, email, emailHash, pairingId, receipt.body.reference];
  return { token, identifiers };
}

describe('GET /me', () => {
  it('returns the normalised e-mail, trimmed name and creation time', async () => {
    freezeClock();
    const { token } = await client.signUp({ email: ' Owner@Example.COM ', displayName: ' 家 🏠 ' });

    const response = await client.callApi('get', '/me', { token });

    expect(response.body).toMatchObject({
      authSubject: 'owner@example.com',
      displayName: '家 🏠',
      createdAt: new Date().toISOString(),
    });
  });

  it('returns a null displayName for a blank name', async () => {
    const { token } = await client.signUp({ displayName: '  ' });

    expect((await client.callApi('get', '/me', { token })).body.displayName).toBeNull();
  });
});

describe('DELETE /me', () => {
  it('removes everything stored for the account', async () => {
    const { token, identifiers } = await createAccountWithRowsInEveryTable();

    const response = await client.callApi('delete', '/me', { token });

    const dump = await dumpDatabase();
    expect(response.status).toBe(204);
    for (const identifier of identifiers) expect(dump).not.toContain(identifier);
  });

  it("keeps another account's rows", async () => {
    const { identifiers } = await createAccountWithRowsInEveryTable();
    const { token } = await client.signUp();

    await client.callApi('delete', '/me', { token });

    const dump = await dumpDatabase();
    for (const identifier of identifiers) expect(dump).toContain(identifier);
  });

  it('makes the e-mail available for a new account', async () => {
    const { email, token: oldToken } = await client.signUp();
    await client.callApi('delete', '/me', { token: oldToken });

    const { token } = await client.signUp({ email });

    expect((await client.callApi('get', '/me', { token })).status).toBe(200);
    expect((await client.callApi('get', '/me', { token: oldToken })).status).toBe(401);
  });
});
