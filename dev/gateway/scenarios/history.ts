import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { ClientDevice, DeviceCategory, DeviceEvent } from '@/api/gateway/generated/types';
import { listScheduleWindows } from '@/domain/scheduleWindows';

import { FAILED_TEST_FIELDS } from '../resources/speedTests';
import { recordDeviceEvent } from '../simulation/connections';
import { deriveSeed, getRandomFraction } from '../simulation/random';
import { resolveTimeZone } from '../simulation/timeZone';
import { closeUsageInterval, openUsageInterval } from '../simulation/usageIntervals';
import { generateId, type GatewayState } from '../state';
import { formatInstant } from '../values';
import { FAMILY_NODE_IDS } from './familyIds';

const USAGE_HISTORY_MS = 31 * millisecondsInDay;
const MAX_EVENT_JITTER_HOURS = 1.5;
const PORTABLE_CATEGORIES: DeviceCategory[] = ['phone', 'tablet', 'laptop', 'watch', 'console'];

/** A null `result` is a failed test. */
const PAST_SPEED_TESTS = [
  { ageHours: 22.4, result: { downMbps: 504, upMbps: 48, latencyMs: 10 } },
  { ageHours: 50.7, result: { downMbps: 486, upMbps: 47, latencyMs: 11 } },
  { ageHours: 98.2, result: { downMbps: 431, upMbps: 44, latencyMs: 14 } },
  { ageHours: 191.6, result: { downMbps: 518, upMbps: 49, latencyMs: 8 } },
  { ageHours: 289.1, result: { downMbps: 297, upMbps: 36, latencyMs: 23 } },
  { ageHours: 289.5, result: null },
  { ageHours: 410.3, result: { downMbps: 472, upMbps: 46, latencyMs: 12 } },
  { ageHours: 526.8, result: { downMbps: 509, upMbps: 47, latencyMs: 10 } },
  { ageHours: 673.9, result: { downMbps: 494, upMbps: 45, latencyMs: 11 } },
];

export function addSpeedTestHistory(state: GatewayState): void {
  state.speedTests = PAST_SPEED_TESTS.map(({ ageHours, result }) => ({
    id: generateId(state, 'speed-test'),
    startedAt: formatInstant(state.nowMs - ageHours * millisecondsInHour),
    ...(result ? { status: 'done', phase: null, ...result } : FAILED_TEST_FIELDS),
  }));
}

/** The device has used the internet from `firstSeen` to `lastSeen`, outside its schedules. */
export function addUsageHistory(state: GatewayState, device: ClientDevice): void {
  const startMs = Math.max(Date.parse(device.firstSeen), state.nowMs - USAGE_HISTORY_MS);
  const endMs = Date.parse(device.lastSeen);
  if (startMs >= endMs) return;
  const profile = device.profileId === null ? null : state.profiles.get(device.profileId);
  const windows = profile
    ? listScheduleWindows(
        profile.schedules,
        { startMs, endMs },
        resolveTimeZone(state.timeZoneName, startMs),
      )
    : [];

  openUsageInterval(state, device, startMs);
  for (const window of windows) {
    closeUsageInterval(state, device.mac, window.startMs);
    if (window.endMs < endMs) openUsageInterval(state, device, window.endMs);
  }
  closeUsageInterval(state, device.mac, endMs);
}

export function addConnectionHistory(state: GatewayState, device: ClientDevice): void {
  const band = device.linkType === 'wired' ? null : (device.band ?? '5');
  recordDeviceEvent(state, device, { kind: 'connected', at: device.firstSeen, band });
  if (!device.online) {
    recordDeviceEvent(state, device, { kind: 'disconnected', at: device.lastSeen, band });
    return;
  }
  const jitterHours =
    getRandomFraction(deriveSeed(state.seed, device.mac), 0) * MAX_EVENT_JITTER_HOURS;
  for (const { ageHours, ...fields } of listPastEvents(device)) {
    const atMs = state.nowMs - (ageHours + jitterHours) * millisecondsInHour;
    if (atMs > Date.parse(device.firstSeen)) {
      recordDeviceEvent(state, device, { ...fields, at: formatInstant(atMs) });
    }
  }
}

type PastEvent = Partial<DeviceEvent> & Pick<DeviceEvent, 'kind'> & { ageHours: number };

/** Oldest first. The last event leaves the device on its current node. */
function listPastEvents({ category, nodeId }: ClientDevice): PastEvent[] {
  if (!PORTABLE_CATEGORIES.includes(category)) {
    return [
      { ageHours: 75, kind: 'disconnected' },
      { ageHours: 74.9, kind: 'connected' },
    ];
  }
  const { gateway, upstairs } = FAMILY_NODE_IDS;
  const otherNodeId = nodeId === gateway ? upstairs : gateway;
  return [
    { ageHours: 35.4, kind: 'disconnected' },
    { ageHours: 26.3, kind: 'connected' },
    { ageHours: 11.2, kind: 'disconnected' },
    { ageHours: 2.8, kind: 'connected', nodeId: otherNodeId },
    { ageHours: 0.3, kind: 'roamed', previousNodeId: otherNodeId },
  ];
}
