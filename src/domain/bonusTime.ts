import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInHour } from 'date-fns/constants';

import type { Schedule } from '@/api/gateway/generated/types';

import { getProfileAccessState, type ProfileAccessQuery } from './access';

export const BONUS_DURATIONS_MINUTES = [15, 30, 60, 120];
export const BONUS_LOOKAHEAD_HOURS = 2;

export type BonusOffer =
  | { status: 'paused' | 'no_schedule' }
  | {
      status: 'available' | 'too_early';
      /** The schedule that blocks now or next. */
      schedule: Schedule;
      /** The instant at which it would block, which is where bonus minutes count from. */
      blocksAt: Date;
    };

export interface BonusGrant {
  bonusUntil: string;
  /** When the profile is blocked again. Null when it is not within 8 days. */
  blockedAgainAt: Date | null;
  /** True when no schedule is active at `bonusUntil`, so that access continues past it. */
  isScheduleSkipped: boolean;
}

export function getBonusOffer(query: ProfileAccessQuery): BonusOffer {
  const { blockReason, nextChangeAt, bonusEndsAt, scheduleWindow } = getProfileAccessState(query);
  if (blockReason === 'profile_paused') return { status: 'paused' };

  const blocksAt = blockReason === 'schedule' ? query.now : nextChangeAt;
  if (blocksAt === null || scheduleWindow === null) return { status: 'no_schedule' };

  const isExtension = blocksAt.getTime() === bonusEndsAt?.getTime();
  const isWithinLookahead =
    blocksAt.getTime() - query.now.getTime() <= BONUS_LOOKAHEAD_HOURS * millisecondsInHour;
  return {
    status: isExtension || isWithinLookahead ? 'available' : 'too_early',
    schedule: scheduleWindow.schedule,
    blocksAt,
  };
}

/** The result of granting `minutes` now, or null when there is nothing to extend. */
export function planBonusGrant(query: ProfileAccessQuery, minutes: number): BonusGrant | null {
  const offer = getBonusOffer(query);
  if (offer.status !== 'available') return null;

  const bonusUntil = addMinutes(offer.blocksAt, minutes).toISOString();
  const { nextChangeAt } = getProfileAccessState({
    ...query,
    profile: { ...query.profile, bonusUntil },
  });
  return {
    bonusUntil,
    blockedAgainAt: nextChangeAt,
    isScheduleSkipped: nextChangeAt?.toISOString() !== bonusUntil,
  };
}
