import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useScrollProps } from '@/components/ui/useScrollProps';
import type { DeviceFilter, DeviceListItem } from '@/domain/deviceList';
import { useRuntime } from '@/hooks/useRuntime';

import { AnimatedCell } from './AnimatedCell';
import { DeviceListControls } from './DeviceListControls';
import { DeviceListEmptyState } from './DeviceListEmptyState';
import { DeviceListItemView } from './DeviceListItemView';
import { IsCellAnimatedContext, IsListInteractingContext } from './listContexts';
import { useDeviceList } from './useDeviceList';
import { useDisplayedList } from './useDisplayedList';
import { useListInteraction } from './useListInteraction';

export function DeviceListView({ onRefresh }: { onRefresh: () => Promise<void> }) {
  const { deviceSort: sort, deviceGrouping: grouping } = useStore(useRuntime().preferences);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<DeviceFilter>('all');
  const [isInactiveExpanded, setIsInactiveExpanded] = useState(false);
  const latestList = useDeviceList({ query, filter, sort, grouping, isInactiveExpanded });

  const listRef = useRef<FlashListRef<DeviceListItem>>(null);
  const scrollProps = useScrollProps(onRefresh);
  const { isInteracting, interactionProps } = useListInteraction();
  const { displayedList, isAnimated } = useDisplayedList(listRef, latestList, isInteracting);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [sort, grouping]);

  const changeHandlers = { onQueryChange: setQuery, onFilterChange: setFilter };
  return (
    <IsCellAnimatedContext value={isAnimated}>
      <IsListInteractingContext value={isInteracting}>
        <FlashList
          {...scrollProps}
          {...interactionProps}
          ref={listRef}
          data={displayedList.items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          keyboardDismissMode="on-drag"
          CellRendererComponent={AnimatedCell}
          ListHeaderComponent={<DeviceListControls list={latestList} {...changeHandlers} />}
          ListEmptyComponent={<DeviceListEmptyState list={displayedList} {...changeHandlers} />}
          renderItem={({ item }) => (
            <DeviceListItemView item={item} onInactiveExpandedChange={setIsInactiveExpanded} />
          )}
        />
      </IsListInteractingContext>
    </IsCellAnimatedContext>
  );
}
