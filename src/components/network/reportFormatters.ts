import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

type DayStyle = 'weekday' | 'date' | 'weekdayAndDate';

/**
 * "Tue", "12 Jan" or "Tue 12 Jan". `day` is a "yyyy-MM-dd" date, or a timestamp in milliseconds
 * that is read in the phone's time zone.
 */
export function formatReportDay(day: string | number, style: DayStyle): string {
  // `parseISO` returns local midnight; `format` alone would parse the string as UTC midnight.
  const date = typeof day === 'string' ? parseISO(day) : day;
  return format(date, t(`usage.report.dayPattern.${style}`));
}
