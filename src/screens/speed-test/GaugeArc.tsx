import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

import { createArc } from './gaugeAppearance';
import { RUNNING_PLAN } from './pollingPlans';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Each movement lasts until the next value arrives, so that the arc moves continuously. */
const TIMING = { duration: RUNNING_PLAN.intervalMs, easing: Easing.linear };

interface GaugeArcProps {
  diameter: number;
  strokeWidth: number;
  /** The filled part, from 0 to 1. */
  fraction: number;
  color: ColorName;
}

export function GaugeArc({ diameter, strokeWidth, fraction, color }: GaugeArcProps) {
  const colors = useColors();
  const { path, length } = createArc(diameter, strokeWidth);
  const progress = useDerivedValue(() => withTiming(fraction, TIMING));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    // An empty dash would still draw its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
      <G fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
        <Path d={path} stroke={colors.border} />
        <AnimatedPath
          d={path}
          stroke={colors[color]}
          strokeDasharray={[length, 2 * length]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
