import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { MeshNodeRole } from '@/api/gateway/generated/types';
import { hardwareColors } from '@/design-system/colors';
import { useColors } from '@/design-system/useColors';

const CASINGS = {
  gateway: { x: 19, y: 4, width: 62, height: 88, rx: 19 },
  extender: { x: 23, y: 18, width: 54, height: 74, rx: 17 },
};

interface HardwarePictureProps {
  role: MeshNodeRole;
  size: number;
  ledColor?: 'ledOnline' | 'ledAttention' | 'ledOff';
}

export function HardwarePicture({ role, size, ledColor = 'ledOnline' }: HardwarePictureProps) {
  const colors = useColors();
  const gradientId = useId();
  const casing = CASINGS[role];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={hardwareColors.casingLight} />
            <Stop offset="1" stopColor={hardwareColors.casingShade} />
          </LinearGradient>
        </Defs>
        <Ellipse
          cx={50}
          cy={92}
          rx={casing.width * 0.64}
          ry={6}
          fill={colors.black}
          opacity={0.15}
        />
        <Rect
          {...casing}
          fill={`url(#${gradientId})`}
          stroke={hardwareColors.vent}
          strokeWidth={0.6}
        />
        <Ellipse
          cx={50}
          cy={casing.y + 11}
          rx={casing.width * 0.34}
          ry={5}
          fill={hardwareColors.vent}
        />
        <Circle cx={50} cy={69} r={8} fill={hardwareColors[ledColor]} opacity={0.3} />
        <Circle cx={50} cy={69} r={3.5} fill={hardwareColors[ledColor]} />
      </Svg>
    </View>
  );
}
