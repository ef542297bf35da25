import type { FlashListRef } from '@shopify/flash-list';
import isEqual from 'fast-deep-equal';
import { useEffect, useState, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { DeviceListItem } from '@/domain/deviceList';
import { hasViewportShifted } from '@/domain/scrollAnchor';

import type { DeviceListResult } from './useDeviceList';

/**
 * Decides when and how `latestList` reaches the screen. A change from a poll is deferred while
 * `isInteracting`; a change of the options is not. When the change is above the viewport, FlashList
 * corrects the scroll offset and nothing visible moves. Otherwise the offset stays and rows slide.
 */
export function useDisplayedList(
  listRef: RefObject<FlashListRef<DeviceListItem> | null>,
  latestList: DeviceListResult,
  isInteracting: boolean,
) {
  const isMotionReduced = useReducedMotion();
  const [displayedList, setDisplayedList] = useState(latestList);
  const [isAnimated, setIsAnimated] = useState(false);

  useEffect(() => {
    const isFromPoll = isEqual(latestList.options, displayedList.options);
    if (latestList === displayedList || (isFromPoll && isInteracting)) return;

    // A FlashList commit resets `prepareForLayoutAnimationRender`, so wait for the current one.
    const frameId = requestAnimationFrame(() => {
      const visibleIndices = listRef.current?.computeVisibleIndices();
      const isOffsetCorrected =
        isFromPoll &&
        visibleIndices !== undefined &&
        hasViewportShifted(displayedList.items, latestList.items, visibleIndices);
      // This suspends recycling, and the offset correction that would follow a row that moves away.
      if (!isOffsetCorrected) listRef.current?.prepareForLayoutAnimationRender();
      setIsAnimated(!isOffsetCorrected);
      setDisplayedList(latestList);
    });
    return () => cancelAnimationFrame(frameId);
  }, [listRef, latestList, displayedList, isInteracting]);

  // Scrolling recycles cells, and a recycled cell must not slide to its new position.
  return { displayedList, isAnimated: isAnimated && !isInteracting && !isMotionReduced };
}
