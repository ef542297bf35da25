import { millisecondsInDay } from 'date-fns/constants';

import { setProtectionBody } from '@/api/gateway/generated/schemas';
import type { Protection, SecurityEvent } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { createConflictError } from '../errors';
import type { GatewayState } from '../state';
import { parseInput, parseMac } from '../validation';
import { listNewestEvents } from '../values';

const EVENT_RETENTION_MS = 30 * millisecondsInDay;

export function getSecurityEvents(state: GatewayState): SecurityEvent[] {
  return state.securityEvents.filter(
    ({ at }) => state.nowMs - Date.parse(at) <= EVENT_RETENTION_MS,
  );
}

export function setSecurityEvents(state: GatewayState, events: SecurityEvent[]): void {
  const normalizedEvents = events.map((event) => ({ ...event, mac: parseMac(event.mac) }));
  state.securityEvents = listNewestEvents(normalizedEvents, LIST_LIMITS.securityEvents);
}

export function setProtection(state: GatewayState, body: unknown): Protection {
  const { isEnabled } = parseInput(setProtectionBody, body);
  if (!state.protection.isSupported) {
    throw createConflictError('protection_unsupported', 'This gateway does not offer protection.');
  }
  state.protection.isEnabled = isEnabled;
  return state.protection;
}
