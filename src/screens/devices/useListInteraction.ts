import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Spans the gap between two swipes, or between the end of a scroll and a tap. */
const IDLE_TIMEOUT_MS = 800;
/** Ends a gesture whose end event is lost, as when pull to refresh intercepts a drag. */
const GESTURE_TIMEOUT_MS = 15_000;

type ListGesture = 'touch' | 'drag' | null;

/** Reports whether a list is being touched or scrolled, or was within `IDLE_TIMEOUT_MS`. */
export function useListInteraction() {
  const [isInteracting, setIsInteracting] = useState(false);
  const gestureRef = useRef<ListGesture>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function recordActivity(gesture: ListGesture) {
    gestureRef.current = gesture;
    setIsInteracting(true);
    clearTimeout(timerRef.current);
    const timeoutMs = gesture === null ? IDLE_TIMEOUT_MS : GESTURE_TIMEOUT_MS;
    timerRef.current = setTimeout(() => setIsInteracting(false), timeoutMs);
  }

  const extendActivity = () => recordActivity(gestureRef.current);
  const interactionProps = {
    onTouchStart: () => recordActivity('touch'),
    onTouchMove: extendActivity,
    onTouchEnd: () => recordActivity(null),
    // A native scroll cancels the touch while the finger is still down.
    onTouchCancel: () => recordActivity(gestureRef.current === 'drag' ? 'drag' : null),
    onScrollBeginDrag: () => recordActivity('drag'),
    onScroll: extendActivity,
    onScrollEndDrag: () => recordActivity(null),
  } satisfies ScrollViewProps;
  return { isInteracting, interactionProps };
}
