import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { EXTENDER_JOIN_DELAY_MS } from '../../../dev/gateway/resources/extenderSetup';
import { FAMILY_MACS, FAMILY_NODE_IDS } from '../../../dev/gateway/scenarios/familyIds';
import { fetchProfile, getInstantAfter, UNREACHABLE_ERROR } from '../support/fixtures';
import { createPairedClient } from '../support/transports';

const { laptop, printer, kindle, doorbell } = FAMILY_MACS;

it.each([
  [{ scenario: 'empty' }, 1, 0],
  [{ scenario: 'family' }, 3, 20],
  [{ scenario: 'large' }, 8, 250],
])('loads %j with %i nodes and %i valid devices', async (options, nodeCount, deviceCount) => {
  const { client } = await createPairedClient('http', options);

  expect(await client.getNodes()).toHaveLength(nodeCount);
  expect(await client.getDevices()).toHaveLength(deviceCount);
});

it('rejects a deviceCount over the limit', () => {
  expect(() => new FakeGateway({ scenario: 'large', deviceCount: 2_501 })).toThrow(/deviceCount/);
});

it('derives its data from the seed', () => {
  const getState = (seed) => new FakeGateway({ seed }).controls.getState();

  expect(getState(7)).toEqual(getState(7));
  expect(getState(7)).not.toEqual(getState(8));
});

it('keeps the pairings when it loads a scenario', async () => {
  const { client, controls } = await createPairedClient('direct');

  controls.loadScenario('empty');

  expect(await client.getDevices()).toEqual([]);
});

it('returns copies of its records', async () => {
  const { client } = await createPairedClient('direct');
  const [profile] = await client.getProfiles();

  profile.schedules.length = 0;

  expect((await fetchProfile(client, profile.id)).schedules).toHaveLength(3);
});

it('changes the rate of an active device gradually', async () => {
  const { controls } = await createPairedClient('direct');
  const initialMbps = controls.getDevice(laptop).downMbps;

  controls.advanceClock(2_000);

  const differenceMbps = Math.abs(controls.getDevice(laptop).downMbps - initialMbps);
  expect(differenceMbps).toBeGreaterThan(0);
  expect(differenceMbps).toBeLessThan(12);
});

it('reports no traffic for an idle device', async () => {
  const { controls } = await createPairedClient('direct');

  expect(controls.getDevice(printer)).toMatchObject({ online: true, rateMbps: 0 });
});

it('changes only lastSeen while traffic is frozen', async () => {
  const { controls } = await createPairedClient('direct');
  controls.setTrafficFrozen(true);
  const device = controls.getDevice(laptop);

  controls.advanceClock(10_000);

  expect(controls.getDevice(laptop)).toEqual({ ...device, lastSeen: getInstantAfter(10_000) });
});

it('keeps the rates that a control sets', async () => {
  const { controls } = await createPairedClient('direct');

  controls.updateDevice(laptop, { downMbps: 42, upMbps: 6.3 });
  controls.advanceClock(10_000);

  expect(controls.getDevice(laptop)).toMatchObject({ downMbps: 42, upMbps: 6.3, rateMbps: 48.3 });
});

it('reconnects a known device with its settings', async () => {
  const { controls } = await createPairedClient('direct');
  const { firstSeen } = controls.getDevice(kindle);

  controls.joinDevice({ mac: kindle });

  expect(controls.getDevice(kindle)).toMatchObject({
    customName: 'Kindle',
    online: true,
    nodeId: FAMILY_NODE_IDS.gateway,
    firstSeen,
  });
});

it('roams only the devices with a poor signal to a new extender', async () => {
  const { client, controls } = await createPairedClient('direct');
  await client.startExtenderSetup({ id: 'setup-1', model: 'TX-700' });
  controls.advanceClock(EXTENDER_JOIN_DELAY_MS);
  const nodeId = (await client.getNodes()).at(-1).id;

  await client.finishExtenderSetup({ nodeId, name: 'Porch' });

  const roamedDevices = (await client.getDevices()).filter((device) => device.nodeId === nodeId);
  expect(roamedDevices).toMatchObject([{ mac: doorbell, signalDbm: -58 }]);
});

it('is found at its new address after an address change', async () => {
  const { client, controls } = await createPairedClient('direct');

  controls.setLanHost('127.0.0.2:4100');

  await expect(client.getInfo()).rejects.toMatchObject(UNREACHABLE_ERROR);
  expect(await client.findPairedGateway()).toBe('127.0.0.2:4100');
});

it('lists only the other gateways while it is not discoverable', async () => {
  const { client, controls } = await createPairedClient('direct');
  const otherGateway = {
    model: 'TG-600',
    serial: 'OTHER',
    firmware: '3.0',
    lanHost: '127.0.0.2:80',
  };

  controls.setOtherGateways([otherGateway]);
  controls.setDiscoverable(false);

  expect(await client.discover()).toEqual([otherGateway]);
});
