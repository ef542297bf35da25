import { millisecondsInHour } from 'date-fns/constants';

import {
  getAccessState,
  NO_PAUSE,
  type AccessQuery,
  type AccessState,
  type BlockReason,
} from './access';

/** Beyond this, a time of day is easier to read than a countdown. */
const MAX_COUNTDOWN_MS = 2 * millisecondsInHour;

export type AccessStatus = BlockReason | 'bonus' | 'allowed';

/** An `AccessState` with the details that explain it to the owner. */
export interface AccessSummary {
  status: AccessStatus;
  nextChangeAt: Date | null;
  /** The time left of a pause or bonus, only when access really changes at its end. */
  countdownMs: number | null;
  /** The schedule that blocks now or next, that bonus time lifts, or that `otherBlock` means. */
  scheduleName: string | null;
  /** During a pause: the block that resuming would leave, or the one that follows the pause. */
  otherBlock: 'profile_paused' | 'active_schedule' | 'later_schedule' | null;
}

export function summarizeAccess(query: AccessQuery): AccessSummary {
  const access = getAccessState(query);
  return {
    status: access.blockReason ?? 'allowed',
    nextChangeAt: access.nextChangeAt,
    countdownMs: null,
    scheduleName: getScheduleName(access),
    otherBlock: null,
    ...(access.isBlocked ? summarizePause(query, access) : summarizeBonus(query, access)),
  };
}

function summarizePause(query: AccessQuery, access: AccessState): Partial<AccessSummary> {
  if (access.blockReason === 'schedule') return {};
  const { device, profile, now } = query;
  const isDevicePause = access.blockReason === 'device_paused';
  const pausedUntil = isDevicePause ? device.pausedUntil : profile?.pausedUntil;
  const pauseEndsAt = pausedUntil ? new Date(pausedUntil) : null;
  const countdownMs = getCountdownMs(pauseEndsAt, access, now);

  const resumedAccess = getAccessState({
    ...query,
    device: NO_PAUSE,
    profile: profile && !isDevicePause ? { ...profile, ...NO_PAUSE } : profile,
  });
  if (resumedAccess.isBlocked) {
    const isScheduled = resumedAccess.blockReason === 'schedule';
    return { countdownMs, otherBlock: isScheduled ? 'active_schedule' : 'profile_paused' };
  }
  const laterAccess = pauseEndsAt && getAccessState({ ...query, now: pauseEndsAt });
  return laterAccess?.isBlocked
    ? { otherBlock: 'later_schedule', scheduleName: getScheduleName(laterAccess) }
    : { countdownMs };
}

function summarizeBonus(query: AccessQuery, access: AccessState): Partial<AccessSummary> {
  const { profile, now } = query;
  if (!profile || access.bonusEndsAt === null) return {};

  const regularAccess = getAccessState({ ...query, profile: { ...profile, bonusUntil: null } });
  const windowStartMs = regularAccess.scheduleWindow?.startMs ?? Infinity;
  // Bonus time has no effect on access once no window starts before its end.
  if (windowStartMs >= access.bonusEndsAt.getTime()) return {};
  return {
    status: 'bonus',
    countdownMs: regularAccess.isBlocked ? getCountdownMs(access.bonusEndsAt, access, now) : null,
    scheduleName: getScheduleName(regularAccess),
  };
}

function getCountdownMs(endsAt: Date | null, { nextChangeAt }: AccessState, now: Date) {
  if (endsAt === null || endsAt.getTime() !== nextChangeAt?.getTime()) return null;
  const remainingMs = endsAt.getTime() - now.getTime();
  return remainingMs <= MAX_COUNTDOWN_MS ? remainingMs : null;
}

function getScheduleName({ scheduleWindow }: AccessState): string | null {
  return scheduleWindow?.schedule.name ?? null;
}
