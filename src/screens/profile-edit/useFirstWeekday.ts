import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';

/** The day on which the week begins in the phone's locale. 0 is Sunday. */
export function useFirstWeekday(): number {
  return useStore(useRuntime().localeSettings, (settings) => settings.firstWeekday);
}
