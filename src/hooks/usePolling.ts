import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { DEFAULT_POLLING_PLAN, type PollingPlan } from '@/store/network/Poller';

import { useRuntime } from './useRuntime';

/**
 * Polls by `plan`, which must be a constant, while the screen is focused. Returns a function that
 * polls at once, for pull to refresh.
 */
export function usePolling(plan: PollingPlan = DEFAULT_POLLING_PLAN): () => Promise<void> {
  const { poller } = useRuntime();
  useFocusEffect(useCallback(() => poller.activatePlan(plan), [poller, plan]));
  return () => poller.refreshNow();
}
