import { describe, expect, it, onTestFinished } from 'vitest';
import { PASSWORD } from '../support/fixtures.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { getText } from '../support/pages.js';
import { startInstance, startTestServer } from '../support/testServer.js';

const MAX_RESPONSE_TIME_MS = 3000;
const REQUEST_COUNT_ABOVE_POOL_SIZE = 30;

const { client: directClient, databaseUrl } = await startTestServer();
const { email, token } = await directClient.signUp();

async function startInstanceBehindProxy() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { client, stopServer } = await startInstance({ DATABASE_URL: proxy.url });
  onTestFinished(async () => {
    proxy.resume();
    await stopServer();
    await proxy.stopProxy();
  });

  async function getAccountStatus() {
    return (await client.callApi('get', '/me', { token })).status;
  }

  function saturatePool() {
    return Promise.all(Array.from({ length: REQUEST_COUNT_ABOVE_POOL_SIZE }, getAccountStatus));
  }

  await saturatePool();
  return { proxy, client, getAccountStatus, saturatePool };
}

describe.each([
  { state: 'stopped', beginOutage: 'stopProxy', endOutage: 'restart' },
  { state: 'frozen', beginOutage: 'freeze', endOutage: 'resume' },
] as const)('with MySQL $state', ({ beginOutage, endOutage }) => {
  it('answers 503 within 3 s', async () => {
    const { proxy, client } = await startInstanceBehindProxy();
    await proxy[beginOutage]();
    const startTime = performance.now();

    const responses = await Promise.all([
      client.callApi('get', '/health'),
      client.callApi('get', '/me', { token }),
      client.callApi('get', '/gateways', { token }),
      client.exchangeCode('code'),
    ]);

    expect(performance.now() - startTime).toBeLessThan(MAX_RESPONSE_TIME_MS);
    for (const response of responses) {
      expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
    }
  });

  it('answers a sign-in with a page that offers a retry', async () => {
    const { proxy, client } = await startInstanceBehindProxy();
    await proxy[beginOutage]();

    const page = await client.postForm('/sign-in', { email, password: PASSWORD });

    expect(page.status).toBe(503);
    expect(getText(page, 'a')).toBe('Try again');
  });

  it('recovers when MySQL returns', async () => {
    const { proxy, getAccountStatus, saturatePool } = await startInstanceBehindProxy();
    await proxy[beginOutage]();
    const outageStatuses = await saturatePool();

    await proxy[endOutage]();

    expect(new Set(outageStatuses)).toEqual(new Set([503]));
    await expect.poll(getAccountStatus).toBe(200);
  });
});

it('recovers when the pooled connections never answer again', async () => {
  const { proxy, getAccountStatus, saturatePool } = await startInstanceBehindProxy();
  proxy.freeze();
  await saturatePool();

  proxy.resumeNewConnections();

  await expect.poll(getAccountStatus).toBe(200);
});
