import { listEventRows, listRetainedEvents, summarizeWeek } from '@/domain/securityEvents';

import { createSecurityEvent } from '../support/securityEvents';

const TODAY_START_MS = Date.parse('2027-01-12T00:00:00+01:00');

function createEventsAt(...instants: string[]) {
  return instants.map((at) => createSecurityEvent({ at }));
}

it('listRetainedEvents drops events older than 30 days', () => {
  const events = createEventsAt('2026-12-13T12:00:00+01:00', '2026-12-12T12:00:00+01:00');

  expect(listRetainedEvents(events, TODAY_START_MS)).toEqual([events[0]]);
});

describe('listEventRows', () => {
  it("starts a new group at the phone's midnight", () => {
    const events = createEventsAt(
      '2027-01-12T08:00:00Z',
      '2027-01-11T23:00:00Z',
      '2027-01-11T22:59:59Z',
    );

    expect(listEventRows(events, null)).toMatchObject([
      { kind: 'day', dayStartMs: TODAY_START_MS },
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
      { kind: 'day' },
      { isFirst: true, isLast: true },
    ]);
  });

  it('omits a day that has no event of the selected device', () => {
    expect(listEventRows([createSecurityEvent({ mac: 'tv' })], 'phone')).toEqual([]);
  });
});

describe('summarizeWeek', () => {
  const events = [
    createSecurityEvent({ mac: 'phone', target: 'rare.example' }),
    createSecurityEvent({ mac: 'tv', target: 'frequent.example' }),
    createSecurityEvent({ mac: 'tv', target: 'frequent.example' }),
    createSecurityEvent({ mac: 'tv', target: '203.0.113.24', kind: 'intrusion_blocked' }),
  ];

  it('counts events by kind, and distinct devices', () => {
    expect(summarizeWeek(events, TODAY_START_MS)).toMatchObject({
      siteCount: 3,
      intrusionCount: 1,
      deviceCount: 2,
    });
  });

  it('ranks websites without the sources of intrusions', () => {
    expect(summarizeWeek(events, TODAY_START_MS).topSites).toEqual([
      { value: 'frequent.example', count: 2 },
      { value: 'rare.example', count: 1 },
    ]);
  });

  it('ranks devices by events of both kinds', () => {
    expect(summarizeWeek(events, TODAY_START_MS).topDevices[0]).toEqual({ value: 'tv', count: 3 });
  });

  it('covers 7 calendar days across the start of daylight saving', () => {
    const boundaryEvents = createEventsAt(
      '2027-03-28T23:30:00+02:00',
      '2027-03-24T00:00:00+01:00',
      '2027-03-23T23:59:59+01:00',
    );

    const summary = summarizeWeek(boundaryEvents, Date.parse('2027-03-30T00:00:00+02:00'));

    expect(summary.days.map((day) => day.count)).toEqual([1, 0, 0, 0, 1, 0, 0]);
    expect(summary.hasEarlierEvents).toBe(true);
  });
});
