import '@/i18n/setup';
import { isOvernight, listScheduleErrors, toggleDay } from '@/domain/schedule';
import { formatDays } from '@/i18n/scheduleFormatters';

import {
  BEDTIME,
  FRIDAY,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/profileFixtures';

it.each([
  [{}, []],
  [{ start: '20:00', end: '00:00' }, []],
  [{ start: '00:00', end: '07:00' }, []],
  [{ start: '07:00', end: '07:00' }, ['equal_times']],
  [{ days: [] }, ['no_days']],
  [{ name: '  ' }, ['invalid_name']],
  [{ name: 'x'.repeat(33), days: [] }, ['invalid_name', 'no_days']],
])('a schedule with %j has the errors %j', (fields, expected) => {
  expect(listScheduleErrors({ ...BEDTIME, ...fields })).toEqual(expected);
});

it.each([
  ['21:00', '07:00', true],
  ['20:00', '00:00', true],
  ['00:00', '07:00', false],
])('isOvernight for %s to %s is %s', (start, end, expected) => {
  expect(isOvernight({ start, end })).toBe(expected);
});

it.each([
  [SUNDAY, [SUNDAY, MONDAY, FRIDAY]],
  [MONDAY, [FRIDAY]],
])('toggles day %i and keeps the days sorted', (day, expected) => {
  expect(toggleDay([MONDAY, FRIDAY], day)).toEqual(expected);
});

it.each([
  ['Every day', BEDTIME.days, MONDAY],
  ['Sun to Thu', [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY], MONDAY],
  ['Fri to Sun', [SUNDAY, FRIDAY, SATURDAY], SUNDAY],
  ['Sat, Sun', [SUNDAY, SATURDAY], SUNDAY],
  ['Wed', [WEDNESDAY], MONDAY],
  ['Tue, Thu, Sun', [SUNDAY, TUESDAY, THURSDAY], MONDAY],
  ['Sun, Tue, Thu', [SUNDAY, TUESDAY, THURSDAY], SUNDAY],
])('formats "%s" from days %j when the week starts on day %i', (expected, days, firstWeekday) => {
  expect(formatDays(days, firstWeekday)).toBe(expected);
});
