import { millisecondsInMinute } from 'date-fns/constants';

import { finishExtenderSetupBody, startExtenderSetupBody } from '@/api/gateway/generated/schemas';
import type { MeshNode } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';
import { getSignalQuality } from '@/domain/signal';
import { isSupportedModel } from '@/domain/supportedModels';

import { DEFAULT_EXTENDER_SIGNAL_DBM } from '../defaults';
import { createConflictError } from '../errors';
import { roamDevice } from '../simulation/connections';
import { createNode, estimateUplinkMbps } from '../simulation/entities';
import { generateId, type GatewayState } from '../state';
import { parseInput, parseName } from '../validation';
import { formatInstant } from '../values';
import { deleteNode } from './nodes';

export const EXTENDER_JOIN_DELAY_MS = 6_000;
const SETUP_TIMEOUT_MS = 30 * millisecondsInMinute;
const ROAMED_DEVICE_SIGNAL_DBM = -58;

export function startExtenderSetup(state: GatewayState, body: unknown): void {
  const request = parseInput(startExtenderSetupBody, body);
  if (state.extenderSetup?.id === request.id) return;
  cancelExtenderSetup(state);
  if (state.nodes.size >= LIST_LIMITS.nodes) {
    throw createConflictError('node_limit', 'Your network is full. Remove an extender first.');
  }
  state.extenderSetup = { ...request, startedAtMs: state.nowMs, nodeId: null };
}

export function finishExtenderSetup(state: GatewayState, body: unknown): MeshNode {
  const request = parseInput(finishExtenderSetupBody, body);
  const name = parseName(request.name);
  const node = state.nodes.get(request.nodeId);
  const isReplay = node?.role === 'extender' && node.state !== 'installing' && node.name === name;
  if (isReplay) return node;

  if (!node || state.extenderSetup?.nodeId !== node.id) {
    throw createConflictError('setup_not_open', 'This setup has ended. Start again.');
  }
  if (!isSupportedModel('extender', node.model)) {
    throw createConflictError('unsupported_model', 'This extender model is not supported.');
  }
  if (node.signalDbm === null && node.uplinkMbps === null) {
    throw createConflictError('extender_not_connected', 'The extender is not connected yet.');
  }
  node.name = name;
  node.state = 'online';
  roamPoorSignalDevices(state, node.id);
  closeSetup(state);
  return node;
}

export function cancelExtenderSetup(state: GatewayState): void {
  const nodeId = state.extenderSetup?.nodeId;
  if (nodeId) deleteNode(state, nodeId);
  closeSetup(state);
}

export function setExtenderSignal(state: GatewayState, signalDbm: number | null): void {
  state.extenderSignalDbm = signalDbm;
  for (const node of state.nodes.values()) {
    if (node.state !== 'installing') continue;
    node.signalDbm = signalDbm;
    node.uplinkMbps = estimateUplinkMbps(signalDbm);
  }
}

export function advanceExtenderSetup(state: GatewayState): void {
  const { extenderSetup: setup, nextExtender } = state;
  if (!setup) return;
  if (state.nowMs >= setup.startedAtMs + SETUP_TIMEOUT_MS) return cancelExtenderSetup(state);
  if (setup.nodeId !== null || nextExtender === null) return;

  const joinsAtMs = setup.startedAtMs + (nextExtender.delayMs ?? EXTENDER_JOIN_DELAY_MS);
  if (state.nowMs < joinsAtMs) return;
  const node = createNode({
    id: generateId(state, 'node'),
    model: nextExtender.model ?? setup.model,
    state: 'installing',
    signalDbm: state.extenderSignalDbm,
    bootedAt: formatInstant(joinsAtMs),
  });
  state.nodes.set(node.id, node);
  setup.nodeId = node.id;
}

function roamPoorSignalDevices(state: GatewayState, nodeId: string): void {
  for (const device of state.devices.values()) {
    if (!device.online || getSignalQuality(device.signalDbm) !== 'poor') continue;
    roamDevice(state, device, nodeId);
    device.signalDbm = ROAMED_DEVICE_SIGNAL_DBM;
  }
}

function closeSetup(state: GatewayState): void {
  // The next unit starts beside the gateway again.
  if (state.extenderSetup?.nodeId) state.extenderSignalDbm = DEFAULT_EXTENDER_SIGNAL_DBM;
  state.extenderSetup = null;
}
