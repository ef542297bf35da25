import type { MeshNode } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { setExtenderSignal } from '../resources/extenderSetup';
import { deleteNode, requireNode } from '../resources/nodes';
import { createNode } from '../simulation/entities';
import { generateId, type GatewayState, type NextExtender } from '../state';
import { formatInstant } from '../values';
import { bindControl } from './bindControl';

export function createNodeControls(state: GatewayState) {
  return {
    addNode: bindControl(state, addNode),
    /** Changes only `fields`, so it can also produce an inconsistent topology. */
    updateNode: bindControl(state, (_, nodeId: string, fields: Partial<Omit<MeshNode, 'id'>>) => {
      Object.assign(requireNode(state, nodeId), fields);
    }),
    removeNode: bindControl(state, deleteNode),
    /** Applies to the open setup and to later ones. With null, no extender joins. */
    setNextExtender: bindControl(state, (_, extender: NextExtender | null) => {
      state.nextExtender = extender && { ...extender };
    }),
    /** Null means that the installing extender has no link. */
    setExtenderSignal: bindControl(state, setExtenderSignal),
  };
}

function addNode(state: GatewayState, fields: Partial<MeshNode> = {}): MeshNode {
  if (state.nodes.size >= LIST_LIMITS.nodes) {
    throw new RangeError(`The node count is at its limit of ${LIST_LIMITS.nodes}`);
  }
  const node = createNode({
    id: generateId(state, 'node'),
    bootedAt: formatInstant(state.nowMs),
    ...fields,
  });
  state.nodes.set(node.id, node);
  return node;
}
