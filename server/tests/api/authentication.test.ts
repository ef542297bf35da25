import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { advanceClock, DAY_MS } from '../support/clock.js';
import { operations } from '../support/contract.js';
import { startTestServer } from '../support/testServer.js';

const { client } = await startTestServer();
const { email } = await client.signUp();

const UNAUTHORIZED = {
  status: 401,
  headers: { 'www-authenticate': 'Bearer' },
  body: { code: 'unauthorized' },
};

it('documents only the code exchange and the health check as public', () => {
  const publicRoutes = operations
    .filter(({ security }) => security !== undefined)
    .map(({ method, pathTemplate }) => `${method} ${pathTemplate}`);

  expect(publicRoutes).toEqual(['post /session', 'get /health']);
});

const protectedOperations = operations.filter(({ security }) => security === undefined);

describe.each(protectedOperations)('$method $pathTemplate', ({ method, pathTemplate }) => {
  const path = pathTemplate.replace('{id}', randomUUID());

  it('rejects a missing token', async () => {
    expect(await client.callApi(method, path)).toMatchObject(UNAUTHORIZED);
  });

  it('rejects a token unused for 90 days', async () => {
    const token = await client.signIn(email);
    advanceClock(90 * DAY_MS);

    expect(await client.callApi(method, path, { token })).toMatchObject(UNAUTHORIZED);
  });

  it('rejects a revoked token', async () => {
    const token = await client.signIn(email);
    await client.callApi('delete', '/session', { token });

    expect(await client.callApi(method, path, { token })).toMatchObject(UNAUTHORIZED);
  });
});

it('rejects an authorization code used as a token', async () => {
  const token = await client.requestCode(email);

  expect(await client.callApi('get', '/me', { token })).toMatchObject(UNAUTHORIZED);
});

it('rejects a valid token under another authentication scheme', async () => {
  const headers = { Authorization: `Basic ${await client.signIn(email)}` };

  expect(await client.callApi('get', '/me', { headers })).toMatchObject(UNAUTHORIZED);
});
