import { t } from 'i18next';

import type { Profile } from '@/api/gateway/generated/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useNetwork } from '@/hooks/useNetwork';
import { formatDuration } from '@/i18n/formatters';
import { selectProfileSummary } from '@/store/network/profileSelectors';
import { selectIsLive } from '@/store/network/selectors';

import type { PillProps } from '../ui/Pill';
import { ACCESS_BADGES } from './accessBadges';

const STRING_KEYS = {
  allowed: 'on',
  schedule: 'off',
  device_paused: 'paused',
  profile_paused: 'paused',
  bonus: 'bonus',
} as const;

interface ProfileStatus {
  pill: PillProps;
  /** Explains a pause that a schedule overlaps or follows. */
  note: string | null;
}

/** A profile's access state with its end, such as "Off until 07:00". */
export function useProfileStatus(profile: Profile): ProfileStatus {
  const { formatLabelledHomeTime } = useFormatters();
  const isLive = useNetwork(selectIsLive);
  const { status, otherBlock, schedule, duration, time } = useNetwork((state) => {
    const { countdownMs, nextChangeAt, scheduleName, ...summary } = selectProfileSummary(
      state,
      profile,
    );
    return {
      ...summary,
      schedule: scheduleName ?? '',
      duration: countdownMs === null ? null : formatDuration(countdownMs),
      time: nextChangeAt && formatLabelledHomeTime(nextChangeAt, state.now),
    };
  });

  function getLabel() {
    if (duration !== null) {
      return t(`profiles.status.${status === 'bonus' ? 'bonusFor' : 'pausedFor'}`, { duration });
    }
    const key = STRING_KEYS[status];
    return time === null ? t(`profiles.status.${key}`) : t(`profiles.status.${key}Until`, { time });
  }

  const badge =
    status === 'allowed' ? ({ color: 'accent', hasDot: isLive } as const) : ACCESS_BADGES[status];
  return {
    pill: { ...badge, label: getLabel() },
    note: otherBlock && t(`profiles.otherBlock.${otherBlock}`, { name: profile.name, schedule }),
  };
}
