import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/design-system/useColors';
import { getPeakRates, type TrafficPoint, type TrafficRates } from '@/domain/traffic';
import { useFormatters } from '@/hooks/useFormatters';

const DOT_RADIUS = 3.5;
/** Keeps a trickle of background traffic from filling the chart. */
const MIN_SCALE_MBPS = 1;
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
  const [width, setWidth] = useState(0);

  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  const peakRates = getPeakRates(points);
  const scaleMbps = Math.max(MIN_SCALE_MBPS, peakRates.downMbps, peakRates.upMbps);
  const endX = width - DOT_RADIUS;
  const getY = (rateMbps: number) =>
    DOT_RADIUS + (1 - rateMbps / scaleMbps) * (height - 2 * DOT_RADIUS);

  function buildLinePath(field: keyof TrafficRates, first: TrafficPoint, last: TrafficPoint) {
    const getX = ({ timeMs }: TrafficPoint) =>
      ((timeMs - first.timeMs) / (last.timeMs - first.timeMs)) * endX;
    const curves = points.slice(1).map((point, index) => {
      const previous = points[index] ?? first;
      const middleX = (getX(previous) + getX(point)) / 2;
      const y = getY(point[field]);
      return `C${middleX} ${getY(previous[field])} ${middleX} ${y} ${getX(point)} ${y}`;
    });
    return `M0 ${getY(first[field])} ${curves.join(' ')} H${endX}`;
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      aria-label={t('network.trafficSummary', { peak: formatRate(peakRates.downMbps) })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && firstPoint && lastPoint && (
        <Svg width="100%" height={height}>
          {SERIES.map(({ field, color }) => {
            const linePath = buildLinePath(field, firstPoint, lastPoint);
            return (
              <Fragment key={field}>
                <Path d={`${linePath} V${height} H0 Z`} fill={colors[color]} fillOpacity={0.1} />
                <Path d={linePath} fill="none" stroke={colors[color]} strokeWidth={2} />
                <Circle cx={endX} cy={getY(lastPoint[field])} r={DOT_RADIUS} fill={colors[color]} />
              </Fragment>
            );
          })}
        </Svg>
      )}
    </View>
  );
}
