import { t } from 'i18next';

import { isGuestNetworkOn } from '@/domain/guest';
import { formatDuration } from '@/i18n/formatters';
import type { NetworkState } from '@/store/network/NetworkStore';

export function selectIsGuestOn({ guest, now }: NetworkState): boolean {
  return guest !== null && isGuestNetworkOn(guest, now);
}

/** "3 h 12 min left", or null while the guest network is off or has no time limit. */
export function selectGuestTimeLeft(state: NetworkState): string | null {
  const expiresAt = state.guest?.expiresAt;
  if (!expiresAt || !selectIsGuestOn(state)) return null;
  const duration = formatDuration(Date.parse(expiresAt) - state.now.getTime());
  return t('guest.timeLeft', { duration });
}
