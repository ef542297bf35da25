import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/design-system/colors';
import { radius } from '@/design-system/radius';
import { useColors } from '@/design-system/useColors';
import { useLoopProgress } from '@/hooks/useLoopProgress';

import { layoutStyles } from '../ui/layoutStyles';
import { RadarRings } from '../ui/RadarRings';
import { useIllustrationSize } from '../ui/useIllustrationSize';
import { HardwarePicture } from './HardwarePicture';

const PULSE_DURATION_MS = 1_800;
const RING_COLORS = {
  ledOnline: 'accent',
  ledAttention: 'warningGraphic',
  ledOff: 'textSecondary',
} as const;

interface HardwareIllustrationProps extends ComponentProps<typeof HardwarePicture> {
  /** Sends a ring outwards, to show a search or a wait. */
  isPulsing?: boolean;
  /** By default, the rings follow `ledColor`. */
  ringColor?: ColorName;
  /** The size of the equipment relative to the rings. */
  pictureRatio?: number;
}

/** A gateway or extender inside radar rings. It is smaller than `size` on a small phone. */
export function HardwareIllustration({
  role,
  size: preferredSize,
  ledColor = 'ledOnline',
  isPulsing = false,
  ringColor: customRingColor,
  pictureRatio = 0.5,
}: HardwareIllustrationProps) {
  const size = useIllustrationSize(preferredSize);
  const ringColor = customRingColor ?? RING_COLORS[ledColor];
  const borderColor = useColors()[ringColor];
  const progress = useLoopProgress(PULSE_DURATION_MS, isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  return (
    <View aria-hidden style={[layoutStyles.centered, styles.frame, { width: size, height: size }]}>
      <RadarRings size={size} color={ringColor} />
      {isPulsing && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.pulse, { borderColor }, pulseStyle]}
        />
      )}
      <HardwarePicture role={role} size={size * pictureRatio} ledColor={ledColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  pulse: { borderRadius: radius.round, borderWidth: 2 },
});
