import {
  mergeDevicesBody,
  setPriorityBody,
  updateDeviceBody,
} from '@/api/gateway/generated/schemas';
import type { AffectedRecords, ClientDevice, DeviceEvent } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';
import { normalizeMac } from '@/domain/macAddress';

import { createConflictError, createInvalidRequestError, createNotFoundError } from '../errors';
import { addDeviceEvents } from '../simulation/connections';
import { closeUsageInterval } from '../simulation/usageIntervals';
import type { GatewayState } from '../state';
import { parseInput, parseMac, parseName } from '../validation';
import { changeRecords, getDevices } from './records';

export function findDevice(state: GatewayState, rawMac: string): ClientDevice | undefined {
  return state.devices.get(normalizeMac(rawMac) ?? rawMac);
}

export function requireDevice(state: GatewayState, rawMac: string): ClientDevice {
  const device = findDevice(state, rawMac);
  if (device) return device;
  throw createNotFoundError('device_not_found', `No device has mac "${rawMac}"`);
}

export function getDeviceEvents(state: GatewayState, rawMac: string): DeviceEvent[] {
  return state.eventsByMac.get(requireDevice(state, rawMac).mac) ?? [];
}

export function updateDevice(state: GatewayState, rawMac: string, body: unknown): AffectedRecords {
  const update = parseInput(updateDeviceBody, body);
  if (update.customName) update.customName = parseName(update.customName);
  const device = requireDevice(state, rawMac);
  if (typeof update.profileId === 'string' && !state.profiles.has(update.profileId)) {
    throw createConflictError('profile_not_found', 'That profile no longer exists.');
  }
  return changeRecords(state, { macs: [device.mac], profileId: update.profileId }, () => {
    Object.assign(device, update);
  });
}

export function deleteDevice(state: GatewayState, rawMac: string): AffectedRecords {
  const device = findDevice(state, rawMac);
  if (device?.online) {
    throw createConflictError('device_online', 'A connected device cannot be removed.');
  }
  return changeRecords(state, {}, () => {
    if (device) removeDevice(state, device.mac);
  });
}

export function mergeDevices(state: GatewayState, rawMac: string, body: unknown): AffectedRecords {
  const previousMac = parseMac(parseInput(mergeDevicesBody, body).previousMac);
  const device = requireDevice(state, rawMac);
  const previousDevice = state.devices.get(previousMac);
  if (previousDevice?.online) {
    throw createConflictError('device_online', 'The earlier device is still connected.');
  }
  if (previousDevice === device)
    throw createInvalidRequestError('previousMac must differ from mac');

  return changeRecords(state, { macs: [device.mac] }, () => {
    if (!previousDevice) return;
    copySettings(previousDevice, device);
    moveHistory(state, previousMac, device.mac);
    removeDevice(state, previousMac);
  });
}

export function setPriority(state: GatewayState, body: unknown): AffectedRecords {
  const macs = parseInput(setPriorityBody, body).macs.map(parseMac);
  if (new Set(macs).size < macs.length) throw createInvalidRequestError('macs must be distinct');
  if (macs.length > LIST_LIMITS.priorityDevices) {
    throw createConflictError('priority_limit', 'Remove a priority device first');
  }
  if (!macs.every((mac) => state.devices.has(mac))) {
    throw createConflictError('device_not_found', 'That device is no longer on your network.');
  }
  return changeRecords(state, { macs }, () => assignRanks(state, macs));
}

/** The device's usage and security events stay. */
export function removeDevice(state: GatewayState, mac: string): void {
  closeUsageInterval(state, mac, state.nowMs);
  state.devices.delete(mac);
  state.eventsByMac.delete(mac);
  state.fixedRatesByMac.delete(mac);
  const rankedMacs = getDevices(state)
    .filter(({ priorityRank }) => priorityRank !== null)
    .sort((first, second) => Number(first.priorityRank) - Number(second.priorityRank))
    .map((device) => device.mac);
  assignRanks(state, rankedMacs);
}

function assignRanks(state: GatewayState, rankedMacs: string[]): void {
  for (const device of state.devices.values()) {
    const index = rankedMacs.indexOf(device.mac);
    device.priorityRank = index === -1 ? null : index + 1;
  }
}

function copySettings(source: ClientDevice, target: ClientDevice): void {
  target.customName = source.customName ?? target.customName;
  target.profileId = source.profileId ?? target.profileId;
  target.priorityRank = source.priorityRank ?? target.priorityRank;
  target.firstSeen = source.firstSeen;
  if (source.paused) {
    target.paused = true;
    target.pausedUntil = source.pausedUntil;
  }
}

function moveHistory(state: GatewayState, sourceMac: string, targetMac: string): void {
  addDeviceEvents(state, targetMac, getDeviceEvents(state, sourceMac));
  const intervals = [sourceMac, targetMac].flatMap((mac) => state.usageByMac.get(mac) ?? []);
  state.usageByMac.set(targetMac, intervals);
  state.usageByMac.delete(sourceMac);
  for (const event of state.securityEvents) {
    if (event.mac === sourceMac) event.mac = targetMac;
  }
}
