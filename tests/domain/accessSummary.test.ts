import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { summarizeAccess } from '@/domain/accessSummary';

import {
  BEDTIME,
  createBonus,
  createPause,
  createQuery,
  HOMEWORK,
  parseHomeTime,
} from '../support/profileFixtures';

const getSummary = (time, rules) =>
  summarizeAccess(createQuery(time, { schedules: [HOMEWORK, BEDTIME], ...rules }));

describe('during a pause', () => {
  it('counts down when access returns at its end', () => {
    expect(getSummary('Tue 12:12', createPause('Tue 13:00'))).toMatchObject({
      countdownMs: minutesToMilliseconds(48),
      otherBlock: null,
    });
  });

  it('has no countdown with more than 2 hours left', () => {
    expect(getSummary('Tue 10:59', createPause('Tue 13:00')).countdownMs).toBeNull();
  });

  it('names the schedule in which it ends, and has no countdown', () => {
    expect(getSummary('Tue 20:30', createPause('Tue 21:30'))).toEqual({
      status: 'profile_paused',
      nextChangeAt: parseHomeTime('Wed 07:00'),
      countdownMs: null,
      otherBlock: 'later_schedule',
      scheduleName: 'Bedtime',
    });
  });

  it('does not name a schedule that it spans completely', () => {
    expect(getSummary('Tue 15:00', createPause('Tue 22:00')).scheduleName).toBe('Bedtime');
  });

  it('names the schedule that resuming would leave active', () => {
    expect(getSummary('Tue 17:00', createPause())).toMatchObject({
      otherBlock: 'active_schedule',
      scheduleName: 'Homework',
    });
  });

  it('reports a profile pause beneath a device pause', () => {
    expect(getSummary('Tue 12:00', { device: createPause(), ...createPause() })).toMatchObject({
      status: 'device_paused',
      otherBlock: 'profile_paused',
    });
  });
});

describe('during bonus time', () => {
  it('counts down while a schedule is lifted', () => {
    expect(getSummary('Tue 21:28', createBonus('Tue 21:40'))).toMatchObject({
      status: 'bonus',
      countdownMs: minutesToMilliseconds(12),
    });
  });

  it('has no countdown before the schedule starts', () => {
    expect(getSummary('Tue 20:50', createBonus('Tue 21:30'))).toMatchObject({
      status: 'bonus',
      countdownMs: null,
    });
  });

  it('has no countdown when access continues past its end', () => {
    expect(getSummary('Tue 17:10', createBonus('Tue 17:40'))).toMatchObject({
      status: 'bonus',
      countdownMs: null,
      nextChangeAt: parseHomeTime('Tue 21:00'),
    });
  });

  it('reports ordinary access once the lifted window has ended', () => {
    expect(getSummary('Tue 17:30', createBonus('Tue 17:40')).status).toBe('allowed');
  });
});
