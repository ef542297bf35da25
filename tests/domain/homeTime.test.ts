import { UTCDate } from '@date-fns/utc';

import {
  convertToInstant,
  getNextMorning,
  getWeekPosition,
  matchesPhoneTimeZone,
} from '@/domain/homeTime';

import { resolveTimeZone } from '../../dev/gateway/simulation/timeZone';
import { WEDNESDAY } from '../support/profileFixtures';

const getTimeZone = (zoneName, instant) => resolveTimeZone(zoneName, Date.parse(instant));

it.each([
  ['Europe/Berlin', '2027-01-12T06:59+01:00', '2027-01-12T07:00+01:00'],
  ['Europe/Berlin', '2027-01-12T07:00+01:00', '2027-01-13T07:00+01:00'],
  ['Europe/Berlin', '2027-03-27T22:00+01:00', '2027-03-28T07:00+02:00'],
  ['Europe/Berlin', '2027-10-30T22:00+02:00', '2027-10-31T07:00+01:00'],
  ['Asia/Kolkata', '2027-01-13T01:00+05:30', '2027-01-13T07:00+05:30'],
])('in %s, the morning after %s is %s', (zoneName, now, expected) => {
  expect(getNextMorning(new Date(now), getTimeZone(zoneName, now))).toEqual(new Date(expected));
});

it.each([
  ['skipped', '2027-03-28', '2027-03-28T03:00+02:00'],
  ['repeated', '2027-10-31', '2027-10-31T02:30+02:00'],
])('converts the %s 02:30 of %s to %s', (_kind, day, expected) => {
  const instant = convertToInstant(new UTCDate(`${day}T02:30Z`), getTimeZone('Europe/Berlin', day));

  expect(instant).toEqual(new Date(expected));
});

it("reads the weekday from the home's clock", () => {
  const now = '2027-01-12T19:00Z';

  expect(getWeekPosition(new Date(now), getTimeZone('Asia/Kolkata', now))).toEqual({
    weekday: WEDNESDAY,
    minuteOfDay: 30,
  });
});

it.each([
  ['Europe/Paris', 'the same offsets', true],
  ['America/New_York', 'other offsets', false],
  ['Africa/Lagos', 'the same offset in winter only', false],
])(
  'for a phone in Berlin and a home in %s, with %s, matchesPhoneTimeZone is %s',
  (zoneName, _offsets, expected) => {
    const now = '2027-01-12T12:00Z';

    expect(matchesPhoneTimeZone(getTimeZone(zoneName, now), new Date(now))).toBe(expected);
  },
);
