import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

import { durationMs } from '@/design-system/motion';
import type { MapRow } from '@/domain/map/mapLayout';
import type { TabScreenProps } from '@/navigation/routes';

/** Scrolls once to the node that the route's `revealedNodeId` names. */
export function useNodeReveal(listRef: RefObject<FlashListRef<MapRow> | null>, rows: MapRow[]) {
  const navigation = useNavigation<TabScreenProps<'Map'>['navigation']>();
  const { params } = useRoute<TabScreenProps<'Map'>['route']>();
  const offset = rows.find((row) => row.nodeId === params?.revealedNodeId)?.top;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (offset === undefined || !isFocused) return;
    // The delay lets the screen transition uncover the map first.
    const timer = setTimeout(() => {
      listRef.current?.scrollToOffset({ offset, animated: true });
      navigation.setParams({ revealedNodeId: undefined });
    }, durationMs.standard);
    return () => clearTimeout(timer);
  }, [listRef, navigation, offset, isFocused]);
}
