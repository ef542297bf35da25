import { getAccessState } from '@/domain/access';

import {
  BEDTIME,
  createBonus,
  createPause,
  createQuery,
  MONDAY,
  parseHomeTime,
  SATURDAY,
  TUESDAY,
  WEDNESDAY,
} from '../support/profileFixtures';

const getAccess = (time, rules) => getAccessState(createQuery(time, rules));

describe('schedules', () => {
  it.each([
    ['Wed 06:54', false],
    ['Wed 20:59:59.999', false],
    ['Wed 21:00', true],
    ['Thu 00:00', true],
    ['Thu 06:54', true],
    ['Thu 06:59:59.999', true],
    ['Thu 07:00', false],
    ['Thu 21:00', false],
  ])('with Wednesday 21:00 to 07:00, isBlocked at %s is %s', (time, expected) => {
    const access = getAccess(time, { schedules: [{ ...BEDTIME, days: [WEDNESDAY] }] });

    expect(access.isBlocked).toBe(expected);
  });

  it("continues Saturday's window on Sunday", () => {
    const access = getAccess('Sun 06:00', { schedules: [{ ...BEDTIME, days: [SATURDAY] }] });

    expect(access.blockReason).toBe('schedule');
  });

  it('reports the start of the next window while access is allowed', () => {
    expect(getAccess('Tue 12:00').nextChangeAt).toEqual(parseHomeTime('Tue 21:00'));
  });

  it.each(['Mon 23:59', 'Tue 00:00'])('merges windows that touch at midnight, at %s', (time) => {
    const schedules = [
      { ...BEDTIME, days: [MONDAY], start: '20:00', end: '00:00' },
      { ...BEDTIME, days: [TUESDAY], start: '00:00', end: '07:00' },
    ];

    expect(getAccess(time, { schedules })).toMatchObject({
      isBlocked: true,
      nextChangeAt: parseHomeTime('Tue 07:00'),
    });
  });

  it('ignores the end of a window that lies inside another', () => {
    const schedules = [BEDTIME, { ...BEDTIME, start: '22:00', end: '23:00' }];

    expect(getAccess('Tue 22:30', { schedules }).nextChangeAt).toEqual(parseHomeTime('Wed 07:00'));
  });

  it('has no next change when the schedules cover the whole week', () => {
    const schedules = [BEDTIME, { ...BEDTIME, start: '07:00', end: '21:00' }];

    expect(getAccess('Tue 12:00', { schedules })).toMatchObject({
      isBlocked: true,
      nextChangeAt: null,
    });
  });

  it('allows a device without a profile', () => {
    const access = getAccessState({ ...createQuery('Tue 23:00'), profile: null });

    expect(access).toMatchObject({ isBlocked: false, nextChangeAt: null });
  });
});

describe('time zones', () => {
  it.each([
    ['2027-03-27T21:00+01:00', '2027-03-28T05:00Z'],
    ['2027-10-30T21:00+02:00', '2027-10-31T06:00Z'],
  ])('ends the daylight-saving night that starts at %s at %s', (start, expectedEnd) => {
    expect(getAccess(new Date(start)).nextChangeAt).toEqual(new Date(expectedEnd));
  });

  it('starts a window at the transition when daylight saving skips its start', () => {
    const schedules = [{ ...BEDTIME, start: '02:30' }];

    const access = getAccess(new Date('2027-03-28T00:00Z'), { schedules });

    expect(access.nextChangeAt).toEqual(new Date('2027-03-28T01:00Z'));
  });

  it('blocks again when daylight saving repeats the end of a window', () => {
    const schedules = [{ ...BEDTIME, end: '02:30' }];

    const access = getAccess(new Date('2027-10-31T02:45+02:00'), { schedules });

    expect(access).toMatchObject({
      isBlocked: false,
      nextChangeAt: new Date('2027-10-31T02:00+01:00'),
    });
  });

  // The phone is in Berlin in every test.
  it.each([
    ['Asia/Tokyo', '2027-01-12T12:30Z', true],
    ['America/New_York', '2027-01-12T21:30Z', false],
    ['Asia/Kolkata', '2027-01-12T15:29Z', false],
    ['Asia/Kolkata', '2027-01-12T15:30Z', true],
  ])('follows the clock of a home in %s: isBlocked at %s is %s', (zoneName, instant, expected) => {
    expect(getAccess(new Date(instant), { zoneName }).isBlocked).toBe(expected);
  });
});

describe('pauses', () => {
  it.each([
    ['device_paused', { device: createPause(), ...createPause() }],
    ['profile_paused', createPause()],
    ['schedule', {}],
  ])('gives %s precedence over the later reasons', (expectedReason, rules) => {
    expect(getAccess('Tue 23:00', rules).blockReason).toBe(expectedReason);
  });

  it.each([
    ['Tue 12:59:59.999', true],
    ['Tue 13:00', false],
  ])('with a pause until 13:00, isBlocked at %s is %s', (time, expected) => {
    expect(getAccess(time, createPause('Tue 13:00')).isBlocked).toBe(expected);
  });

  it.each([
    ['Tue 20:59', 'Tue 20:59'],
    ['Tue 21:00', 'Wed 07:00'],
    ['Tue 22:00', 'Wed 07:00'],
    ['Wed 08:00', 'Wed 08:00'],
  ])('after a pause until %s, access returns at %s', (pauseEnd, expected) => {
    expect(getAccess('Tue 20:00', createPause(pauseEnd)).nextChangeAt).toEqual(
      parseHomeTime(expected),
    );
  });

  it('blocks until the later of the device pause and the profile pause ends', () => {
    const access = getAccess('Tue 12:00', {
      device: createPause('Tue 13:00'),
      ...createPause('Tue 14:00'),
    });

    expect(access.nextChangeAt).toEqual(parseHomeTime('Tue 14:00'));
  });

  it('has no next change during a pause without an end', () => {
    expect(getAccess('Tue 12:00', createPause()).nextChangeAt).toBeNull();
  });
});

describe('bonus time', () => {
  it('lifts a schedule until it ends', () => {
    expect(getAccess('Tue 21:10', createBonus('Tue 21:40'))).toMatchObject({
      isBlocked: false,
      nextChangeAt: parseHomeTime('Tue 21:40'),
    });
  });

  it('is over at its end instant', () => {
    expect(getAccess('Tue 21:40', createBonus('Tue 21:40'))).toMatchObject({
      blockReason: 'schedule',
      bonusEndsAt: null,
    });
  });

  it.each([
    ['device', { device: createPause() }],
    ['profile', createPause()],
  ])('does not lift a %s pause', (_subject, pause) => {
    expect(getAccess('Tue 21:10', { ...pause, ...createBonus('Tue 21:40') }).isBlocked).toBe(true);
  });

  it('lets access return when a pause ends before it does', () => {
    const access = getAccess('Tue 21:10', {
      ...createPause('Tue 21:30'),
      ...createBonus('Tue 22:00'),
    });

    expect(access.nextChangeAt).toEqual(parseHomeTime('Tue 21:30'));
  });
});
