import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../src/limits.js';
import { startTestServer } from '../support/testServer.js';

const { client, url } = await startTestServer();
const { token } = await client.signUp();

describe.each([
  ['post', '/session'],
  ['put', '/gateways/00000000-0000-4000-8000-000000000001'],
  ['post', '/diagnostics'],
] as const)('%s %s', (method, path) => {
  it.each([undefined, '{"code":', 'null', '[]', '"text"', '{}'])(
    'rejects the body %s',
    async (body) => {
      const response = await client.callApi(method, path, { token, body });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
  ])('rejects a body that cannot be read with %s: %s', async (headerName, value) => {
    const headers = { [headerName]: value };

    const response = await client.callApi(method, path, { token, headers, body: '{}' });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('rejects a body over the size limit', async () => {
    const body = { padding: 'x'.repeat(MAX_JSON_BODY_BYTES) };

    const response = await client.callApi(method, path, { token, body });

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

it('answers an unknown path in the error shape', async () => {
  const response = await request(url).get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({ code: 'not_found', message: expect.any(String) });
});
