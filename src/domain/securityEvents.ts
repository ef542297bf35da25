import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { SecurityEvent } from '@/api/gateway/generated/types';

// In this module `events` is sorted newest first, and days are those of the phone's time zone.

const RETENTION_DAY_COUNT = 30;
const SUMMARY_DAY_COUNT = 7;
const RANKING_LENGTH = 3;

export interface ValueCount {
  value: string;
  count: number;
}

export type EventListRow =
  | { kind: 'day'; key: string; dayStartMs: number }
  | { kind: 'event'; key: string; event: SecurityEvent; isFirst: boolean; isLast: boolean };

/** Drops the events that have expired since they were cached. */
export function listRetainedEvents(events: SecurityEvent[], todayStartMs: number) {
  return listEventsSince(events, subDays(todayStartMs, RETENTION_DAY_COUNT).getTime());
}

/** A header for each day, followed by its events. A null `mac` includes every device. */
export function listEventRows(events: SecurityEvent[], mac: string | null): EventListRow[] {
  const matchingEvents = mac === null ? events : events.filter((event) => event.mac === mac);
  return [...groupEventsByDay(matchingEvents)].flatMap(([dayStartMs, dayEvents]) => [
    { kind: 'day' as const, key: `day/${dayStartMs}`, dayStartMs },
    ...dayEvents.map((event, index) => ({
      kind: 'event' as const,
      key: `event/${event.id}`,
      event,
      isFirst: index === 0,
      isLast: index === dayEvents.length - 1,
    })),
  ]);
}

/** Summarises today and the 6 days before it. */
export function summarizeWeek(events: SecurityEvent[], todayStartMs: number) {
  const dayStartsMs = Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) =>
    subDays(todayStartMs, SUMMARY_DAY_COUNT - 1 - index).getTime(),
  );
  const weekEvents = listEventsSince(events, Math.min(...dayStartsMs));
  const siteEvents = weekEvents.filter((event) => event.kind === 'site_blocked');
  const eventsByDay = groupEventsByDay(weekEvents);
  const deviceCounts = countEventsBy(weekEvents, 'mac');
  return {
    siteCount: siteEvents.length,
    intrusionCount: weekEvents.length - siteEvents.length,
    deviceCount: deviceCounts.length,
    topSites: countEventsBy(siteEvents, 'target').slice(0, RANKING_LENGTH),
    topDevices: deviceCounts.slice(0, RANKING_LENGTH),
    days: dayStartsMs.map((dayStartMs) => ({
      dayStartMs,
      count: eventsByDay.get(dayStartMs)?.length ?? 0,
    })),
    /** When true, the week is complete even if the oldest of `events` were truncated. */
    hasEarlierEvents: weekEvents.length < events.length,
  };
}

/** The number of events for each value of `field`, highest first. Ties keep the most recent first. */
export function countEventsBy(events: SecurityEvent[], field: 'mac' | 'target'): ValueCount[] {
  const countByValue = new Map<string, number>();
  for (const event of events) {
    countByValue.set(event[field], (countByValue.get(event[field]) ?? 0) + 1);
  }
  return [...countByValue]
    .map(([value, count]) => ({ value, count }))
    .sort((first, second) => second.count - first.count);
}

function listEventsSince(events: SecurityEvent[], startMs: number): SecurityEvent[] {
  return events.filter((event) => Date.parse(event.at) >= startMs);
}

function groupEventsByDay(events: SecurityEvent[]): Map<number, SecurityEvent[]> {
  const eventsByDay = new Map<number, SecurityEvent[]>();
  let dayStartMs = Infinity;
  for (const event of events) {
    // Time zone conversion is slow, so it runs once per day rather than once per event.
    if (Date.parse(event.at) < dayStartMs) {
      dayStartMs = startOfDay(event.at).getTime();
      eventsByDay.set(dayStartMs, []);
    }
    eventsByDay.get(dayStartMs)?.push(event);
  }
  return eventsByDay;
}
