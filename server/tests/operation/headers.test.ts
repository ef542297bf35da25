import request from 'supertest';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const ALLOWED_ORIGIN = 'http://localhost:8081';
const { client, url } = await startTestServer({
  ALLOWED_ORIGINS: ALLOWED_ORIGIN,
  ALLOWED_REDIRECT_URIS: `trellis://auth, ${ALLOWED_ORIGIN}/auth`,
});

function sendPreflight(origin: string) {
  return request(url).options('/me').set({
    Origin: origin,
    'Access-Control-Request-Method': 'DELETE',
    'Access-Control-Request-Headers': 'authorization',
  });
}

it.each(['/sign-in', '/health', '/me', '/unknown'])('sets security headers on %s', async (path) => {
  const { headers } = await client.getPage(path);

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
  expect(headers['x-powered-by']).toBeUndefined();
});

it('allows a form to redirect to each allowed redirect URI', async () => {
  const { headers } = await client.getPage('/sign-in');

  expect(headers['content-security-policy']?.split(';')).toContain(
    `form-action 'self' trellis: ${ALLOWED_ORIGIN}`,
  );
});

it('answers a preflight from an allowed origin', async () => {
  expect((await sendPreflight(ALLOWED_ORIGIN)).headers).toMatchObject({
    'access-control-allow-origin': ALLOWED_ORIGIN,
    'access-control-allow-headers': 'authorization',
  });
});

it('grants no access to another origin', async () => {
  const { headers } = await sendPreflight('http://localhost:8082');

  expect(headers['access-control-allow-origin']).toBeUndefined();
});
