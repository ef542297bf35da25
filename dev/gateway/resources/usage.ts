import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

import { getUsageQueryParams } from '@/api/gateway/generated/schemas';
import type { HomeTimeZone, UsagePeriod, UsageReport } from '@/api/gateway/generated/types';
import { convertToInstant, convertToWallClock } from '@/domain/homeTime';

import { resolveTimeZone } from '../simulation/timeZone';
import { countBytes } from '../simulation/usageIntervals';
import type { GatewayState } from '../state';
import { parseInput, parseMac } from '../validation';
import { formatInstant } from '../values';

const DAY_COUNT_BY_PERIOD: Record<UsagePeriod, number> = { day: 1, week: 7, month: 30 };

export function getUsage(state: GatewayState, query: unknown): UsageReport {
  const { period, mac: rawMac } = parseInput(getUsageQueryParams, query);
  const selectedMac = rawMac ? parseMac(rawMac) : null;
  const usageEntries = [...state.usageByMac].filter(([mac]) => !selectedMac || mac === selectedMac);
  const allIntervals = usageEntries.flatMap(([, intervals]) => intervals);

  // Resolved before the period starts, so that `nextTransition` covers a transition inside it.
  const lookbackMs = (DAY_COUNT_BY_PERIOD[period] + 1) * millisecondsInDay;
  const timeZone = resolveTimeZone(state.timeZoneName, state.nowMs - lookbackMs);
  const sampleStartsMs = listSampleStartsMs(period, state.nowMs, timeZone);
  const periodRange = { startMs: Math.min(...sampleStartsMs), endMs: state.nowMs };

  const samples = sampleStartsMs.map((startMs, index) => {
    const wallClock = convertToWallClock(new Date(startMs), timeZone);
    return {
      periodStart: formatInstant(startMs),
      localDate: formatISO(wallClock, { representation: 'date' }),
      localHour: period === 'day' ? wallClock.getHours() : null,
      ...countBytes(allIntervals, { startMs, endMs: sampleStartsMs[index + 1] ?? state.nowMs }),
    };
  });
  const deviceSamples = usageEntries
    .map(([mac, intervals]) => ({
      mac,
      periodStart: formatInstant(periodRange.startMs),
      ...countBytes(intervals, periodRange),
    }))
    .filter(({ bytesDown, bytesUp }) => bytesDown + bytesUp > 0);
  return { period, samples, deviceSamples };
}

function listSampleStartsMs(period: UsagePeriod, nowMs: number, timeZone: HomeTimeZone): number[] {
  const today = startOfDay(convertToWallClock(new Date(nowMs), timeZone));
  if (period === 'day') {
    const midnightMs = convertToInstant(today, timeZone).getTime();
    const hourCount = Math.floor((nowMs - midnightMs) / millisecondsInHour) + 1;
    return Array.from({ length: hourCount }, (_, index) => midnightMs + index * millisecondsInHour);
  }
  const dayCount = DAY_COUNT_BY_PERIOD[period];
  return Array.from({ length: dayCount }, (_, index) =>
    convertToInstant(addDays(today, index + 1 - dayCount), timeZone).getTime(),
  );
}
