import { getTodayTimeline, listScheduleSegments } from '@/domain/timeline';

import {
  BEDTIME,
  createBonus,
  createPause,
  createQuery,
  HOMEWORK,
  MONDAY,
  SATURDAY,
  SUNDAY,
  TUESDAY,
} from '../support/profileFixtures';

const createSegment = (kind, startHour, endHour) => ({
  kind,
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});
const listTodaySegments = (time, rules) => getTodayTimeline(createQuery(time, rules)).segments;

describe('listScheduleSegments', () => {
  it.each([
    [SATURDAY, [createSegment('schedule', 21, 24)]],
    [SUNDAY, [createSegment('schedule', 0, 7)]],
    [MONDAY, []],
  ])("splits Saturday's overnight window at midnight, for weekday %i", (weekday, expected) => {
    expect(listScheduleSegments([{ ...BEDTIME, days: [SATURDAY] }], weekday)).toEqual(expected);
  });

  it('draws nothing on the day after a window that ends at 00:00', () => {
    expect(listScheduleSegments([{ ...BEDTIME, days: [MONDAY], end: '00:00' }], TUESDAY)).toEqual(
      [],
    );
  });

  it('merges windows that touch or overlap', () => {
    const schedules = [
      { ...HOMEWORK, start: '17:30', end: '19:00' },
      HOMEWORK,
      { ...HOMEWORK, end: '17:00' },
    ];

    expect(listScheduleSegments(schedules, MONDAY)).toEqual([createSegment('schedule', 16, 19)]);
  });
});

describe('getTodayTimeline', () => {
  it("puts the marker at the home's time, not the phone's", () => {
    const query = createQuery(new Date('2027-01-12T12:00Z'), { zoneName: 'Asia/Kolkata' });

    expect(getTodayTimeline(query).nowMinute).toBe(17.5 * 60);
  });

  it('draws a pause from now until its end, over a schedule', () => {
    expect(listTodaySegments('Tue 20:00', createPause('Tue 22:00'))).toEqual([
      createSegment('schedule', 0, 7),
      createSegment('pause', 20, 22),
      createSegment('schedule', 22, 24),
    ]);
  });

  it.each([undefined, 'Wed 07:00'])('draws a pause with end %s until midnight', (pauseEnd) => {
    expect(listTodaySegments('Tue 20:00', createPause(pauseEnd))).toEqual([
      createSegment('schedule', 0, 7),
      createSegment('pause', 20, 24),
    ]);
  });

  it('draws bonus time only where it lifts a schedule', () => {
    expect(listTodaySegments('Tue 20:00', createBonus('Tue 21:30'))).toEqual([
      createSegment('schedule', 0, 7),
      createSegment('bonus', 21, 21.5),
      createSegment('schedule', 21.5, 24),
    ]);
  });

  it('draws a pause over bonus time', () => {
    const segments = listTodaySegments('Tue 21:00', {
      ...createPause('Tue 22:00'),
      ...createBonus('Tue 23:00'),
    });

    expect(segments.slice(1, 3)).toEqual([
      createSegment('pause', 21, 22),
      createSegment('bonus', 22, 23),
    ]);
  });

  it('ignores an expired pause and bonus', () => {
    const segments = listTodaySegments('Tue 23:00', {
      ...createPause('Tue 22:00'),
      ...createBonus('Tue 22:30'),
    });

    expect(segments).toEqual([createSegment('schedule', 0, 7), createSegment('schedule', 21, 24)]);
  });
});
