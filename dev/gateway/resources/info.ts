import { setTimeZoneBody } from '@/api/gateway/generated/schemas';
import type { GatewayInfo, HomeTimeZone } from '@/api/gateway/generated/types';

import { createConflictError } from '../errors';
import { resolveTimeZone } from '../simulation/timeZone';
import { getTotalRates } from '../simulation/traffic';
import type { GatewayState } from '../state';
import { parseInput } from '../validation';
import { formatInstant } from '../values';

export function getInfo(state: GatewayState): GatewayInfo {
  return {
    ...state.identity,
    ssid: state.wifi.ssid,
    isInternetOnline: state.isInternetOnline,
    ...getTotalRates(state),
    requesterMac: state.requesterMac,
    protection: state.protection,
    currentTime: formatInstant(state.nowMs),
    timeZone: resolveTimeZone(state.timeZoneName, state.nowMs),
  };
}

export function setTimeZone(state: GatewayState, body: unknown): HomeTimeZone {
  const { name } = parseInput(setTimeZoneBody, body);
  try {
    const timeZone = resolveTimeZone(name, state.nowMs);
    state.timeZoneName = name;
    return timeZone;
  } catch {
    throw createConflictError('unknown_time_zone', 'The gateway does not know that time zone.');
  }
}
