import type { GuestNetwork } from '@/api/gateway/generated/types';

type GuestPeriod = Pick<GuestNetwork, 'enabled' | 'expiresAt'>;

/** False from `expiresAt` on, without waiting for the gateway to report it. */
export function isGuestNetworkOn({ enabled, expiresAt }: GuestPeriod, now: Date): boolean {
  return enabled && (expiresAt === null || Date.parse(expiresAt) > now.getTime());
}
