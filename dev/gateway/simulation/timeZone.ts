import { millisecondsInWeek } from 'date-fns/constants';

import type { HomeTimeZone, OffsetTransition } from '@/api/gateway/generated/types';
import { parseTimeOfDay, type TimeInterval } from '@/domain/scheduleWindows';

import { formatInstant } from '../values';

export const MACHINE_TIME_ZONE_NAME = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const LOOKAHEAD_WEEK_COUNT = 53;
const UTC_OFFSET_PATTERN = /GMT([+-])(\d\d:\d\d)/;

// Finding a transition takes dozens of Intl calls, and every request needs the time zone.
const cachedPeriods: (TimeInterval & { timeZone: HomeTimeZone })[] = [];

/** Throws a RangeError when `name` is not an IANA time zone. */
export function resolveTimeZone(name: string, epochMs: number): HomeTimeZone {
  const cachedPeriod = cachedPeriods.find(
    ({ timeZone, startMs, endMs }) =>
      timeZone.name === name && startMs <= epochMs && epochMs < endMs,
  );
  if (cachedPeriod) return cachedPeriod.timeZone;

  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    timeZoneName: 'longOffset',
  });
  const nextTransition = findNextTransition(formatter, epochMs);
  const timeZone = {
    name,
    utcOffsetMinutes: readOffsetMinutes(formatter, epochMs),
    nextTransition,
  };
  const endMs = nextTransition ? Date.parse(nextTransition.startsAt) : epochMs + millisecondsInWeek;
  cachedPeriods.push({ timeZone, startMs: epochMs, endMs });
  return timeZone;
}

function readOffsetMinutes(formatter: Intl.DateTimeFormat, epochMs: number): number {
  const [, sign, offset = '00:00'] = UTC_OFFSET_PATTERN.exec(formatter.format(epochMs)) ?? [];
  return sign === '-' ? -parseTimeOfDay(offset) : parseTimeOfDay(offset);
}

function findNextTransition(
  formatter: Intl.DateTimeFormat,
  epochMs: number,
): OffsetTransition | null {
  const currentOffsetMinutes = readOffsetMinutes(formatter, epochMs);
  const hasChanged = (timeMs: number) =>
    readOffsetMinutes(formatter, timeMs) !== currentOffsetMinutes;
  for (let weekCount = 1; weekCount <= LOOKAHEAD_WEEK_COUNT; weekCount += 1) {
    const endMs = epochMs + weekCount * millisecondsInWeek;
    if (hasChanged(endMs)) {
      const startsAtMs = bisectInterval({ startMs: endMs - millisecondsInWeek, endMs }, hasChanged);
      return {
        startsAt: formatInstant(startsAtMs),
        utcOffsetMinutes: readOffsetMinutes(formatter, startsAtMs),
      };
    }
  }
  return null;
}

/** Returns the first millisecond for which `isMatch` is true. */
function bisectInterval(
  { startMs, endMs }: TimeInterval,
  isMatch: (timeMs: number) => boolean,
): number {
  if (endMs - startMs <= 1) return endMs;
  const middleMs = Math.floor((startMs + endMs) / 2);
  return bisectInterval(
    isMatch(middleMs) ? { startMs, endMs: middleMs } : { startMs: middleMs, endMs },
    isMatch,
  );
}
