import { NO_PAUSE } from '@/domain/access';

import { resolveTimeZone } from '../../dev/gateway/simulation/timeZone';

export const [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [
  0, 1, 2, 3, 4, 5, 6,
];

export const BEDTIME = {
  id: 'bedtime',
  name: 'Bedtime',
  days: [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY],
  start: '21:00',
  end: '07:00',
  action: 'block',
};
export const HOMEWORK = {
  ...BEDTIME,
  id: 'homework',
  name: 'Homework',
  start: '16:00',
  end: '17:30',
};

const DAYS_OF_MONTH = { Mon: 11, Tue: 12, Wed: 13, Thu: 14, Fri: 15, Sat: 16, Sun: 17 };

/** The instant of "Tue 21:00" in Berlin, in the week of Monday 2027-01-11. */
export function parseHomeTime(dayAndTime) {
  const [day, time] = dayAndTime.split(' ');
  return new Date(`2027-01-${DAYS_OF_MONTH[day]}T${time}+01:00`);
}

export function createPause(dayAndTime) {
  return { paused: true, pausedUntil: dayAndTime ? parseHomeTime(dayAndTime).toISOString() : null };
}

export function createBonus(dayAndTime) {
  return { bonusUntil: parseHomeTime(dayAndTime).toISOString() };
}

/** `time` is a Date or "Tue 21:00". By default the profile has `BEDTIME` and is in Berlin. */
export function createQuery(
  time,
  { device = NO_PAUSE, zoneName = 'Europe/Berlin', ...profile } = {},
) {
  const now = typeof time === 'string' ? parseHomeTime(time) : time;
  return {
    now,
    device,
    profile: { ...NO_PAUSE, bonusUntil: null, schedules: [BEDTIME], ...profile },
    timeZone: resolveTimeZone(zoneName, now.getTime()),
  };
}
