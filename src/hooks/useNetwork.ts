import { NavigationContext } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { use, useCallback } from 'react';
import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';

import type { NetworkState } from '@/store/network/NetworkStore';

import { useRuntime } from './useRuntime';

/**
 * Selects from the gateway's state. The component renders only when the selection differs by deep
 * equality, so a selector may build plain objects, arrays and dates (not a Map or a Set).
 * A hidden screen ignores polls until it is focused again.
 */
export function useNetwork<Selection>(selectValue: (state: NetworkState) => Selection): Selection {
  const { network } = useRuntime();
  const navigation = use(NavigationContext);

  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = network.subscribe((state, previousState) => {
        // Writes reach hidden screens too, because a swipe back reveals them before their focus.
        const isWrite = state.pendingChanges !== previousState.pendingChanges;
        if (isWrite || (navigation?.isFocused() ?? true)) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [network, navigation],
  );

  return useSyncExternalStoreWithSelector(
    subscribeToChanges,
    network.getState,
    null,
    selectValue,
    isEqual,
  );
}
