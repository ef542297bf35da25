import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/gateway/generated/types';
import { ListRow } from '@/components/ui/ListRow';
import { isOvernight } from '@/domain/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPhoneOnHomeTime } from '@/hooks/useIsPhoneOnHomeTime';
import { joinDetails } from '@/i18n/formatters';
import { formatDays } from '@/i18n/scheduleFormatters';

import { getScheduleIcon } from './schedulePresets';
import { useFirstWeekday } from './useFirstWeekday';

export function ScheduleRow({ schedule, onPress }: { schedule: Schedule; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const isPhoneOnHomeTime = useIsPhoneOnHomeTime();
  const firstWeekday = useFirstWeekday();
  const times = t(`profileEdit.schedules.${isOvernight(schedule) ? 'overnightRange' : 'range'}`, {
    start: formatTimeOfDay(schedule.start),
    end: formatTimeOfDay(schedule.end),
  });
  return (
    <ListRow
      icon={getScheduleIcon(schedule)}
      iconColor="schedule"
      title={schedule.name}
      subtitle={joinDetails(
        formatDays(schedule.days, firstWeekday),
        times,
        !isPhoneOnHomeTime && t('profileEdit.schedules.homeTime'),
      )}
      onPress={onPress}
    />
  );
}
