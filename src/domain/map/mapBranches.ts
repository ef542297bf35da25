import type { ClientDevice, MeshNode } from '@/api/gateway/generated/types';

import { getDeviceLinkQuality, type LinkQuality } from '../signal';
import { buildNodeTree } from '../topology';

export const COLLAPSED_CLIENT_LIMIT = 12;

export interface MapClient {
  mac: string;
  linkQuality: LinkQuality;
}

/** A node and its clients, reduced to what decides the map's geometry and colours. */
export interface MapBranch {
  nodeId: string;
  parentId: string | null;
  depth: number;
  linkQuality: LinkQuality;
  clientCount: number;
  visibleClients: MapClient[];
}

/** Lists the branches depth first. A client of a missing node is attached to the root. */
export function listMapBranches(
  nodes: MeshNode[],
  devices: ClientDevice[],
  expandedNodeIds: string[],
): MapBranch[] {
  const tree = buildNodeTree(nodes);
  const clientsByNodeId = new Map<string | null, ClientDevice[]>(
    tree.map(({ node }) => [node.id, []]),
  );
  const [rootClients] = clientsByNodeId.values();
  for (const device of devices) {
    if (device.online) (clientsByNodeId.get(device.nodeId) ?? rootClients)?.push(device);
  }

  return tree.map(({ node, parent, depth, linkQuality }) => {
    const clients = sortNamedFirst(clientsByNodeId.get(node.id) ?? []);
    const isCollapsed =
      clients.length > COLLAPSED_CLIENT_LIMIT && !expandedNodeIds.includes(node.id);
    // The "+N" node takes the last position.
    const visibleClients = isCollapsed ? clients.slice(0, COLLAPSED_CLIENT_LIMIT - 1) : clients;
    return {
      nodeId: node.id,
      parentId: parent?.node.id ?? null,
      depth,
      linkQuality,
      clientCount: clients.length,
      visibleClients: visibleClients.map((device) => ({
        mac: device.mac,
        linkQuality: device.nodeId === node.id ? getDeviceLinkQuality(device) : 'unknown',
      })),
    };
  });
}

// This runs on every poll, so it compares plain strings instead of using a collator.
function sortNamedFirst(devices: ClientDevice[]): ClientDevice[] {
  return devices
    .map((device) => ({ device, sortKey: getSortKey(device) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ device }) => device);
}

function getSortKey({ customName, vendor, model, mac }: ClientDevice): string {
  if (customName) return `0 ${customName.toLowerCase()} ${mac}`;
  return model ? `1 ${vendor} ${model} ${mac}` : `2 ${mac}`;
}
