import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ConnectionFallback } from '@/components/network/ConnectionFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { spacing } from '@/design-system/spacing';
import { LIMITED_FONT_SCALE } from '@/design-system/typography';
import { listMapBranches } from '@/domain/map/mapBranches';
import { layOutMap, type MapRow } from '@/domain/map/mapLayout';
import { useLoopProgress } from '@/hooks/useLoopProgress';
import { useNetwork } from '@/hooks/useNetwork';
import { usePolling } from '@/hooks/usePolling';
import { selectDevices, selectHasContent, selectIsLive } from '@/store/network/selectors';

import { InternetCard } from './InternetCard';
import { MapFooter } from './MapFooter';
import { MapHeader } from './MapHeader';
import { MapRowView } from './MapRowView';
import { MapSkeleton } from './MapSkeleton';
import { useNodeReveal } from './useNodeReveal';

const DOT_TRAVEL_DURATION_MS = 2_800;

export function MapScreen() {
  const refreshNetwork = usePolling();
  const scrollProps = useScrollProps(refreshNetwork);
  const listRef = useRef<FlashListRef<MapRow>>(null);
  useScrollToTop(listRef);
  const dimensions = useWindowDimensions();
  const [expandedNodeIds, setExpandedNodeIds] = useState<string[]>([]);
  const hasContent = useNetwork(selectHasContent);
  const isLive = useNetwork(selectIsLive);
  const branches = useNetwork((state) =>
    listMapBranches(state.nodes, selectDevices(state), expandedNodeIds),
  );
  const dotProgress = useLoopProgress(DOT_TRAVEL_DURATION_MS, isLive && branches.length > 1);

  const width = dimensions.width - 2 * spacing.lg;
  const fontScale = Math.min(Math.max(dimensions.fontScale, 1), LIMITED_FONT_SCALE);
  const rows = layOutMap(branches, { width, fontScale });
  useNodeReveal(listRef, rows);

  function toggleExpansion(nodeId: string) {
    setExpandedNodeIds((nodeIds) =>
      nodeIds.includes(nodeId) ? nodeIds.filter((id) => id !== nodeId) : [...nodeIds, nodeId],
    );
  }

  if (!hasContent) {
    return (
      <ScrollScreen header={<MapHeader />} onRefresh={refreshNetwork}>
        <ConnectionFallback>
          <MapSkeleton />
        </ConnectionFallback>
      </ScrollScreen>
    );
  }
  return (
    <Screen>
      <MapHeader />
      <FlashList
        {...scrollProps}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={InternetCard}
        ListFooterComponent={MapFooter}
        renderItem={({ item }) => (
          <MapRowView
            row={item}
            width={width}
            isLive={isLive}
            dotProgress={dotProgress}
            onToggleExpansion={toggleExpansion}
          />
        )}
      />
    </Screen>
  );
}
