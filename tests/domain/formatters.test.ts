import '@/i18n/setup';
import { createFormatters, formatDuration } from '@/i18n/formatters';

const NOW = new Date('2027-01-12T20:12:00+01:00');
const NEW_YORK = { name: 'America/New_York', utcOffsetMinutes: -300, nextTransition: null };

function createTestFormatters(overrides) {
  const timeZone = { name: 'Europe/Berlin', utcOffsetMinutes: 60, nextTransition: null };
  return createFormatters({
    locale: 'en-GB',
    uses24HourClock: true,
    timeZone,
    today: NOW,
    ...overrides,
  });
}

it.each([
  ['2027-01-12T18:42:00+01:00', '18:42'],
  ['2027-01-11T23:59:00+01:00', 'yesterday 23:59'],
  ['2027-01-06T08:00:00+01:00', 'Wed 08:00'],
  ['2027-01-05T08:00:00+01:00', '5 Jan 08:00'],
  ['2026-12-12T08:00:00+01:00', '12 Dec 2026 08:00'],
])('formats the timestamp %s as %p', (instant, expectedText) => {
  expect(createTestFormatters().formatTimestamp(instant)).toBe(expectedText);
});

it.each([
  ['00:00', '12:00\u00A0AM'],
  ['21:30', '9:30\u00A0PM'],
])('formats %s on a 12 hour clock as %p', (timeOfDay, expectedText) => {
  expect(createTestFormatters({ uses24HourClock: false }).formatTimeOfDay(timeOfDay)).toBe(
    expectedText,
  );
});

it('names the weekday of a deadline that is a day or more away', () => {
  expect(createTestFormatters().formatHomeTime(new Date('2027-01-15T07:00:00+01:00'), NOW)).toBe(
    'Fri 07:00',
  );
});

it('dates a deadline that is a week away', () => {
  const deadline = new Date('2027-01-19T16:00:00+01:00');

  expect(createTestFormatters().formatHomeTime(deadline, NOW)).toBe('19 Jan 16:00');
});

it("labels a deadline when the home's offset differs from the phone's", () => {
  expect(createTestFormatters({ timeZone: NEW_YORK }).formatLabelledHomeTime(NOW, NOW)).toBe(
    '14:12 home time',
  );
});

it.each([
  [1, '1 min'],
  [48 * 60_000, '48 min'],
  [120 * 60_000, '2 h'],
  [191.5 * 60_000, '3 h 12 min'],
])('formats %d ms as %p', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
