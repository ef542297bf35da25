import type { ClientDevice, MeshNode } from '@/api/gateway/generated/types';

import { getDeviceLinkQuality, type LinkQuality } from './signal';
import { buildNodeTree, type TreeNode } from './topology';

/** Worst first. */
const WEAK_QUALITIES: LinkQuality[] = ['offline', 'poor', 'fair'];

export type PathNode = Pick<MeshNode, 'id' | 'name' | 'role'>;

export interface ConnectionHop {
  /** Null for the first hop, which starts at the device. */
  source: PathNode | null;
  target: PathNode;
  quality: LinkQuality;
  signalDbm: number | null;
  band: ClientDevice['band'];
  uplinkMbps: number | null;
}

/**
 * Lists the hops from `device` to the gateway; none while it is offline. As on the map, a device
 * whose `nodeId` does not exist has an unknown link to the gateway.
 */
export function listConnectionHops(device: ClientDevice, nodes: MeshNode[]): ConnectionHop[] {
  const tree = buildNodeTree(nodes);
  const accessPoint = tree.find(({ node }) => node.id === device.nodeId);
  const firstNode = accessPoint ?? tree[0];
  if (!device.online || !firstNode) return [];

  const deviceHop: ConnectionHop = {
    source: null,
    target: getPathNode(firstNode),
    quality: accessPoint ? getDeviceLinkQuality(device) : 'unknown',
    signalDbm: device.signalDbm,
    band: device.band,
    uplinkMbps: null,
  };
  return [deviceHop, ...listBackhaulHops(firstNode)];
}

/** Finds the offline, poor or fair hop that limits the path. Among equals, the lowest signal. */
export function findWeakestHop(hops: ConnectionHop[]): ConnectionHop | undefined {
  const getRank = (hop: ConnectionHop) => WEAK_QUALITIES.indexOf(hop.quality);
  return hops
    .filter((hop) => WEAK_QUALITIES.includes(hop.quality))
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || (first.signalDbm ?? 0) - (second.signalDbm ?? 0),
    )[0];
}

function listBackhaulHops(treeNode: TreeNode): ConnectionHop[] {
  const { node, parent, linkQuality } = treeNode;
  if (parent === null) return [];
  const isMeasured = linkQuality !== 'unknown' && linkQuality !== 'offline';
  const hop: ConnectionHop = {
    source: getPathNode(treeNode),
    target: getPathNode(parent),
    quality: linkQuality,
    signalDbm: node.signalDbm,
    band: null,
    uplinkMbps: isMeasured ? node.uplinkMbps : null,
  };
  return [hop, ...listBackhaulHops(parent)];
}

function getPathNode({ node: { id, name, role } }: TreeNode): PathNode {
  return { id, name, role };
}
