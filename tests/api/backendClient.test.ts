import { HttpBackendClient } from '@/api/backend/HttpBackendClient';

import {
  createHtmlResponse,
  createJsonResponse,
  rejectConnection,
  stubFetch,
} from './support/fetchStub';

const BASE_URL = 'https://api.trellis.example';
const TOKEN = 'session-token';
const ID = '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59';
const INSTANT = '2027-01-12T11:00:00.000Z';
const ACCOUNT = { id: ID, authSubject: 'ada@example.com', displayName: null, createdAt: INSTANT };
const PAIRING = { model: 'TG-700', serial: 'TG7K20394821', pairedAt: INSTANT };
const RECORD = { id: ID, ...PAIRING };

const authorization = `Bearer ${TOKEN}`;
const client = new HttpBackendClient(`${BASE_URL}/`);

it('builds the sign-in URL', () => {
  const url = client.buildSignInUrl({
    redirectUri: 'trellis://auth',
    state: 'a&b',
    codeChallenge: 'c',
  });

  expect(url).toBe(
    `${BASE_URL}/sign-in?redirect_uri=trellis%3A%2F%2Fauth&state=a%26b&code_challenge=c`,
  );
});

it('exchanges a code for a session without a token', async () => {
  const requests = stubFetch(() => createJsonResponse({ token: TOKEN }, 201));
  const body = { code: 'code', codeVerifier: 'v'.repeat(43) };

  expect(await client.createSession(body)).toEqual({ token: TOKEN });
  expect(requests).toMatchObject([
    { method: 'POST', url: `${BASE_URL}/session`, authorization: null, body },
  ]);
});

it('gets the account', async () => {
  const requests = stubFetch(() => createJsonResponse(ACCOUNT));

  expect(await client.getAccount(TOKEN)).toEqual(ACCOUNT);
  expect(requests).toMatchObject([{ method: 'GET', path: '/me', authorization }]);
});

it('lists the pairing records', async () => {
  const requests = stubFetch(() => createJsonResponse({ gateways: [RECORD] }));

  expect(await client.listGateways(TOKEN)).toEqual([RECORD]);
  expect(requests).toMatchObject([{ method: 'GET', path: '/gateways', authorization }]);
});

it('stores a pairing record without the admin token', async () => {
  const requests = stubFetch(() => createJsonResponse(RECORD));

  await client.putGateway(TOKEN, { ...RECORD, adminToken: 'secret' });

  expect(requests).toMatchObject([{ method: 'PUT', path: `/gateways/${ID}`, authorization }]);
  expect(requests[0].body).toEqual(PAIRING);
});

it('returns the reference of a diagnostics report', async () => {
  const requests = stubFetch(() => createJsonResponse({ reference: 'K7MQ-4XTP' }, 201));
  const body = { appVersion: '1.0.0' };

  expect(await client.sendDiagnostics(TOKEN, body)).toEqual({ reference: 'K7MQ-4XTP' });
  expect(requests).toMatchObject([{ method: 'POST', path: '/diagnostics', authorization, body }]);
});

it.each([
  ['deleteSession', '/session'],
  ['deleteAccount', '/me'],
  ['deleteGateway', `/gateways/${ID}`],
])('sends %s to %s', async (methodName, path) => {
  const requests = stubFetch(() => new Response(null, { status: 204 }));

  await client[methodName](TOKEN, ID);

  expect(requests).toMatchObject([{ method: 'DELETE', path, authorization }]);
});

it.each([
  [400, 'invalid_request'],
  [401, 'unauthorized'],
  [404, 'not_found'],
  [409, 'refused'],
  [429, 'rate_limited'],
  [503, 'server_error'],
])('reports status %i as %s', async (status, kind) => {
  const body = { code: 'error_code', message: 'Error message' };
  stubFetch(() => createJsonResponse(body, status));

  await expect(client.getAccount(TOKEN)).rejects.toMatchObject({
    kind,
    response: { status, ...body },
  });
});

it.each([
  ['a connection failure', rejectConnection],
  ['a captive portal', createHtmlResponse],
  ['status 401 from a proxy', () => new Response('Login required', { status: 401 })],
])('reports %s as unreachable', async (_, handleRequest) => {
  stubFetch(handleRequest);

  await expect(client.getAccount(TOKEN)).rejects.toMatchObject({ kind: 'unreachable' });
});
