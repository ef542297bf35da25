import {
  createHtmlResponse,
  createJsonResponse,
  rejectConnection,
  stubFetch,
} from './support/fetchStub';
import {
  createGatewayClient,
  createGatewayHandler,
  CREDENTIALS,
  IDENTITY,
} from './support/gatewayStub';

const NEW_LAN_HOST = '127.0.0.2:4100';

const rejectPairing = () =>
  createJsonResponse({ code: 'pairing_not_found', message: 'Unknown pairing' }, 404);
const rejectToken = () => createJsonResponse({ code: 'unauthorized', message: 'Revoked' }, 401);
const answerIncorrectly = () => createJsonResponse({ nonceHmac: '0'.repeat(64) });
const reportOtherSerial = () => createJsonResponse({ ...IDENTITY, serial: 'OTHER' });

const REJECTIONS = [
  ['pairing_not_found', { '/challenge': rejectPairing }],
  ['status 401', { '/nodes': rejectToken }],
];

function listChallenges(requests) {
  return requests.filter(({ path }) => path === '/challenge');
}

it('sends the token only after the challenge', async () => {
  const requests = stubFetch(createGatewayHandler());

  await createGatewayClient().getNodes();

  expect(requests).toMatchObject([
    { path: '/challenge', authorization: null },
    { path: '/nodes', authorization: `Bearer ${CREDENTIALS.adminToken}` },
  ]);
});

it('shares one challenge between concurrent and later requests', async () => {
  const requests = stubFetch(createGatewayHandler());
  const client = createGatewayClient();

  await Promise.all([client.getNodes(), client.getNodes()]);
  await client.getNodes();

  expect(listChallenges(requests)).toHaveLength(1);
});

it.each([
  ['resetVerification', (client) => client.resetVerification()],
  ['setCredentials', (client) => client.setCredentials(CREDENTIALS)],
  ['a connection failure', (client) => Promise.allSettled([client.getDevices()])],
  ['status 401', (client) => Promise.allSettled([client.getInfo()])],
])('repeats the challenge with a new nonce after %s', async (_, invalidateVerification) => {
  const requests = stubFetch(
    createGatewayHandler({ '/devices': rejectConnection, '/info': rejectToken }),
  );
  const client = createGatewayClient();
  await client.getNodes();

  await invalidateVerification(client);
  await client.getNodes();

  expect(new Set(listChallenges(requests).map(({ body }) => body.nonce)).size).toBe(2);
});

it('withholds the token when the host changes while the challenge is pending', async () => {
  const client = createGatewayClient();
  const answerChallenge = jest.fn(answerIncorrectly).mockImplementationOnce(createGatewayHandler());
  const requests = stubFetch(createGatewayHandler({ '/challenge': answerChallenge }));
  const pendingRead = client.getNodes();

  client.resetVerification();

  await expect(pendingRead).rejects.toMatchObject({ kind: 'unreachable' });
  expect(JSON.stringify(requests)).not.toContain(CREDENTIALS.adminToken);
});

it('does not repeat the challenge after a refusal', async () => {
  const refuseWrite = () => createJsonResponse({ code: 'busy', message: 'Busy' }, 409);
  const requests = stubFetch(createGatewayHandler({ '/priority': refuseWrite }));
  const client = createGatewayClient();

  await expect(client.setPriority([])).rejects.toMatchObject({ kind: 'refused' });
  await client.getNodes();

  expect(listChallenges(requests)).toHaveLength(1);
});

it.each([
  ['an incorrect HMAC', answerIncorrectly],
  ['HTML', createHtmlResponse],
  ['other JSON', () => createJsonResponse({})],
  ['status 401', rejectToken],
  ['a connection failure', rejectConnection],
])(
  'withholds the token from a host that answers the challenge with %s',
  async (_, answerChallenge) => {
    const requests = stubFetch(createGatewayHandler({ '/challenge': answerChallenge }));

    await expect(createGatewayClient().getNodes()).rejects.toMatchObject({ kind: 'unreachable' });

    expect(JSON.stringify(requests)).not.toContain(CREDENTIALS.adminToken);
  },
);

it.each(REJECTIONS)('reports %s from the paired serial as unauthorized', async (_, routes) => {
  stubFetch(createGatewayHandler(routes));

  await expect(createGatewayClient().getNodes()).rejects.toMatchObject({ kind: 'unauthorized' });
});

it.each(REJECTIONS)('reports %s from another serial as unreachable', async (_, routes) => {
  stubFetch(createGatewayHandler({ ...routes, '/identity': reportOtherSerial }));

  await expect(createGatewayClient().getNodes()).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each(REJECTIONS)('reports %s from an unidentified host as unreachable', async (_, routes) => {
  stubFetch(createGatewayHandler({ ...routes, '/identity': createHtmlResponse }));

  await expect(createGatewayClient().getNodes()).rejects.toMatchObject({ kind: 'unreachable' });
});

it.each([
  ['another gateway', { '/identity': reportOtherSerial, '/challenge': rejectPairing }],
  ['a host with the same serial', { '/challenge': answerIncorrectly }],
])(
  'finds the moved gateway and withholds the token from %s at the old address',
  async (_, routes) => {
    const handleOldHost = createGatewayHandler(routes);
    const handleNewHost = createGatewayHandler();
    const isNewHost = ({ url }) => url.startsWith(`http://${NEW_LAN_HOST}/`);
    const requests = stubFetch((request) =>
      isNewHost(request) ? handleNewHost(request) : handleOldHost(request),
    );
    const client = createGatewayClient([CREDENTIALS.lanHost, NEW_LAN_HOST]);

    await expect(client.getNodes()).rejects.toMatchObject({ kind: 'unreachable' });

    expect(await client.findPairedGateway()).toBe(NEW_LAN_HOST);
    expect(JSON.stringify(requests)).not.toContain(CREDENTIALS.adminToken);
  },
);

it('finds a moved gateway that has revoked the token', async () => {
  stubFetch(createGatewayHandler({ '/challenge': rejectPairing }));

  expect(await createGatewayClient([NEW_LAN_HOST]).findPairedGateway()).toBe(NEW_LAN_HOST);
});
