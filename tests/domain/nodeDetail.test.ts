import { countDependentDevices, findTreeNode, getNodeProblem } from '@/domain/nodeDetail';

import { createNode } from '../../dev/gateway/simulation/entities';

function createChain({ hall = {}, loft = {} } = {}) {
  return [
    createNode({ id: 'root', role: 'gateway', parentId: null }),
    createNode({ id: 'hall', parentId: 'root', ...hall }),
    createNode({ id: 'loft', parentId: 'hall', ...loft }),
  ];
}

describe('countDependentDevices', () => {
  const devices = [
    ...['root', 'hall', 'loft', 'missing'].map((nodeId) => ({ nodeId, online: true })),
    { nodeId: 'loft', online: false },
  ];

  it('excludes offline devices', () => {
    expect(countDependentDevices(createChain(), devices, 'loft')).toBe(1);
  });

  it('includes the clients of child extenders', () => {
    expect(countDependentDevices(createChain(), devices, 'hall')).toBe(2);
  });

  it('counts every online device for the gateway', () => {
    expect(countDependentDevices(createChain(), devices, 'root')).toBe(4);
  });

  it('terminates when two extenders name each other as parent', () => {
    const nodes = createChain({ hall: { parentId: 'loft' } });

    expect(countDependentDevices(nodes, devices, 'hall')).toBe(1);
  });
});

describe('getNodeProblem', () => {
  it.each([
    [{ loft: { signalDbm: -65 } }, null],
    [{ loft: { signalDbm: 0 } }, null],
    [{ loft: { signalDbm: -66 } }, 'fair_signal'],
    [{ loft: { signalDbm: -76 } }, 'poor_signal'],
    [{ loft: { signalDbm: -76, backhaul: 'wired' } }, null],
    [{ loft: { state: 'offline' } }, 'offline'],
    [{ loft: { state: 'offline' }, hall: { state: 'offline' } }, 'parent_offline'],
  ])('maps %j to %p', (fields, expectedProblem) => {
    const treeNode = findTreeNode(createChain(fields), 'loft');

    expect(getNodeProblem(treeNode, false)).toBe(expectedProblem);
  });
});
