import { t } from 'i18next';

import type { Profile } from '@/api/gateway/generated/types';
import { joinDetails, type Formatters } from '@/i18n/formatters';
import type { NetworkState } from '@/store/network/NetworkStore';
import { selectProfileDevices } from '@/store/network/profileSelectors';
import { selectProfileAccess } from '@/store/network/selectors';

export interface ProfileChoice extends Pick<Profile, 'id' | 'name'> {
  summary: string;
  /** Set when the device is the requesting phone and the profile blocks now or later. */
  ownPhoneWarning: string | null;
}

export function selectProfileChoices(
  state: NetworkState,
  mac: string,
  formatters: Formatters,
): ProfileChoice[] {
  const isOwnPhone = mac === state.info?.requesterMac;
  return state.profiles.map((profile) => {
    const deviceCount = selectProfileDevices(state, profile.id).length;
    return {
      id: profile.id,
      name: profile.name,
      summary: joinDetails(
        t('format.deviceCount', { count: deviceCount }),
        selectProfileAccess(state, profile).isBlocked && t('deviceDetail.profile.blockedNow'),
      ),
      ownPhoneWarning: isOwnPhone ? getBlockWarning(state, profile, formatters) : null,
    };
  });
}

function getBlockWarning(state: NetworkState, profile: Profile, formatters: Formatters) {
  const { name } = profile;
  const { isBlocked, nextChangeAt } = selectProfileAccess(state, profile);
  if (isBlocked) return t('deviceDetail.profile.ownPhone.blockedNow', { name });
  if (nextChangeAt === null) return null;
  const time = formatters.formatLabelledHomeTime(nextChangeAt, state.now);
  return t('deviceDetail.profile.ownPhone.blockedLater', { name, time });
}
