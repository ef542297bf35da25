import fc from 'fast-check';

import { getAccessState, NO_PAUSE } from '@/domain/access';
import { BONUS_DURATIONS_MINUTES, planBonusGrant } from '@/domain/bonusTime';
import { getTodayTimeline } from '@/domain/timeline';

import { BEDTIME, createQuery } from '../support/profileFixtures';
import {
  findReferenceChange,
  getReferenceReason,
  MINUTE_MS,
  readWallClock,
} from './support/referenceAccess';

const SEED = 20_270_112;
const DAY_MINUTES = 24 * 60;

// Times are drawn around these instants, which are daylight-saving transitions where a zone has
// them. The phone is in Berlin.
const ANCHORS = [
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  // The transition is at midnight.
  ['America/Havana', '2027-03-14T05:00Z'],
  // The transition is 30 minutes long.
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  // A half-hour offset, on the night of the phone's own transition.
  ['Asia/Kolkata', '2027-03-28T01:00Z'],
];

const padNumber = (value) => String(value).padStart(2, '0');

// Few distinct values, so that windows often touch each other and the transition.
const timeOfDay = fc
  .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom(0, 0, 30, 59))
  .map(([hour, minute]) => `${padNumber(hour)}:${padNumber(minute)}`);
const schedule = fc
  .record({ days: fc.subarray(BEDTIME.days, { minLength: 1 }), start: timeOfDay, end: timeOfDay })
  .filter(({ start, end }) => start !== end)
  .map((fields) => ({ ...BEDTIME, ...fields }));
const offsetMinutes = fc.oneof(
  fc.integer({ min: -180, max: 180 }),
  fc.integer({ min: -48, max: 48 }).map((halfHourCount) => halfHourCount * 30),
  fc.integer({ min: -9 * DAY_MINUTES, max: 9 * DAY_MINUTES }),
);
const pause = fc.record({
  paused: fc.constantFrom(false, false, true),
  endMinutes: fc.option(offsetMinutes),
});

const accessQuery = fc
  .record({
    anchor: fc.constantFrom(...ANCHORS),
    nowMinutes: offsetMinutes,
    elapsedMs: fc.constantFrom(0, 1, MINUTE_MS - 1),
    schedules: fc.array(schedule, { maxLength: 10 }),
    devicePause: pause,
    profilePause: pause,
    bonusMinutes: fc.option(offsetMinutes, { freq: 2 }),
  })
  .map(({ anchor: [zoneName, anchorTime], ...sample }) => {
    const minuteStartMs = Date.parse(anchorTime) + sample.nowMinutes * MINUTE_MS;
    const formatDeadline = (minutes) =>
      minutes === null ? null : new Date(minuteStartMs + minutes * MINUTE_MS).toISOString();
    const createRule = ({ paused, endMinutes }) => ({
      paused,
      pausedUntil: formatDeadline(endMinutes),
    });
    return createQuery(new Date(minuteStartMs + sample.elapsedMs), {
      zoneName,
      device: createRule(sample.devicePause),
      ...createRule(sample.profilePause),
      bonusUntil: formatDeadline(sample.bonusMinutes),
      schedules: sample.schedules,
    });
  });
const profileQuery = accessQuery.map((query) => ({ ...query, device: NO_PAUSE }));

it('gives the same reason and next change as the reference', () => {
  const property = fc.property(accessQuery, (query) => {
    expect(getAccessState(query)).toMatchObject({
      blockReason: getReferenceReason(query, query.now.getTime()),
      nextChangeAt: findReferenceChange(query),
    });
  });

  fc.assert(property, { seed: SEED, numRuns: 1_000 });
});

it('delays the next block by at least the granted minutes, to the announced time', () => {
  // A grant during a block counts from `now`, and the reference needs it to end on a full minute.
  const fullMinuteQuery = profileQuery.filter(({ now }) => now.getTime() % MINUTE_MS === 0);
  const property = fc.property(
    fullMinuteQuery,
    fc.constantFrom(...BONUS_DURATIONS_MINUTES),
    (query, minutes) => {
      const grant = planBonusGrant(query, minutes);
      fc.pre(grant !== null);
      const isBlocked = getReferenceReason(query, query.now.getTime()) !== null;
      const previousBlockAt = isBlocked ? query.now : findReferenceChange(query);

      const blockAt = findReferenceChange({
        ...query,
        profile: { ...query.profile, bonusUntil: grant.bonusUntil },
      });

      expect(grant.blockedAgainAt).toEqual(blockAt);
      expect((blockAt ?? Infinity) - previousBlockAt).toBeGreaterThanOrEqual(minutes * MINUTE_MS);
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

it("draws the rest of today's timeline as the reference blocks it", () => {
  const property = fc.property(profileQuery, fc.nat(DAY_MINUTES), (query, minutesAhead) => {
    const { segments, nowMinute } = getTodayTimeline(query);
    const minute = nowMinute + minutesAhead;
    const timeMs = query.now.getTime() + minutesAhead * MINUTE_MS;
    fc.pre(minute < DAY_MINUTES && !hasTransitionWithinDay(query));

    const segment = segments.find(
      ({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute,
    );

    const drawnReason = { pause: 'profile_paused', schedule: 'schedule' }[segment?.kind] ?? null;
    expect(drawnReason).toBe(getReferenceReason(query, timeMs));
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});

function hasTransitionWithinDay({ now, timeZone }) {
  const nextDayMs = now.getTime() + DAY_MINUTES * MINUTE_MS;
  return (
    readWallClock(timeZone.name, now.getTime()).time !==
    readWallClock(timeZone.name, nextDayMs).time
  );
}
