import { addMinutes } from 'date-fns/addMinutes';

import type { GuestNetwork } from '@/api/gateway/generated/types';

/** Null is no limit. */
export const GUEST_DURATIONS_MINUTES = [60, 240, 1_440, null];

type GuestPeriod = Pick<GuestNetwork, 'enabled' | 'expiresAt'>;

/** False from `expiresAt` on, without waiting for the gateway to report it. */
export function isGuestNetworkOn(guest: GuestPeriod, now: Date): boolean {
  return guest.enabled && getGuestRemainingMs(guest, now) !== 0;
}

/** Null when there is no time limit. */
export function getGuestRemainingMs({ expiresAt }: GuestPeriod, now: Date): number | null {
  return expiresAt === null ? null : Math.max(0, Date.parse(expiresAt) - now.getTime());
}

/** The `expiresAt` of a period that starts at `now`. */
export function getGuestExpiry(durationMinutes: number | null, now: Date): string | null {
  return durationMinutes === null ? null : addMinutes(now, durationMinutes).toISOString();
}
