import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSettings } from './Services';

export function getLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return {
    locale: languageTag,
    uses24HourClock: uses24hourClock ?? true,
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    timeZoneName: timeZone,
  };
}
