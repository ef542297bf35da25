import { millisecondsInDay } from 'date-fns/constants';

import type { ClientDevice, HomeTimeZone, Profile } from '@/api/gateway/generated/types';

import { listScheduleWindows, type ScheduleWindow, type TimeInterval } from './scheduleWindows';

const LOOKAHEAD_MS = 8 * millisecondsInDay;

/** In order of precedence. */
const BLOCK_REASONS = ['device_paused', 'profile_paused', 'schedule'] as const;

export type BlockReason = (typeof BLOCK_REASONS)[number];
export type PauseRule = Pick<ClientDevice, 'paused' | 'pausedUntil'>;
export type ProfileRules = PauseRule & Pick<Profile, 'bonusUntil' | 'schedules'>;

export interface AccessState {
  isBlocked: boolean;
  blockReason: BlockReason | null;
  /** When `isBlocked` next flips. Null when it does not within 8 days. */
  nextChangeAt: Date | null;
  /** The end of the running bonus time. */
  bonusEndsAt: Date | null;
  /** The schedule window that blocks now or, failing that, is the next to block. */
  scheduleWindow: ScheduleWindow | null;
}

export interface AccessQuery {
  device: PauseRule;
  profile: ProfileRules | null | undefined;
  now: Date;
  timeZone: HomeTimeZone;
}

export interface ProfileAccessQuery extends Omit<AccessQuery, 'device'> {
  profile: ProfileRules;
}

interface BlockInterval extends TimeInterval {
  reason: BlockReason;
}

export const NO_PAUSE: PauseRule = { paused: false, pausedUntil: null };

/** blocked = device paused OR profile paused OR (schedule active AND no bonus time running) */
export function getAccessState({ device, profile, now, timeZone }: AccessQuery): AccessState {
  const nowMs = now.getTime();
  const horizonMs = nowMs + LOOKAHEAD_MS;
  const bonusEndMs = Math.max(nowMs, profile?.bonusUntil ? Date.parse(profile.bonusUntil) : nowMs);
  const windows =
    profile && bonusEndMs <= horizonMs
      ? listScheduleWindows(
          profile.schedules,
          { startMs: bonusEndMs, endMs: horizonMs + 1 },
          timeZone,
        )
      : [];

  const blocks: BlockInterval[] = [
    ...listPauseIntervals(device, 'device_paused', now),
    ...listPauseIntervals(profile ?? NO_PAUSE, 'profile_paused', now),
    ...windows.map(({ startMs, endMs }) => ({
      reason: 'schedule' as const,
      startMs: Math.max(startMs, bonusEndMs),
      endMs,
    })),
  ];
  const blockReason = BLOCK_REASONS.find((reason) =>
    blocks.some((block) => block.reason === reason && block.startMs === nowMs),
  );
  const nextChangeMs = blockReason
    ? findBlockEndMs(blocks, nowMs)
    : (blocks[0]?.startMs ?? Infinity);

  return {
    isBlocked: blockReason !== undefined,
    blockReason: blockReason ?? null,
    nextChangeAt: nextChangeMs <= horizonMs ? new Date(nextChangeMs) : null,
    bonusEndsAt: bonusEndMs > nowMs ? new Date(bonusEndMs) : null,
    scheduleWindow: windows[0] ?? null,
  };
}

export function getProfileAccessState(query: Omit<AccessQuery, 'device'>): AccessState {
  return getAccessState({ ...query, device: NO_PAUSE });
}

/** A pause is over at `pausedUntil` exactly, whether or not the gateway has reported that yet. */
export function isPauseActive({ paused, pausedUntil }: PauseRule, now: Date): boolean {
  return paused && (!pausedUntil || now.getTime() < Date.parse(pausedUntil));
}

function listPauseIntervals(rule: PauseRule, reason: BlockReason, now: Date): BlockInterval[] {
  if (!isPauseActive(rule, now)) return [];
  const endMs = rule.pausedUntil ? Date.parse(rule.pausedUntil) : Infinity;
  return [{ reason, startMs: now.getTime(), endMs }];
}

/** Merges touching and overlapping blocks from `startMs` on. `blocks` is sorted by start. */
function findBlockEndMs(blocks: TimeInterval[], startMs: number): number {
  let endMs = startMs;
  for (const block of blocks) {
    if (block.startMs <= endMs) endMs = Math.max(endMs, block.endMs);
  }
  return endMs;
}
