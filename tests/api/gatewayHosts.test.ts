import { createJsonResponse, rejectConnection, stubFetch } from './support/fetchStub';
import {
  createGatewayClient,
  createGatewayHandler,
  CREDENTIALS,
  IDENTITY,
} from './support/gatewayStub';

const NON_LOCAL_HOSTS = [
  '203.0.113.5:80',
  '172.32.0.1:80',
  'gateway.example:80',
  'trellis.local.example:80',
  '192.168.1.1@gateway.example',
];

it.each(NON_LOCAL_HOSTS)('refuses %s without a request', async (lanHost) => {
  const requests = stubFetch(createGatewayHandler());
  const client = createGatewayClient([lanHost]);
  client.setCredentials({ ...CREDENTIALS, lanHost });
  const attempt = { lanHost, pairingId: 'phone-1', adminCode: 'AAAA1111' };

  await expect(client.getIdentity(lanHost)).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(client.pairGateway(attempt)).rejects.toMatchObject({ kind: 'unreachable' });
  await expect(client.getNodes()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(await client.discover()).toEqual([]);

  expect(requests).toEqual([]);
});

it.each([
  '10.0.0.1:80',
  '172.16.0.1:8080',
  '192.168.1.1:80',
  '169.254.10.20:80',
  'trellis.local:80',
])('requests the local host %s', async (lanHost) => {
  const requests = stubFetch(createGatewayHandler());

  await createGatewayClient().getIdentity(lanHost);

  expect(requests).toMatchObject([
    { url: `http://${lanHost}/api/v1/identity`, authorization: null },
  ]);
});

it('discovers the hosts that respond when another does not', async () => {
  stubFetch(({ url }) =>
    url.includes('10.0.0.1') ? rejectConnection() : createJsonResponse(IDENTITY),
  );

  const gateways = await createGatewayClient(['10.0.0.1:80', '10.0.0.2:80']).discover();

  expect(gateways).toEqual([{ ...IDENTITY, lanHost: '10.0.0.2:80' }]);
});
