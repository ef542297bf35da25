import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/api/gateway/generated/types';
import { findConsecutiveDays, getNextWeekday, isOvernight } from '@/domain/schedule';
import { getScheduleDurationMinutes } from '@/domain/scheduleWindows';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration } from '@/i18n/formatters';
import { formatWeekday } from '@/i18n/scheduleFormatters';

import { FieldMessage } from './FieldMessage';

/** For an overnight window, it also shows by example that the chosen days are start days. */
export function ScheduleDuration({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const { formatTimeOfDay } = useFormatters();
  const duration = formatDuration(getScheduleDurationMinutes(schedule) * millisecondsInMinute);
  const [lastDay] = (findConsecutiveDays(schedule.days) ?? schedule.days).slice(-1);
  if (!isOvernight(schedule) || lastDay === undefined) {
    return <FieldMessage message={t('profileEdit.schedule.duration', { duration })} />;
  }

  const messageKey = schedule.days.length === daysInWeek ? 'nightlyDuration' : 'overnightDuration';
  const message = t(`profileEdit.schedule.${messageKey}`, {
    duration,
    startDay: formatWeekday(lastDay, 'long'),
    endDay: formatWeekday(getNextWeekday(lastDay), 'long'),
    time: formatTimeOfDay(schedule.end),
  });
  return <FieldMessage message={message} />;
}
