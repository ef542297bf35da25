import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';

import type { HomeTimeZone } from '@/api/gateway/generated/types';

// A wall-clock date is a `UTCDate` whose fields read as the clock on the home's wall. date-fns
// computes on it without consulting the phone's time zone. It is not an instant.

const MORNING_HOUR = 7;
const HALF_YEAR_DAYS = 182;

export const UTC_TIME_ZONE: HomeTimeZone = {
  name: 'UTC',
  utcOffsetMinutes: 0,
  nextTransition: null,
};

export function getUtcOffsetMinutes(instant: Date, timeZone: HomeTimeZone): number {
  const { nextTransition } = timeZone;
  return nextTransition && instant.getTime() >= Date.parse(nextTransition.startsAt)
    ? nextTransition.utcOffsetMinutes
    : timeZone.utcOffsetMinutes;
}

export function convertToWallClock(instant: Date, timeZone: HomeTimeZone): UTCDate {
  return addMinutes(new UTCDate(instant.getTime()), getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Returns the first instant at which the home's clock shows `wallClock` or later. A time that
 * daylight saving skips gives the transition; a time that it repeats gives the first occurrence.
 */
export function convertToInstant(wallClock: UTCDate, timeZone: HomeTimeZone): Date {
  const { utcOffsetMinutes, nextTransition } = timeZone;
  const instantAtCurrentOffset = subMinutes(wallClock.getTime(), utcOffsetMinutes);
  if (nextTransition === null) return instantAtCurrentOffset;

  const transitionAt = new Date(nextTransition.startsAt);
  if (instantAtCurrentOffset < transitionAt) return instantAtCurrentOffset;
  const instantAtNextOffset = subMinutes(wallClock.getTime(), nextTransition.utcOffsetMinutes);
  return instantAtNextOffset < transitionAt ? transitionAt : instantAtNextOffset;
}

/** The weekday (0 is Sunday) and the minutes after midnight on the home's clock. */
export function getWeekPosition(instant: Date, timeZone: HomeTimeZone) {
  const wallClock = convertToWallClock(instant, timeZone);
  const minuteOfDay = wallClock.getHours() * minutesInHour + wallClock.getMinutes();
  return { weekday: wallClock.getDay(), minuteOfDay };
}

/** The next 07:00 on the home's clock. */
export function getNextMorning(now: Date, timeZone: HomeTimeZone): Date {
  const wallClock = convertToWallClock(now, timeZone);
  const midnight = startOfDay(wallClock);
  const morning = setHours(midnight, MORNING_HOUR);
  const nextMorning = morning > wallClock ? morning : addDays(morning, 1);
  return convertToInstant(nextMorning, timeZone);
}

/** Compares offsets now and in the other season, since one zone can have several names. */
export function matchesPhoneTimeZone(timeZone: HomeTimeZone, now: Date): boolean {
  const otherSeason = timeZone.nextTransition
    ? new Date(timeZone.nextTransition.startsAt)
    : addDays(now, HALF_YEAR_DAYS);
  return [now, otherSeason].every(
    (instant) => -instant.getTimezoneOffset() === getUtcOffsetMinutes(instant, timeZone),
  );
}
