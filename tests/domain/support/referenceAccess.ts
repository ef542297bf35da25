// The access rules, evaluated minute by minute. This shares no code with src/domain, and reads the
// wall clock from Intl instead of from the offsets that the gateway reports.

export const MINUTE_MS = 60_000;

const LOOKAHEAD_MS = 8 * 24 * 60 * MINUTE_MS;
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const formattersByZone = new Map();
const wallClockCache = new Map();

export function readWallClock(timeZone, timeMs) {
  if (!formattersByZone.has(timeZone)) {
    const options = {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    };
    formattersByZone.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  const cacheKey = `${timeZone} ${Math.floor(timeMs / MINUTE_MS)}`;
  if (!wallClockCache.has(cacheKey)) {
    const text = formattersByZone.get(timeZone).format(timeMs);
    wallClockCache.set(cacheKey, {
      weekday: WEEKDAY_NAMES.indexOf(text.slice(0, 3)),
      time: text.slice(-5),
    });
  }
  return wallClockCache.get(cacheKey);
}

export function getReferenceReason({ device, profile, timeZone }, timeMs) {
  if (isPaused(device, timeMs)) return 'device_paused';
  if (isPaused(profile, timeMs)) return 'profile_paused';
  if (profile.bonusUntil !== null && timeMs < Date.parse(profile.bonusUntil)) return null;
  const wallClock = readWallClock(timeZone.name, timeMs);
  return profile.schedules.some((schedule) => isActive(schedule, wallClock)) ? 'schedule' : null;
}

/** Requires that pauses and bonus time end on full minutes. */
export function findReferenceChange(query) {
  const nowMs = query.now.getTime();
  const isAllowed = (timeMs) => getReferenceReason(query, timeMs) === null;
  const isAllowedNow = isAllowed(nowMs);
  const nextMinuteMs = nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
  for (let timeMs = nextMinuteMs; timeMs <= nowMs + LOOKAHEAD_MS; timeMs += MINUTE_MS) {
    if (isAllowed(timeMs) !== isAllowedNow) return new Date(timeMs);
  }
  return null;
}

function isPaused({ paused, pausedUntil }, timeMs) {
  return paused && (pausedUntil === null || timeMs < Date.parse(pausedUntil));
}

function isActive({ days, start, end }, { weekday, time }) {
  if (start < end) return days.includes(weekday) && start <= time && time < end;
  const previousWeekday = (weekday + 6) % 7;
  return (
    (days.includes(weekday) && time >= start) || (days.includes(previousWeekday) && time < end)
  );
}
