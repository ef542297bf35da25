import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Spans the gap between two swipes, or between the end of a scroll and a tap. */
const IDLE_TIMEOUT_MS = 800;

/** Reports whether a list is being touched or scrolled, or was within `IDLE_TIMEOUT_MS`. */
export function useListInteraction() {
  const [isTouching, setIsTouching] = useState(false);
  // A native scroll cancels the touch while the finger is still down, so it has its own flag.
  const [isDragging, setIsDragging] = useState(false);
  const [hasRecentActivity, setHasRecentActivity] = useState(false);
  const idleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(idleTimerRef.current), []);

  function recordActivity() {
    setHasRecentActivity(true);
    clearTimeout(idleTimerRef.current);
    idleTimerRef.current = setTimeout(() => setHasRecentActivity(false), IDLE_TIMEOUT_MS);
  }

  function endTouch() {
    setIsTouching(false);
    recordActivity();
  }

  function endDrag() {
    setIsDragging(false);
    endTouch();
  }

  return {
    isInteracting: isTouching || isDragging || hasRecentActivity,
    interactionProps: {
      onTouchStart: () => setIsTouching(true),
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: endDrag,
      onScroll: recordActivity,
    } satisfies ScrollViewProps,
  };
}
