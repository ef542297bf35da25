import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/useLoopProgress';

import { layoutStyles } from './layoutStyles';

const PULSE_DURATION_MS = 1_600;

/** Pulses the `SkeletonBlock`s inside it, and reads as "Loading" to screen readers. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 0.55, 1]),
  }));
  return (
    <Animated.View
      accessible
      accessibilityRole="progressbar"
      aria-label={t('common.loading')}
      style={[layoutStyles.stack, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
