import { startOfDay } from 'date-fns/startOfDay';
import { useStore } from 'zustand';

import { createFormatters, type Formatters } from '@/i18n/formatters';
import { selectTimeZone } from '@/store/network/selectors';

import { useNetwork } from './useNetwork';
import { useRuntime } from './useRuntime';

export function useFormatters(): Formatters {
  const locale = useStore(useRuntime().localeSettings, (settings) => settings.locale);
  const uses24HourClock = useStore(
    useRuntime().localeSettings,
    (settings) => settings.uses24HourClock,
  );
  const { timeZone, today } = useNetwork((state) => ({
    timeZone: selectTimeZone(state),
    today: startOfDay(state.now),
  }));
  return createFormatters({ locale, uses24HourClock, timeZone, today });
}
