import { minutesInDay } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfDay } from 'date-fns/startOfDay';

import type { Schedule } from '@/api/gateway/generated/types';

import { isPauseActive, type ProfileAccessQuery } from './access';
import { convertToWallClock } from './homeTime';
import { getNextWeekday } from './schedule';
import { getScheduleDurationMinutes, parseTimeOfDay } from './scheduleWindows';

/** A part of one day, in minutes after midnight on the home's clock. */
export interface TimelineSegment {
  kind: 'schedule' | 'pause' | 'bonus';
  startMinute: number;
  endMinute: number;
}

export interface TodayTimeline {
  nowMinute: number;
  segments: TimelineSegment[];
}

/** The scheduled time off on `weekday`, with the rest of the previous day's overnight windows. */
export function listScheduleSegments(schedules: Schedule[], weekday: number): TimelineSegment[] {
  const segments = schedules.flatMap((schedule) =>
    schedule.days
      .filter((day) => day === weekday || getNextWeekday(day) === weekday)
      .map((day): TimelineSegment => {
        const startMinute = parseTimeOfDay(schedule.start) - (day === weekday ? 0 : minutesInDay);
        const endMinute = startMinute + getScheduleDurationMinutes(schedule);
        return { kind: 'schedule', startMinute, endMinute };
      }),
  );
  return mergeSegments(clipSegments(segments, 0, minutesInDay));
}

/**
 * Today's segments, which never overlap. The gateway does not report when a pause or bonus began,
 * so the time before `now` shows the schedules alone.
 */
export function getTodayTimeline({ profile, now, timeZone }: ProfileAccessQuery): TodayTimeline {
  const midnight = startOfDay(convertToWallClock(now, timeZone));
  const getMinute = (instant: Date | string) =>
    differenceInMinutes(convertToWallClock(new Date(instant), timeZone), midnight);

  const nowMinute = getMinute(now);
  const pausedUntilMinute = profile.pausedUntil ? getMinute(profile.pausedUntil) : minutesInDay;
  const pauseEndMinute = Math.max(nowMinute, isPauseActive(profile, now) ? pausedUntilMinute : 0);
  const bonusEndMinute = Math.max(pauseEndMinute, getMinute(profile.bonusUntil ?? now));

  const scheduled = listScheduleSegments(profile.schedules, midnight.getDay());
  const lifted = clipSegments(scheduled, pauseEndMinute, bonusEndMinute);
  const segments: TimelineSegment[] = [
    ...clipSegments(scheduled, 0, nowMinute),
    { kind: 'pause', startMinute: nowMinute, endMinute: pauseEndMinute },
    ...lifted.map((segment) => ({ ...segment, kind: 'bonus' as const })),
    ...clipSegments(scheduled, bonusEndMinute, minutesInDay),
  ];
  return {
    nowMinute,
    segments: mergeSegments(clipSegments(segments, 0, minutesInDay)),
  };
}

function clipSegments(segments: TimelineSegment[], startMinute: number, endMinute: number) {
  return segments
    .map((segment) => ({
      kind: segment.kind,
      startMinute: Math.max(segment.startMinute, startMinute),
      endMinute: Math.min(segment.endMinute, endMinute),
    }))
    .filter((segment) => segment.startMinute < segment.endMinute);
}

/** Sorts `segments`, and joins those of one kind that touch or overlap. */
function mergeSegments(segments: TimelineSegment[]): TimelineSegment[] {
  const sorted = [...segments].sort((first, second) => first.startMinute - second.startMinute);
  const merged: TimelineSegment[] = [];
  for (const segment of sorted) {
    const previous = merged[merged.length - 1];
    if (previous?.kind === segment.kind && segment.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, segment.endMinute);
    } else {
      merged.push({ ...segment });
    }
  }
  return merged;
}
