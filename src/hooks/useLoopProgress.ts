import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Runs from 0 to 1 repeatedly on the UI thread. Stops off screen and under Reduce Motion. */
export function useLoopProgress(durationMs: number, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced || !isEnabled) return;
      progress.set(0);
      progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
      return () => cancelAnimation(progress);
    }, [progress, durationMs, isEnabled, isMotionReduced]),
  );
  return progress;
}
