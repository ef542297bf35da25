import { renameNodeBody } from '@/api/gateway/generated/schemas';
import type { ClientDevice, MeshNode } from '@/api/gateway/generated/types';

import { GATEWAY_NODE_ID } from '../defaults';
import { createConflictError, createNotFoundError } from '../errors';
import { connectDevice, disconnectDevice, roamDevice } from '../simulation/connections';
import type { DeviceLink, GatewayState } from '../state';
import { parseInput, parseName } from '../validation';
import { formatInstant } from '../values';

export const NODE_RESTART_DURATION_MS = 30_000;

export function getNodes(state: GatewayState): MeshNode[] {
  return [...state.nodes.values()];
}

export function requireNode(state: GatewayState, nodeId: string): MeshNode {
  const node = state.nodes.get(nodeId);
  if (node) return node;
  throw createNotFoundError('node_not_found', `No node has id "${nodeId}"`);
}

export function renameNode(state: GatewayState, nodeId: string, body: unknown): MeshNode {
  const name = parseName(parseInput(renameNodeBody, body).name);
  return Object.assign(requireNode(state, nodeId), { name });
}

export function deleteNode(state: GatewayState, nodeId: string): void {
  const node = state.nodes.get(nodeId);
  if (!node) return;
  if (node.role === 'gateway') {
    throw createConflictError('gateway_not_removable', 'The gateway cannot be removed.');
  }
  finishRestart(state, node);
  const parentId = node.parentId ?? GATEWAY_NODE_ID;
  for (const device of listClients(state, nodeId)) roamDevice(state, device, parentId);
  for (const otherNode of state.nodes.values()) {
    if (otherNode.parentId === nodeId) otherNode.parentId = parentId;
  }
  state.nodes.delete(nodeId);
}

export function restartNode(state: GatewayState, nodeId: string): void {
  const node = requireNode(state, nodeId);
  if (state.restartsByNodeId.has(nodeId)) return;
  if (node.state !== 'online') {
    throw createConflictError(
      'extender_not_connected',
      'This extender is not connected. Unplug it and plug it back in.',
    );
  }

  const linksByMac = new Map<string, DeviceLink>();
  for (const device of listClients(state, nodeId)) {
    linksByMac.set(device.mac, { nodeId, band: device.band, signalDbm: device.signalDbm });
    disconnectDevice(state, device);
  }
  const endsAtMs = state.nowMs + NODE_RESTART_DURATION_MS;
  const backhaulLink = { signalDbm: node.signalDbm, uplinkMbps: node.uplinkMbps };
  state.restartsByNodeId.set(nodeId, { endsAtMs, backhaulLink, linksByMac });
  state.nodes.set(nodeId, { ...node, state: 'offline', signalDbm: null, uplinkMbps: null });
  if (node.role === 'gateway') state.outageEndsAtMs = endsAtMs;
}

export function finishDueRestarts(state: GatewayState): void {
  for (const [nodeId, { endsAtMs }] of state.restartsByNodeId) {
    if (endsAtMs <= state.nowMs) finishRestart(state, requireNode(state, nodeId));
  }
}

function finishRestart(state: GatewayState, node: MeshNode): void {
  const restart = state.restartsByNodeId.get(node.id);
  if (!restart) return;
  state.restartsByNodeId.delete(node.id);
  const bootedAtMs = Math.min(restart.endsAtMs, state.nowMs);
  const bootedAt = formatInstant(bootedAtMs);
  state.nodes.set(node.id, { ...node, ...restart.backhaulLink, state: 'online', bootedAt });
  for (const [mac, link] of restart.linksByMac) {
    const device = state.devices.get(mac);
    if (device && (!device.isGuest || state.guest.enabled)) {
      connectDevice(state, device, link, bootedAtMs);
    }
  }
}

function listClients(state: GatewayState, nodeId: string): ClientDevice[] {
  return [...state.devices.values()].filter((device) => device.online && device.nodeId === nodeId);
}
