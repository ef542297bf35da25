import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

const RINGS = [
  { radiusRatio: 0.495, strokeOpacity: 0.1 },
  { radiusRatio: 0.37, strokeOpacity: 0.18 },
  { radiusRatio: 0.25, strokeOpacity: 0.26 },
];

interface RadarRingsProps {
  size: number;
  color?: ColorName;
}

/** The concentric rings behind an illustration. */
export function RadarRings({ size, color = 'accent' }: RadarRingsProps) {
  const ringColor = useColors()[color];
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      {RINGS.map(({ radiusRatio, strokeOpacity }) => (
        <Circle
          key={radiusRatio}
          cx={size / 2}
          cy={size / 2}
          r={size * radiusRatio}
          fill={ringColor}
          fillOpacity={0.025}
          stroke={ringColor}
          strokeOpacity={strokeOpacity}
        />
      ))}
    </Svg>
  );
}
