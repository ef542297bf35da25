import type { ClientDevice, DeviceEvent } from '@/api/gateway/generated/types';
import { LIST_LIMITS } from '@/domain/limits';

import { GATEWAY_NODE_ID } from '../defaults';
import { generateId, type DeviceLink, type GatewayState } from '../state';
import { formatInstant, listNewestEvents } from '../values';
import { closeUsageInterval } from './usageIntervals';

export const NO_LINK: DeviceLink = { nodeId: null, band: null, signalDbm: null };

export function connectDevice(
  state: GatewayState,
  device: ClientDevice,
  link: DeviceLink,
  atMs = state.nowMs,
): void {
  if (device.online) return;
  Object.assign(device, link, { online: true });
  recordDeviceEvent(state, device, { kind: 'connected', at: formatInstant(atMs) });
}

export function disconnectDevice(
  state: GatewayState,
  device: ClientDevice,
  atMs = state.nowMs,
): void {
  if (!device.online) return;
  const at = formatInstant(atMs);
  recordDeviceEvent(state, device, { kind: 'disconnected', at });
  closeUsageInterval(state, device.mac, atMs);
  Object.assign(device, NO_LINK, { online: false, lastSeen: at });
}

export function roamDevice(state: GatewayState, device: ClientDevice, nodeId: string): void {
  const previousNodeId = device.nodeId;
  if (!device.online) throw new Error(`Device "${device.mac}" is offline and cannot roam`);
  if (previousNodeId === nodeId) return;
  device.nodeId = nodeId;
  recordDeviceEvent(state, device, {
    kind: 'roamed',
    at: formatInstant(state.nowMs),
    previousNodeId,
  });
}

export function recordDeviceEvent(
  state: GatewayState,
  device: ClientDevice,
  fields: Partial<DeviceEvent> & Pick<DeviceEvent, 'kind' | 'at'>,
): void {
  const event: DeviceEvent = {
    id: generateId(state, 'device-event'),
    nodeId: device.nodeId ?? GATEWAY_NODE_ID,
    previousNodeId: null,
    band: device.band,
    ...fields,
  };
  addDeviceEvents(state, device.mac, [event]);
}

export function addDeviceEvents(state: GatewayState, mac: string, events: DeviceEvent[]): void {
  const allEvents = [...events, ...(state.eventsByMac.get(mac) ?? [])];
  state.eventsByMac.set(mac, listNewestEvents(allEvents, LIST_LIMITS.deviceEvents));
}
