import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';

import type { ClientDevice, UsageSample } from '@/api/gateway/generated/types';
import type { TimeInterval } from '@/domain/scheduleWindows';

import type { GatewayState, UsageInterval } from '../state';
import { TRAFFIC_BY_CATEGORY } from './categoryTraffic';
import { deriveSeed, getRandomFraction } from './random';
import { resolveTimeZone } from './timeZone';

type ByteCounts = Pick<UsageSample, 'bytesDown' | 'bytesUp'>;

const BYTES_PER_MEGABYTE = 1_000_000;
const SATURDAY_EVENING_MS = Date.parse('1970-01-03T17:00:00Z');

/** Activity peaks in the evening and at the weekend. The other cycles differ between devices. */
const ACTIVITY_CYCLES = [
  { periodMs: millisecondsInDay, amplitude: 0.9, hasRandomPhase: false },
  { periodMs: 5.3 * millisecondsInHour, amplitude: 0.45, hasRandomPhase: true },
  { periodMs: 2.7 * millisecondsInDay, amplitude: 0.35, hasRandomPhase: true },
  { periodMs: millisecondsInWeek, amplitude: 0.3, hasRandomPhase: false },
  { periodMs: 17 * millisecondsInDay, amplitude: 0.2, hasRandomPhase: true },
];

export function openUsageInterval(
  state: GatewayState,
  device: ClientDevice,
  startMs: number,
): void {
  const intervals = state.usageByMac.get(device.mac) ?? [];
  const previousEndMs = intervals.at(-1)?.endMs ?? startMs;
  if (previousEndMs === Infinity) return;
  intervals.push({
    // The clock can be set back, and no instant may count twice.
    startMs: Math.max(startMs, previousEndMs),
    endMs: Infinity,
    seed: deriveSeed(state.seed, device.mac),
    category: device.category,
    utcOffsetMinutes: resolveTimeZone(state.timeZoneName, state.nowMs).utcOffsetMinutes,
  });
  state.usageByMac.set(device.mac, intervals);
}

export function closeUsageInterval(state: GatewayState, mac: string, endMs: number): void {
  const interval = state.usageByMac.get(mac)?.at(-1);
  if (interval?.endMs === Infinity) interval.endMs = Math.max(interval.startMs, endMs);
}

/** Subtracts two counter readings, so that any partition of `range` has the same sum. */
export function countBytes(intervals: UsageInterval[], range: TimeInterval): ByteCounts {
  return sumBytes(
    intervals.flatMap((interval) => {
      const startMs = Math.max(interval.startMs, range.startMs);
      const endMs = Math.min(interval.endMs, range.endMs);
      if (startMs >= endMs) return [];
      const start = readByteCounters(interval, startMs);
      const end = readByteCounters(interval, endMs);
      return { bytesDown: end.bytesDown - start.bytesDown, bytesUp: end.bytesUp - start.bytesUp };
    }),
  );
}

function sumBytes(counts: ByteCounts[]): ByteCounts {
  return {
    bytesDown: counts.reduce((sum, { bytesDown }) => sum + bytesDown, 0),
    bytesUp: counts.reduce((sum, { bytesUp }) => sum + bytesUp, 0),
  };
}

/** The counters are monotonic in `epochMs`, because every cycle's `amplitude` is below 1. */
function readByteCounters(
  { seed, category, utcOffsetMinutes }: UsageInterval,
  epochMs: number,
): ByteCounts {
  const activeMs = ACTIVITY_CYCLES.reduce(
    (timeMs, { periodMs, amplitude, hasRandomPhase }, index) => {
      const peakMs = hasRandomPhase
        ? getRandomFraction(seed, index) * periodMs
        : SATURDAY_EVENING_MS;
      const msPerRadian = periodMs / (2 * Math.PI);
      return timeMs + amplitude * msPerRadian * Math.sin((timeMs - peakMs) / msPerRadian);
    },
    epochMs + utcOffsetMinutes * millisecondsInMinute,
  );
  const dayCount = activeMs / millisecondsInDay;
  const { dailyDownMegabytes, dailyUpMegabytes } = TRAFFIC_BY_CATEGORY[category];
  return {
    bytesDown: Math.floor(dayCount * dailyDownMegabytes * BYTES_PER_MEGABYTE),
    bytesUp: Math.floor(dayCount * dailyUpMegabytes * BYTES_PER_MEGABYTE),
  };
}
