import { Fragment, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useColors } from '@/design-system/useColors';
import { getPeakRates, type TrafficPoint } from '@/domain/traffic';
import { buildTrafficCurve } from '@/domain/trafficCurve';
import { useFormatters } from '@/hooks/useFormatters';

const DOT_RADIUS = 3.5;
const SERIES = [
  { field: 'downMbps', color: 'accent' },
  { field: 'upMbps', color: 'info' },
] as const;

interface TrafficChartProps {
  points: TrafficPoint[];
  height: number;
}

/** Download and upload over time. The observed points span the full width. */
export function TrafficChart({ points, height }: TrafficChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatRate } = useFormatters();
  const chartId = useId();
  const [width, setWidth] = useState(0);
  const peak = getPeakRates(points);

  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={t('network.trafficSummary', {
        down: formatRate(peak.downMbps),
        up: formatRate(peak.upMbps),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width="100%" height={height}>
          {SERIES.map(({ field, color }) => {
            const curve = buildTrafficCurve(points, field, { width, height, inset: DOT_RADIUS });
            if (curve === null) return null;
            const gradientId = `${chartId}-${field}`;
            return (
              <Fragment key={field}>
                <Defs>
                  <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset={0} stopColor={colors[color]} stopOpacity={0.24} />
                    <Stop offset={1} stopColor={colors[color]} stopOpacity={0.02} />
                  </LinearGradient>
                </Defs>
                <Path d={`${curve.path} V${height} H0 Z`} fill={`url(#${gradientId})`} />
                <Path d={curve.path} fill="none" stroke={colors[color]} strokeWidth={2} />
                <Circle cx={curve.end.x} cy={curve.end.y} r={DOT_RADIUS} fill={colors[color]} />
              </Fragment>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
