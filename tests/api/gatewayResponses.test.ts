import { LIST_LIMITS } from '@/domain/limits';

import { createHtmlResponse, createJsonResponse, stubFetch } from './support/fetchStub';
import { createGatewayClient, createGatewayHandler, SAMPLE_STATE } from './support/gatewayStub';

const MAC = '00:00:5e:00:53:ab';
const { info, nodes, devices, profiles, speedTests } = SAMPLE_STATE;
const [device] = devices;
const at = info.currentTime;
const deviceEvent = {
  id: 'event-1',
  at,
  kind: 'connected',
  nodeId: 'node-1',
  previousNodeId: null,
  band: '5',
};
const securityEvent = {
  id: 'event-1',
  at,
  mac: MAC,
  kind: 'site_blocked',
  target: 'malware.example',
};

const LISTS = [
  ['getNodes', '/nodes', LIST_LIMITS.nodes, nodes[0]],
  ['getDevices', '/devices', LIST_LIMITS.devices, device],
  ['getDeviceEvents', `/devices/${MAC}/events`, LIST_LIMITS.deviceEvents, deviceEvent],
  ['getProfiles', '/profiles', LIST_LIMITS.profiles, profiles[0]],
  ['getSpeedTests', '/speed-tests', LIST_LIMITS.speedTests, speedTests[0]],
  ['getSecurityEvents', '/security/events', LIST_LIMITS.securityEvents, securityEvent],
];

function createClientWithBodies(bodiesByPath) {
  const routes = Object.entries(bodiesByPath).map(([path, body]) => [
    path,
    () => createJsonResponse(body),
  ]);
  stubFetch(createGatewayHandler(Object.fromEntries(routes)));
  return createGatewayClient();
}

it.each(['00-00-5E-00-53-AB', '00:00:5e:00:53:ab', '00005e0053ab'])(
  'normalises %s in every response',
  async (mac) => {
    const records = {
      devices: [{ ...device, mac }],
      profiles: [{ ...profiles[0], deviceMacs: [mac] }],
    };
    const deviceSamples = [{ mac, periodStart: at, bytesDown: 1, bytesUp: 1 }];
    const client = createClientWithBodies({
      '/info': { ...info, requesterMac: mac },
      '/devices': records.devices,
      '/profiles': records.profiles,
      '/priority': records,
      '/usage': { period: 'day', samples: [], deviceSamples },
      '/security/events': [{ ...securityEvent, mac }],
    });

    expect(await client.getInfo()).toMatchObject({ requesterMac: MAC });
    expect(await client.getDevices()).toMatchObject([{ mac: MAC }]);
    expect(await client.getProfiles()).toMatchObject([{ deviceMacs: [MAC] }]);
    expect(await client.setPriority([])).toMatchObject({
      devices: [{ mac: MAC }],
      profiles: [{ deviceMacs: [MAC] }],
    });
    expect(await client.getUsage('day')).toMatchObject({ deviceSamples: [{ mac: MAC }] });
    expect(await client.getSecurityEvents()).toMatchObject([{ mac: MAC }]);
  },
);

it.each([
  ['an empty MAC address', { ...device, mac: '' }],
  ['a missing field', { mac: MAC }],
  ['null', null],
])('keeps 20 valid devices beside %s', async (_, invalidRecord) => {
  const client = createClientWithBodies({ '/devices': [invalidRecord, ...devices] });

  expect(await client.getDevices()).toHaveLength(20);
});

it('reports a list whose 20 items are all invalid as unreachable', async () => {
  const client = createClientWithBodies({ '/devices': devices.map(({ mac }) => ({ mac })) });

  await expect(client.getDevices()).rejects.toMatchObject({ kind: 'unreachable' });
});

it('drops an invalid record that is the only item of its list', async () => {
  const client = createClientWithBodies({ '/profiles': [{ id: 'profile-1' }] });

  expect(await client.getProfiles()).toEqual([]);
});

it('ignores unknown fields', async () => {
  const client = createClientWithBodies({ '/devices': [{ ...device, channel: 36 }] });

  expect(await client.getDevices()).toEqual([device]);
});

it('reads an unrecognised category as unknown', async () => {
  const client = createClientWithBodies({ '/devices': [{ ...device, category: 'car' }] });

  expect(await client.getDevices()).toMatchObject([{ category: 'unknown' }]);
});

it.each(LISTS)(
  'accepts a %s response at the limit',
  async (methodName, path, maxItemCount, item) => {
    const client = createClientWithBodies({ [path]: Array(maxItemCount).fill(item) });

    expect(await client[methodName](MAC)).toHaveLength(maxItemCount);
  },
);

it.each(LISTS)(
  'refuses a %s response over the limit',
  async (methodName, path, maxItemCount, item) => {
    const client = createClientWithBodies({ [path]: Array(maxItemCount + 1).fill(item) });

    await expect(client[methodName](MAC)).rejects.toMatchObject({ kind: 'limit_exceeded' });
  },
);

it.each([
  ['getDevices', '/devices'],
  ['setPriority', '/priority'],
  ['cancelExtenderSetup', '/extender-setup'],
])('reports the HTML of a captive portal as unreachable in %s', async (methodName, path) => {
  stubFetch(createGatewayHandler({ [path]: createHtmlResponse }));

  await expect(createGatewayClient()[methodName]([])).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

it('reports JSON of another shape as unreachable', async () => {
  const client = createClientWithBodies({ '/devices': { isLoginRequired: true } });

  await expect(client.getDevices()).rejects.toMatchObject({ kind: 'unreachable' });
});
