const START_ANGLE = 0.75 * Math.PI;
const SWEEP_ANGLE = 1.5 * Math.PI;

export const PHASE_COLORS = { download: 'accent', upload: 'info', latency: 'schedule' } as const;

export const GAUGE_SIZES = {
  large: { diameter: 228, strokeWidth: 14 },
  small: { diameter: 104, strokeWidth: 8 },
} as const;

/** The point at `fraction` of the gauge's sweep, relative to its centre. */
export function getArcPoint(fraction: number, arcRadius: number) {
  const angle = START_ANGLE + fraction * SWEEP_ANGLE;
  return { x: arcRadius * Math.cos(angle), y: arcRadius * Math.sin(angle) };
}

/** The SVG path of a gauge that fills a square of side `diameter`, and the path's length. */
export function createArc(diameter: number, strokeWidth: number) {
  const center = diameter / 2;
  const arcRadius = center - strokeWidth / 2;
  const [start, end] = [0, 1].map((fraction) => {
    const { x, y } = getArcPoint(fraction, arcRadius);
    return `${center + x} ${center + y}`;
  });
  return {
    path: `M${start} A${arcRadius} ${arcRadius} 0 1 1 ${end}`,
    length: arcRadius * SWEEP_ANGLE,
  };
}
