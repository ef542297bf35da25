import { UTCDate } from '@date-fns/utc';
import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { setDay } from 'date-fns/setDay';
import { t } from 'i18next';

import { findConsecutiveDays, listWeekdays } from '@/domain/schedule';
import type { TimelineSegment } from '@/domain/timeline';

import type { Formatters } from './formatters';

const MIN_DAYS_IN_RANGE = 3;
const WEEKDAY_PATTERNS = { initial: 'EEEEE', short: 'EEE', long: 'EEEE' };

/** "M", "Mon" or "Monday". 0 is Sunday. */
export function formatWeekday(weekday: number, width: keyof typeof WEEKDAY_PATTERNS): string {
  return format(setDay(new UTCDate(0), weekday), WEEKDAY_PATTERNS[width]);
}

/** "Every day", "Sun to Thu" or "Fri, Sat" */
export function formatDays(days: number[], firstWeekday: number): string {
  const consecutiveDays = findConsecutiveDays(days);
  const orderedDays =
    consecutiveDays ?? listWeekdays(firstWeekday).filter((day) => days.includes(day));
  if (orderedDays.length === daysInWeek) return t('profileEdit.schedules.everyDay');

  const names = orderedDays.map((day) => formatWeekday(day, 'short'));
  const start = names[0];
  const end = names[names.length - 1];
  const isRange = consecutiveDays !== null && names.length >= MIN_DAYS_IN_RANGE;
  return isRange && start && end
    ? t('profileEdit.schedules.range', { start, end })
    : names.join(', ');
}

/** A timeline for screen readers: "Monday: off from 00:00 to 07:00, off from 21:30 to 00:00" */
export function describeTimeline(
  day: string,
  segments: TimelineSegment[],
  { formatTime }: Formatters,
): string {
  const formatMinute = (minute: number) => formatTime(new UTCDate(minute * millisecondsInMinute));
  const descriptions = segments.map(({ kind, startMinute, endMinute }) =>
    t(`profiles.timeline.${kind}`, {
      start: formatMinute(startMinute),
      end: formatMinute(endMinute),
    }),
  );
  return t('profiles.timeline.summary', {
    day,
    segments: descriptions.join(', ') || t('profiles.timeline.empty'),
  });
}
