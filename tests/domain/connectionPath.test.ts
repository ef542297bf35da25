import { findWeakestHop, listConnectionHops } from '@/domain/connectionPath';

import { createNode } from '../../dev/gateway/simulation/entities';

const GATEWAY = createNode({ id: 'gateway', role: 'gateway', parentId: null, backhaul: 'wired' });
const DEVICE = { online: true, linkType: 'wireless', band: '5', signalDbm: -50, nodeId: 'loft' };

function createExtender(id, parentId, fields) {
  return createNode({ id, parentId, signalDbm: -50, ...fields });
}

function listHops(extenders, deviceFields) {
  return listConnectionHops({ ...DEVICE, ...deviceFields }, [GATEWAY, ...extenders]);
}

function formatHops(hops) {
  return hops.map(({ target, quality }) => `${quality} to ${target.id}`);
}

describe('listConnectionHops', () => {
  it('follows a chain of 31 extenders to the gateway', () => {
    const nodeIds = Array.from({ length: 31 }, (_, index) => `node-${index}`);
    const extenders = nodeIds.map((id, index) =>
      createExtender(id, nodeIds[index + 1] ?? 'gateway'),
    );

    const hops = listHops(extenders, { nodeId: 'node-0' });

    expect(hops.map(({ target }) => target.id)).toEqual([...nodeIds, 'gateway']);
  });

  it.each([
    ['is missing', [createExtender('loft', 'missing')]],
    ['is the node itself', [createExtender('loft', 'loft')]],
    ['forms a loop', [createExtender('loft', 'hall'), createExtender('hall', 'loft')]],
  ])('ends in an unknown hop without a rate when the parent %s', (_, extenders) => {
    const hops = listHops(extenders);

    expect(formatHops(hops)).toEqual(['good to loft', 'unknown to gateway']);
    expect(hops[1].uplinkMbps).toBeNull();
  });

  it("has one unknown hop when the device's node is missing", () => {
    expect(formatHops(listHops([]))).toEqual(['unknown to gateway']);
  });

  it('is empty for an offline device', () => {
    expect(listHops([], { online: false, nodeId: null })).toEqual([]);
  });

  it('is empty without nodes', () => {
    expect(listConnectionHops(DEVICE, [])).toEqual([]);
  });
});

describe('findWeakestHop', () => {
  it.each([
    ['ignores good hops', -65, { signalDbm: -60 }, undefined],
    ['ignores unknown and wired hops', 0, { backhaul: 'wired', signalDbm: -90 }, undefined],
    ['ranks poor below fair', -76, { signalDbm: -75 }, 'loft'],
    ['takes the lower signal of two fair hops', -66, { signalDbm: -72 }, 'gateway'],
    ['ranks an offline extender below a poor hop', -85, { state: 'offline' }, 'gateway'],
  ])('%s', (_, signalDbm, extenderFields, expectedTargetId) => {
    const hops = listHops([createExtender('loft', 'gateway', extenderFields)], { signalDbm });

    expect(findWeakestHop(hops)?.target.id).toBe(expectedTargetId);
  });
});
