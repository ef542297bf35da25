import { splitCaption } from '@/domain/map/caption';
import { listMapBranches } from '@/domain/map/mapBranches';

const GATEWAY = {
  id: 'gateway',
  role: 'gateway',
  parentId: null,
  backhaul: 'wired',
  state: 'online',
};

function createExtender(id, parentId) {
  return { id, role: 'extender', parentId, backhaul: 'wireless', signalDbm: -50, state: 'online' };
}

function createClient(mac, fields) {
  return { mac, nodeId: 'gateway', online: true, linkType: 'wireless', signalDbm: -50, ...fields };
}

function createClients(count) {
  return Array.from({ length: count }, (_, index) => createClient(`mac-${index}`));
}

it('lists each extender directly after its parent', () => {
  const nodes = [
    createExtender('shed', 'hall'),
    createExtender('hall', 'gateway'),
    createExtender('loft', 'gateway'),
    GATEWAY,
  ];

  const nodeIds = listMapBranches(nodes, [], []).map((branch) => branch.nodeId);

  expect(nodeIds).toEqual(['gateway', 'hall', 'shed', 'loft']);
});

it('attaches two extenders that name each other to the gateway by unknown links', () => {
  const [, ...extenders] = listMapBranches(
    [GATEWAY, createExtender('a', 'b'), createExtender('b', 'a')],
    [],
    [],
  );

  expect(extenders).toMatchObject([
    { nodeId: 'a', parentId: 'gateway', linkQuality: 'unknown' },
    { nodeId: 'b', parentId: 'gateway', linkQuality: 'unknown' },
  ]);
});

it('attaches an extender with a missing parent to the gateway by an unknown link', () => {
  const [, extender] = listMapBranches([GATEWAY, createExtender('a', 'missing')], [], []);

  expect(extender).toMatchObject({ parentId: 'gateway', linkQuality: 'unknown' });
});

it('attaches a client of a missing node to the gateway by an unknown link', () => {
  const [branch] = listMapBranches([GATEWAY], [createClient('a', { nodeId: 'missing' })], []);

  expect(branch.visibleClients).toEqual([{ mac: 'a', linkQuality: 'unknown' }]);
});

it('omits offline clients', () => {
  const [branch] = listMapBranches([GATEWAY], [createClient('a', { online: false })], []);

  expect(branch.clientCount).toBe(0);
});

it('sorts named clients first', () => {
  const clients = [
    createClient('a'),
    createClient('b', { model: 'Envy' }),
    createClient('c', { customName: 'Zoo' }),
  ];

  const [branch] = listMapBranches([GATEWAY], clients, []);

  expect(branch.visibleClients.map((client) => client.mac)).toEqual(['c', 'b', 'a']);
});

it.each([
  [12, [], 12],
  [13, [], 11],
  [13, ['gateway'], 13],
])('of %d clients with %p expanded, shows %d', (clientCount, expandedNodeIds, expectedCount) => {
  const [branch] = listMapBranches([GATEWAY], createClients(clientCount), expandedNodeIds);

  expect(branch.visibleClients).toHaveLength(expectedCount);
});

it.each([
  ['Hall TV', ['Hall TV']],
  ['Chromebook', ['Chromebook']],
  ['HP Envy 6000', ['HP Envy', '6000']],
  ['Chromebook Spin', ['Chromebook', 'Spin']],
  ['00:00:5e:00:53:ab', ['00:00:5e:', '00:53:ab']],
])('splits the caption %p into %p', (name, expectedLines) => {
  expect(splitCaption(name)).toEqual(expectedLines);
});
