import { use, type RefAttributes } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durationMs } from '@/design-system/motion';

import { IsCellAnimatedContext } from './listContexts';

const FADE_IN = FadeIn.duration(durationMs.standard);

/** A FlashList cell that fades in when it is inserted and slides when its `top` changes. */
export function AnimatedCell({ ref, style, onLayout, children }: ViewProps & RefAttributes<View>) {
  const isAnimated = use(IsCellAnimatedContext);
  return (
    <Animated.View
      ref={ref}
      onLayout={onLayout}
      entering={isAnimated ? FADE_IN : undefined}
      style={[
        style,
        { transitionProperty: 'top', transitionDuration: isAnimated ? durationMs.standard : 0 },
      ]}
    >
      {children}
    </Animated.View>
  );
}
