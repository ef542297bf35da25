import { startOfDay } from 'date-fns/startOfDay';

import { listRetainedEvents } from '@/domain/securityEvents';
import { useNetwork } from '@/hooks/useNetwork';

/** `events` is null until it has loaded, and keeps its identity across polls. */
export function useRetainedEvents() {
  // A selector runs on every poll, so it must not filter or copy up to 10,000 events.
  const storedEvents = useNetwork((state) => state.securityEvents);
  const todayStartMs = useNetwork((state) => startOfDay(state.now).getTime());
  return { events: storedEvents && listRetainedEvents(storedEvents, todayStartMs), todayStartMs };
}
