import {
  getObservedDurationMs,
  getPeakRates,
  type TrafficPoint,
  type TrafficRates,
} from './traffic';

/** Prevents background traffic from filling the chart. */
const MIN_SCALE_MBPS = 1;
/** Keeps a constant rate below the top edge, where it would look like a limit. */
const SCALE_TO_PEAK_RATIO = 1.15;

interface ChartBounds {
  width: number;
  height: number;
  /** The margin at the top, right and bottom edges. */
  inset: number;
}

interface TrafficCurve {
  /** SVG path data. */
  path: string;
  end: { x: number; y: number };
}

/** Plots one direction of `points` on the scale that both share. Null when `points` is empty. */
export function buildTrafficCurve(
  points: TrafficPoint[],
  field: keyof TrafficRates,
  { width, height, inset }: ChartBounds,
): TrafficCurve | null {
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { downMbps, upMbps } = getPeakRates(points);
  const scaleMbps = Math.max(MIN_SCALE_MBPS, downMbps, upMbps) * SCALE_TO_PEAK_RATIO;
  const getY = (point: TrafficPoint) =>
    inset + (1 - point[field] / scaleMbps) * (height - 2 * inset);
  const end = { x: width - inset, y: getY(lastPoint) };
  const getX = ({ timeMs }: TrafficPoint) =>
    ((timeMs - firstPoint.timeMs) / getObservedDurationMs(points)) * end.x;

  // Each point is the control point of a curve between two midpoints, so the line never overshoots.
  const segments = points.flatMap((point, index) => {
    const next = points[index + 1];
    if (!next) return [];
    const [x, y] = [getX(point), getY(point)];
    return [`Q${x} ${y} ${(x + getX(next)) / 2} ${(y + getY(next)) / 2}`];
  });
  return { path: [`M0 ${getY(firstPoint)}`, ...segments, `L${end.x} ${end.y}`].join(' '), end };
}
