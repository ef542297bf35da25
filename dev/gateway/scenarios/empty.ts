import { millisecondsInDay } from 'date-fns/constants';

import { GATEWAY_NODE_ID } from '../defaults';
import { createNode } from '../simulation/entities';
import type { NetworkState } from '../state';
import { formatInstant } from '../values';

export const NODE_UPTIME_MS = 12 * millisecondsInDay;

export function createEmptyNetwork(model: string, nowMs: number): NetworkState {
  const bootedAt = formatInstant(nowMs - NODE_UPTIME_MS);
  const gatewayNode = createNode({
    id: GATEWAY_NODE_ID,
    name: 'Living room',
    role: 'gateway',
    model,
    parentId: null,
    backhaul: 'wired',
    bootedAt,
  });
  return {
    nodes: new Map([[gatewayNode.id, gatewayNode]]),
    restartsByNodeId: new Map(),
    extenderSetup: null,
    devices: new Map(),
    initialDeviceCount: 0,
    leaseCount: 0,
    requesterMac: null,
    eventsByMac: new Map(),
    fixedRatesByMac: new Map(),
    usageByMac: new Map(),
    profiles: new Map(),
    guest: {
      enabled: false,
      ssid: 'Maple House Guest',
      password: 'k7mq4xtp9wdh',
      durationMinutes: 240,
      expiresAt: null,
    },
    wifi: { ssid: 'Maple House', password: 'amber-kettle-42', updatedAt: bootedAt },
    outageEndsAtMs: null,
    speedTests: [],
    securityEvents: [],
  };
}
