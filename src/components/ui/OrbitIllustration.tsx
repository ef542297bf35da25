import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ColorName } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

import { IconRing } from './IconRing';
import { layoutStyles } from './layoutStyles';
import { RadarRings } from './RadarRings';

const FIRST_SATELLITE_ANGLE = -0.55;
const MIN_CENTER_SIZE = 58;
const MIN_SATELLITE_SIZE = 30;

export interface OrbitIllustrationProps {
  icon: LucideIcon;
  color?: ColorName;
  satellites?: { icon: LucideIcon; color?: ColorName }[];
  size: number;
  hasLinks?: boolean;
}

/** An icon inside rings, with smaller icons evenly spaced around it. */
export function OrbitIllustration({
  icon,
  color = 'accent',
  satellites = [],
  size,
  hasLinks,
}: OrbitIllustrationProps) {
  const colors = useColors();
  const center = size / 2;
  const satelliteSize = Math.max(MIN_SATELLITE_SIZE, size * 0.155);
  const positionedSatellites = satellites.map((satellite, index) => {
    const angle = FIRST_SATELLITE_ANGLE + (index / satellites.length) * 2 * Math.PI;
    const distance = size * (index % 2 === 0 ? 0.405 : 0.37);
    const x = center + distance * Math.cos(angle);
    return { ...satellite, x, y: center + distance * Math.sin(angle) };
  });

  return (
    <View aria-hidden style={[layoutStyles.centered, styles.frame, { width: size, height: size }]}>
      <RadarRings size={size} color={color} />
      {hasLinks && (
        <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
          {positionedSatellites.map(({ x, y }, index) => (
            <Line
              key={index}
              x1={center}
              y1={center}
              x2={x}
              y2={y}
              stroke={colors[color]}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      )}
      <IconRing
        icon={icon}
        size={Math.max(MIN_CENTER_SIZE, size * 0.26)}
        ringColor={color}
        hasHalo
      />
      {positionedSatellites.map(({ x, y, ...satellite }, index) => (
        <View
          key={index}
          style={[styles.satellite, { left: x - satelliteSize / 2, top: y - satelliteSize / 2 }]}
        >
          <IconRing
            icon={satellite.icon}
            size={satelliteSize}
            ringColor={satellite.color}
            hasHalo={satellite.color !== undefined}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  satellite: { position: 'absolute' },
});
