import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/ui/LargeHeader';
import { convertToWallClock } from '@/domain/homeTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useNetwork } from '@/hooks/useNetwork';
import { formatWeekday } from '@/i18n/scheduleFormatters';

import { NewProfileButton } from './NewProfileButton';

export function ProfilesHeader() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const weekdayWidth = useIsCompactLayout() ? 'short' : 'long';
  const hasProfiles = useNetwork((state) => state.profiles.length > 0);
  const homeClock = useNetwork(({ info, now }) => {
    if (info === null) return undefined;
    const wallClock = convertToWallClock(now, info.timeZone);
    return t('profiles.homeClock', {
      day: formatWeekday(wallClock.getDay(), weekdayWidth),
      time: formatTime(wallClock),
    });
  });

  return (
    <LargeHeader
      title={t('common.tabs.Profiles')}
      subtitle={homeClock}
      trailing={hasProfiles && <NewProfileButton isCompact />}
    />
  );
}
