import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

import type { HomeTimeZone } from '@/api/gateway/generated/types';
import { convertToWallClock, getUtcOffsetMinutes } from '@/domain/homeTime';
import { formatDecimal, formatRate } from '@/domain/numberFormat';
import { parseTimeOfDay } from '@/domain/scheduleWindows';
import { formatBytes } from '@/domain/usage';

const DAYS_NAMED_BY_WEEKDAY = 6;

type Instant = Date | string | number;

interface FormatterContext {
  locale: string;
  uses24HourClock: boolean;
  timeZone: HomeTimeZone;
  today: Date;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** History uses the phone's time zone; schedules and deadlines use the home's. */
export function createFormatters({ locale, uses24HourClock, timeZone, today }: FormatterContext) {
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a';

  /** "19:48" */
  const formatTime = (instant: Instant) => format(instant, timePattern);

  /** "Today", "Yesterday", "Sun", "12 Dec" or "12 Dec 2025" */
  function formatDay(instant: Instant): string {
    const daysAgo = differenceInCalendarDays(today, instant);
    if (daysAgo === 0) return t('format.today');
    if (daysAgo === 1) return t('format.yesterday');
    if (daysAgo > 1 && daysAgo <= DAYS_NAMED_BY_WEEKDAY) return format(instant, 'EEE');
    return format(instant, isSameYear(instant, today) ? 'd MMM' : 'd MMM yyyy');
  }

  /** For use inside a sentence: "19:48", "yesterday 19:48" or "12 Dec 19:48" */
  function formatTimestamp(instant: Instant): string {
    const daysAgo = differenceInCalendarDays(today, instant);
    const time = formatTime(instant);
    if (daysAgo === 0) return time;
    return daysAgo === 1 ? t('format.yesterdayAt', { time }) : formatDayAndTime(instant);
  }

  /** "Today 19:48" */
  function formatDayAndTime(instant: Instant): string {
    return t('format.dayAndTime', { day: formatDay(instant), time: formatTime(instant) });
  }

  /** A deadline on the home's clock: "07:00", "Mon 07:00" or "19 Jan 07:00". */
  function formatHomeTime(instant: Date, now: Date): string {
    const wallClock = convertToWallClock(instant, timeZone);
    const daysAhead = (instant.getTime() - now.getTime()) / millisecondsInDay;
    if (daysAhead < 1) return formatTime(wallClock);
    return format(
      wallClock,
      `${daysAhead < DAYS_NAMED_BY_WEEKDAY ? 'EEE' : 'd MMM'} ${timePattern}`,
    );
  }

  /** As `formatHomeTime`, followed by "home time" when the phone's offset differs. */
  function formatLabelledHomeTime(instant: Date, now: Date): string {
    const time = formatHomeTime(instant, now);
    return isPhoneOnHomeTime(now) ? time : t('format.homeTime', { time });
  }

  function isPhoneOnHomeTime(now: Date): boolean {
    return -now.getTimezoneOffset() === getUtcOffsetMinutes(now, timeZone);
  }

  return {
    formatTime,
    formatDay,
    formatDayAndTime,
    formatTimestamp,
    formatHomeTime,
    formatLabelledHomeTime,
    isPhoneOnHomeTime,
    /** Formats a schedule's "HH:mm" on the phone's 12 or 24 hour clock. */
    formatTimeOfDay: (timeOfDay: string) =>
      formatTime(new UTCDate(parseTimeOfDay(timeOfDay) * millisecondsInMinute)),
    /** An axis label: "18" or "6 PM". Hour 24 is the end of the day. */
    formatHour: (hour: number) =>
      uses24HourClock
        ? String(hour).padStart(2, '0')
        : format(new UTCDate(0, 0, 1, hour), 'h\u00A0a'),
    formatCount: (count: number) => formatDecimal(count, 0, locale),
    /** The number of Mbps, without the unit. */
    formatRate: (rateMbps: number) => formatRate(rateMbps, locale),
    formatBytes: (byteCount: number) => formatBytes(byteCount, locale),
  };
}

/** "48 min", "2 h" or "3 h 12 min". A started minute counts as a whole one. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / millisecondsInMinute));
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return t('format.minutes', { minutes });
  return minutes === 0
    ? t('format.hours', { hours })
    : t('format.hoursMinutes', { hours, minutes });
}

/** "15 minutes" or "2 hours", for a choice of durations. */
export function formatDurationChoice(minutes: number): string {
  return minutes % minutesInHour === 0
    ? t('format.hourCount', { count: minutes / minutesInHour })
    : t('format.minuteCount', { count: minutes });
}

/** "−58 dBm" */
export function formatSignal(signalDbm: number): string {
  return t('format.signal', { magnitude: Math.abs(signalDbm) });
}

/** "5 GHz · Upstairs". Missing parts are left out. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
