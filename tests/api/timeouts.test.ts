import { HttpBackendClient } from '@/api/backend/HttpBackendClient';

import { createJsonResponse, stallBody, stallHeaders, stubFetch } from './support/fetchStub';
import { createGatewayClient, createGatewayHandler } from './support/gatewayStub';

const BACKEND_URL = 'https://api.trellis.example';

const REQUESTS = [
  {
    name: 'a gateway read',
    path: '/nodes',
    timeoutMs: 4_000,
    sendRequest: () => createGatewayClient().getNodes(),
  },
  {
    name: 'the challenge',
    path: '/challenge',
    timeoutMs: 4_000,
    sendRequest: () => createGatewayClient().setPriority([]),
  },
  {
    name: 'a gateway write',
    path: '/priority',
    timeoutMs: 8_000,
    sendRequest: () => createGatewayClient().setPriority([]),
  },
  {
    name: 'a backend request',
    path: '/me',
    timeoutMs: 10_000,
    sendRequest: () => new HttpBackendClient(BACKEND_URL).getAccount('token'),
  },
];
const TIMEOUT_CASES = REQUESTS.flatMap((request) => [
  { ...request, stalledPart: 'headers', stallResponse: stallHeaders },
  { ...request, stalledPart: 'body', stallResponse: stallBody },
]);

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it.each(TIMEOUT_CASES)(
  'times out $name with stalled $stalledPart after $timeoutMs ms',
  async ({ path, timeoutMs, sendRequest, stallResponse }) => {
    stubFetch(createGatewayHandler({ [path]: stallResponse }));
    const handleError = jest.fn();
    sendRequest().catch(handleError);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
  },
);

it('clears the timer after a response', async () => {
  stubFetch(createGatewayHandler());

  await createGatewayClient().getNodes();

  expect(jest.getTimerCount()).toBe(0);
});

it('sends a write while a read is pending', async () => {
  const records = { devices: [], profiles: [] };
  stubFetch(
    createGatewayHandler({
      '/nodes': stallHeaders,
      '/priority': () => createJsonResponse(records),
    }),
  );
  const client = createGatewayClient();
  const handleReadError = jest.fn();
  client.getNodes().catch(handleReadError);

  expect(await client.setPriority([])).toEqual(records);
  expect(handleReadError).not.toHaveBeenCalled();
});
