import { createPairedClient, PREVIEW_ORIGIN } from '../support/transports';

function fetchApi({ lanHost }, path, options = {}) {
  return fetch(`http://${lanHost}/api/v1${path}`, options);
}

it.each([{}, { Authorization: 'Bearer unknown' }])(
  'answers the headers %j with 401',
  async (headers) => {
    const { gateway } = await createPairedClient('http');

    const response = await fetchApi(gateway, '/wifi', { headers });

    expect(response.status).toBe(401);
    expect(await response.json()).toMatchObject({ code: 'unauthorized' });
  },
);

it.each(['/identity', '/wifi', '/unknown'])('forbids caching the response of %s', async (path) => {
  const { gateway } = await createPairedClient('http');

  expect((await fetchApi(gateway, path)).headers.get('Cache-Control')).toBe('no-store');
});

it.each(['{', '{"pairingId":"phone-1","nonce":"short"}'])(
  'answers the challenge body %s with 400',
  async (body) => {
    const { gateway } = await createPairedClient('http');
    const headers = { 'Content-Type': 'application/json' };

    const response = await fetchApi(gateway, '/challenge', { method: 'POST', headers, body });

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ code: 'invalid_request' });
  },
);

it('exposes Retry-After to an allowed origin', async () => {
  const { gateway } = await createPairedClient('http');

  const { headers } = await fetchApi(gateway, '/identity', { headers: { Origin: PREVIEW_ORIGIN } });

  expect(headers.get('Access-Control-Allow-Origin')).toBe(PREVIEW_ORIGIN);
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
});

it('allows no other origin', async () => {
  const { gateway } = await createPairedClient('http');

  const { headers } = await fetchApi(gateway, '/identity', {
    headers: { Origin: 'https://other.example' },
  });

  expect(headers.get('Access-Control-Allow-Origin')).toBeNull();
});
