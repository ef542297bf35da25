import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import type { HomeTimeZone, Schedule } from '@/api/gateway/generated/types';

/** Epoch milliseconds. Includes `startMs` and excludes `endMs`. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** One occurrence of a weekly schedule. */
export interface ScheduleWindow extends TimeInterval {
  schedule: Schedule;
}

interface OffsetPeriod extends TimeInterval {
  offsetMs: number;
}

/** Converts "HH:mm" to minutes after midnight. */
export function parseTimeOfDay(timeOfDay: string): number {
  const [hours = 0, minutes = 0] = timeOfDay.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

export function getScheduleDurationMinutes({ start, end }: Pick<Schedule, 'start' | 'end'>) {
  return (parseTimeOfDay(end) - parseTimeOfDay(start) + minutesInDay) % minutesInDay;
}

/**
 * Lists, by start, the intervals that overlap `range` in which the home's wall clock is inside a
 * schedule. An occurrence that spans a daylight-saving transition is split there.
 */
export function listScheduleWindows(
  schedules: Schedule[],
  range: TimeInterval,
  timeZone: HomeTimeZone,
): ScheduleWindow[] {
  return listOffsetPeriods(timeZone)
    .filter((period) => isOverlapping(period, range))
    .flatMap((period) => listWindowsInPeriod(schedules, range, period))
    .filter((window) => window.startMs < window.endMs && isOverlapping(window, range))
    .sort((first, second) => first.startMs - second.startMs);
}

function isOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

function listOffsetPeriods({ utcOffsetMinutes, nextTransition }: HomeTimeZone): OffsetPeriod[] {
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  if (nextTransition === null) return [{ startMs: -Infinity, endMs: Infinity, offsetMs }];

  const transitionMs = Date.parse(nextTransition.startsAt);
  const nextOffsetMs = nextTransition.utcOffsetMinutes * millisecondsInMinute;
  return [
    { startMs: -Infinity, endMs: transitionMs, offsetMs },
    { startMs: transitionMs, endMs: Infinity, offsetMs: nextOffsetMs },
  ];
}

function listWindowsInPeriod(
  schedules: Schedule[],
  range: TimeInterval,
  period: OffsetPeriod,
): ScheduleWindow[] {
  // An overnight window belongs to its start day, so the day before the range counts too.
  const wallClockDays = eachDayOfInterval({
    start: addDays(new UTCDate(range.startMs + period.offsetMs), -1),
    end: new UTCDate(range.endMs + period.offsetMs),
  });
  return wallClockDays.flatMap((day) =>
    schedules
      .filter((schedule) => schedule.days.includes(day.getDay()))
      .map((schedule) => {
        const start = addMinutes(day, parseTimeOfDay(schedule.start));
        const end = addMinutes(start, getScheduleDurationMinutes(schedule));
        return {
          schedule,
          startMs: Math.max(start.getTime() - period.offsetMs, period.startMs),
          endMs: Math.min(end.getTime() - period.offsetMs, period.endMs),
        };
      }),
  );
}
