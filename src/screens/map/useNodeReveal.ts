import { useNavigation, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, type RefObject } from 'react';

import type { MapRow } from '@/domain/map/mapLayout';
import type { TabScreenProps } from '@/navigation/routes';

/** Scrolls once to the node that the route's `revealedNodeId` names. */
export function useNodeReveal(listRef: RefObject<FlashListRef<MapRow> | null>, rows: MapRow[]) {
  const navigation = useNavigation<TabScreenProps<'Map'>['navigation']>();
  const { params } = useRoute<TabScreenProps<'Map'>['route']>();
  const index = rows.findIndex((row) => row.nodeId === params?.revealedNodeId);

  useEffect(() => {
    if (index === -1) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    navigation.setParams({ revealedNodeId: undefined });
  }, [listRef, navigation, index]);
}
