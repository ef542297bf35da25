import type { ClientDevice, MeshNode } from '@/api/gateway/generated/types';

import { buildNodeTree, type TreeNode } from './topology';

export type NodeProblem =
  | 'gateway_restart_timeout'
  | 'extender_restart_timeout'
  | 'installing'
  | 'parent_offline'
  | 'offline'
  | 'poor_signal'
  | 'fair_signal';

export function findTreeNode(nodes: MeshNode[], nodeId: string): TreeNode | undefined {
  return buildNodeTree(nodes).find(({ node }) => node.id === nodeId);
}

/** As on the map, an online device whose node does not exist counts as a client of the gateway. */
export function isClientOfNode(device: ClientDevice, node: MeshNode, nodeIds: string[]): boolean {
  if (!device.online) return false;
  if (device.nodeId === node.id) return true;
  return node.role === 'gateway' && !nodeIds.some((nodeId) => nodeId === device.nodeId);
}

/** Counts the online devices whose traffic passes through the node, its child extenders included. */
export function countDependentDevices(
  nodes: MeshNode[],
  devices: ClientDevice[],
  nodeId: string,
): number {
  const treeNode = findTreeNode(nodes, nodeId);
  const subtree = treeNode ? listSubtreeNodes(treeNode) : [];
  const nodeIds = nodes.map(({ id }) => id);
  return devices.filter((device) => subtree.some((node) => isClientOfNode(device, node, nodeIds)))
    .length;
}

function listSubtreeNodes({ node, children }: TreeNode): MeshNode[] {
  return [node, ...children.flatMap(listSubtreeNodes)];
}

export function getNodeProblem(
  { node, parent, linkQuality }: TreeNode,
  hasRestartTimedOut: boolean,
): NodeProblem | null {
  if (hasRestartTimedOut) return `${node.role}_restart_timeout`;
  if (node.role === 'gateway') return null;
  if (node.state === 'installing') return 'installing';
  if (node.state === 'offline') {
    return parent?.node.state === 'offline' ? 'parent_offline' : 'offline';
  }
  return linkQuality === 'poor' || linkQuality === 'fair' ? `${linkQuality}_signal` : null;
}
