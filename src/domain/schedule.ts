import { daysInWeek } from 'date-fns/constants';

import type { Schedule } from '@/api/gateway/generated/types';

import { LIST_LIMITS } from './limits';
import { validateName } from './name';

export type ScheduleTimes = Pick<Schedule, 'start' | 'end'>;
export type ScheduleError = 'invalid_name' | 'equal_times' | 'no_days';
export type SchedulePresetId = keyof typeof SCHEDULE_PRESETS;

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const SCHEDULE_PRESETS = {
  bedtime: { days: ALL_WEEKDAYS, start: '21:00', end: '07:00' },
  homework: { days: [1, 2, 3, 4, 5], start: '16:00', end: '17:30' },
  dinner: { days: ALL_WEEKDAYS, start: '18:00', end: '19:00' },
};

export function listScheduleErrors({ name, start, end, days }: Schedule): ScheduleError[] {
  const errors: ScheduleError[] = [];
  if (validateName(name) !== null) errors.push('invalid_name');
  if (start === end) errors.push('equal_times');
  if (days.length === 0) errors.push('no_days');
  return errors;
}

export function canAddSchedule(schedules: Schedule[]): boolean {
  return schedules.length < LIST_LIMITS.schedules;
}

/** True when the window ends on the day after its start, as one that ends at 00:00 does. */
export function isOvernight({ start, end }: ScheduleTimes): boolean {
  return end < start;
}

export function getNextWeekday(weekday: number): number {
  return (weekday + 1) % daysInWeek;
}

/** The seven weekdays, beginning with `firstWeekday`. 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return ALL_WEEKDAYS.map((index) => (firstWeekday + index) % daysInWeek);
}

/** Returns `days` from first to last if they are consecutive, across the weekend too, or null. */
export function findConsecutiveDays(days: number[]): number[] | null {
  const dayCount = new Set(days).size;
  const candidates = days.map((firstDay) => listWeekdays(firstDay).slice(0, dayCount));
  return candidates.find((candidate) => candidate.every((day) => days.includes(day))) ?? null;
}

export function toggleDay(days: number[], toggledDay: number): number[] {
  return ALL_WEEKDAYS.filter((day) =>
    day === toggledDay ? !days.includes(day) : days.includes(day),
  );
}
