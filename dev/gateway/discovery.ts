import type { DiscoveredGateway, GatewayCredentials } from '@/api/gateway/GatewayClient';
import { parseLanHost } from '@/domain/lanHost';

import { createRevokedTokenError, createUnreachableError } from './errors';
import { isResponding } from './handleRequest';
import type { GatewayState } from './state';
import { cloneJson } from './values';

// For direct calls, these functions replace mDNS, addressing and the identity challenge.

export function discoverGateways(state: GatewayState): DiscoveredGateway[] {
  const ownGateways = isAdvertising(state) ? [{ ...state.identity, lanHost: state.lanHost }] : [];
  return [...ownGateways, ...cloneJson(state.otherGateways)];
}

export function isAdvertising(state: GatewayState): boolean {
  return state.isDiscoverable && isResponding(state);
}

export function findOtherGateway(
  state: GatewayState,
  lanHost: string,
): DiscoveredGateway | undefined {
  return state.otherGateways.find((gateway) => isSameHost(gateway.lanHost, lanHost));
}

export function requireOwnHost(state: GatewayState, lanHost: string): void {
  if (!isSameHost(state.lanHost, lanHost)) throw createUnreachableError();
}

export function verifyCredentials(state: GatewayState, credentials: GatewayCredentials): void {
  requireOwnHost(state, credentials.lanHost);
  if (credentials.serial !== state.identity.serial) throw createUnreachableError();
  const adminToken = state.tokensByPairingId.get(credentials.pairingId);
  if (adminToken === undefined) throw createRevokedTokenError();
  // With a different token, the gateway's answer to the challenge would be incorrect.
  if (adminToken !== credentials.adminToken) throw createUnreachableError();
}

function isSameHost(first: string, second: string): boolean {
  const localHost = parseLanHost(first);
  return localHost !== null && localHost === parseLanHost(second);
}
