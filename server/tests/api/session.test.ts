import { describe, expect, it } from 'vitest';
import { advanceClock, DAY_MS, MINUTE_MS } from '../support/clock.js';
import { CODE_CHALLENGE, PASSWORD } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const { client, dumpDatabase, startSecondInstance } = await startTestServer();
const { email, recoveryCode } = await client.signUp();

describe('POST /session', () => {
  it('exchanges a code for a token of its account', async () => {
    const session = await client.exchangeCode(await client.requestCode(email));

    const account = await client.callApi('get', '/me', { token: session.body.token });
    expect(session.status).toBe(201);
    expect(account.body.authSubject).toBe(email);
  });

  it('rejects an unknown code', async () => {
    const response = await client.exchangeCode('unknown');

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it('rejects a used code', async () => {
    const code = await client.requestCode(email);
    await client.exchangeCode(code);

    expect((await client.exchangeCode(code)).status).toBe(400);
  });

  it('accepts exactly one of several concurrent exchanges on two instances', async () => {
    const secondClient = await startSecondInstance();
    const code = await client.requestCode(email);

    const responses = await Promise.all(
      [client, secondClient, client, secondClient].map(({ exchangeCode }) => exchangeCode(code)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400, 400, 400]);
  });

  it('accepts a code that another instance issued', async () => {
    const secondClient = await startSecondInstance();

    const response = await secondClient.exchangeCode(await client.requestCode(email));

    expect(response.status).toBe(201);
  });

  it.each([
    { minuteCount: 9, expectedStatus: 201 },
    { minuteCount: 10, expectedStatus: 400 },
  ])(
    'answers $expectedStatus after $minuteCount minutes',
    async ({ minuteCount, expectedStatus }) => {
      const code = await client.requestCode(email);
      advanceClock(minuteCount * MINUTE_MS);

      expect((await client.exchangeCode(code)).status).toBe(expectedStatus);
    },
  );

  it('rejects the challenge itself as codeVerifier', async () => {
    const response = await client.exchangeCode(await client.requestCode(email), CODE_CHALLENGE);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it('consumes a code that is presented with a wrong codeVerifier', async () => {
    const code = await client.requestCode(email);
    await client.exchangeCode(code, 'x'.repeat(43));

    expect((await client.exchangeCode(code)).status).toBe(400);
  });
});

describe('DELETE /session', () => {
  it('revokes only the token of the request', async () => {
    const token = await client.signIn(email);
    const otherToken = await client.signIn(email);

    const response = await client.callApi('delete', '/session', { token });

    expect(response.status).toBe(204);
    expect((await client.callApi('get', '/me', { token })).status).toBe(401);
    expect((await client.callApi('get', '/me', { token: otherToken })).status).toBe(200);
  });
});

it('counts the 90-day session lifetime from the last use', async () => {
  const token = await client.signIn(email);
  advanceClock(89 * DAY_MS);
  await client.callApi('get', '/me', { token });
  advanceClock(89 * DAY_MS);

  expect((await client.callApi('get', '/me', { token })).status).toBe(200);
});

it('stores passwords, codes and tokens only as hashes', async () => {
  const token = await client.signIn(email);
  const code = await client.requestCode(email);

  const dump = await dumpDatabase();

  expect(dump).toContain('$argon2id$');
  for (const secret of [PASSWORD, token, code, recoveryCode, recoveryCode.replaceAll('-', '')]) {
    expect(dump).not.toContain(secret);
  }
});
