import { getBonusOffer, planBonusGrant } from '@/domain/bonusTime';

import {
  BEDTIME,
  createBonus,
  createPause,
  createQuery,
  HOMEWORK,
  parseHomeTime,
} from '../support/profileFixtures';

describe('getBonusOffer', () => {
  it.each([
    ['too_early', 'Tue 18:59:59', {}],
    ['available', 'Tue 19:00', {}],
    ['available', 'Tue 23:00', {}],
    ['paused', 'Tue 23:00', createPause()],
    ['no_schedule', 'Tue 23:00', { schedules: [] }],
  ])('has status %s at %s with %j', (expectedStatus, time, rules) => {
    expect(getBonusOffer(createQuery(time, rules)).status).toBe(expectedStatus);
  });

  it('can extend a bonus that ends more than 2 hours from now', () => {
    expect(getBonusOffer(createQuery('Tue 20:50', createBonus('Tue 23:00'))).status).toBe(
      'available',
    );
  });

  it('names the next schedule once a bonus outlasts the current one', () => {
    const query = createQuery('Tue 17:00', {
      schedules: [HOMEWORK, BEDTIME],
      ...createBonus('Tue 18:00'),
    });

    expect(getBonusOffer(query)).toMatchObject({ status: 'too_early', schedule: BEDTIME });
  });
});

describe('planBonusGrant', () => {
  it.each([
    ['now during a block', 'Tue 21:10', {}, 'Tue 21:40'],
    ['the start of the next window', 'Tue 20:50', {}, 'Tue 21:30'],
    ['the end of a running bonus', 'Tue 21:20', createBonus('Tue 21:40'), 'Tue 22:10'],
    ['now after an expired bonus', 'Tue 22:00', createBonus('Tue 21:40'), 'Tue 22:30'],
  ])('counts 30 minutes from %s', (_origin, time, rules, expectedEnd) => {
    expect(planBonusGrant(createQuery(time, rules), 30)).toEqual({
      ...createBonus(expectedEnd),
      blockedAgainAt: parseHomeTime(expectedEnd),
      isScheduleSkipped: false,
    });
  });

  it('reports the next real block when the bonus outlasts the window', () => {
    const grant = planBonusGrant(createQuery('Tue 17:10', { schedules: [HOMEWORK, BEDTIME] }), 30);

    expect(grant).toMatchObject({
      blockedAgainAt: parseHomeTime('Tue 21:00'),
      isScheduleSkipped: true,
    });
  });

  it('returns null when there is nothing to extend', () => {
    expect(planBonusGrant(createQuery('Tue 12:00'), 30)).toBeNull();
  });
});
