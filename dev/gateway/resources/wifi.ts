import { setGuestBody, setWifiBody } from '@/api/gateway/generated/schemas';
import type { GuestNetwork, WifiConfig } from '@/api/gateway/generated/types';
import { validateSsid } from '@/domain/wifi';

import { createConflictError, createInvalidRequestError } from '../errors';
import { disconnectDevice } from '../simulation/connections';
import type { GatewayState } from '../state';
import { parseInput } from '../validation';
import { formatInstant } from '../values';

export const RADIO_RESTART_DURATION_MS = 15_000;

export function setWifi(state: GatewayState, body: unknown): WifiConfig {
  const { ssid, password } = parseInput(setWifiBody, body);
  requireAvailableSsid(ssid, state.guest.ssid);
  if (ssid !== state.wifi.ssid || password !== state.wifi.password) {
    state.wifi = { ssid, password, updatedAt: formatInstant(state.nowMs) };
    state.outageEndsAtMs = state.nowMs + RADIO_RESTART_DURATION_MS;
  }
  return state.wifi;
}

export function setGuest(state: GatewayState, body: unknown): GuestNetwork {
  const guest = parseInput(setGuestBody, body);
  requireAvailableSsid(guest.ssid, state.wifi.ssid);
  state.guest = guest;
  if (!guest.enabled || getGuestExpiryMs(state) <= state.nowMs)
    disableGuestNetwork(state, state.nowMs);
  return state.guest;
}

export function expireGuestNetwork(state: GatewayState): void {
  const expiryMs = getGuestExpiryMs(state);
  if (expiryMs <= state.nowMs) disableGuestNetwork(state, expiryMs);
}

function getGuestExpiryMs({ guest }: GatewayState): number {
  return guest.expiresAt === null ? Infinity : Date.parse(guest.expiresAt);
}

function disableGuestNetwork(state: GatewayState, atMs: number): void {
  state.guest = { ...state.guest, enabled: false, expiresAt: null };
  for (const device of state.devices.values()) {
    if (device.isGuest) disconnectDevice(state, device, atMs);
  }
}

function requireAvailableSsid(ssid: string, otherSsid: string): void {
  const errorCode = validateSsid(ssid);
  if (errorCode !== null) throw createInvalidRequestError(`ssid is invalid: ${errorCode}`);
  if (ssid === otherSsid) {
    throw createConflictError('ssid_in_use', 'Your main and guest networks need different names.');
  }
}
