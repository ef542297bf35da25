const AXIS_SECTION_COUNT = 2;

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Round integer ticks from 0 up to at least `peakValue`, in ascending order. */
export function getAxisTicks(peakValue: number, minStep = 1): number[] {
  const exactStep = Math.max(minStep, peakValue / AXIS_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step =
    STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
      (candidate) => candidate >= exactStep && Number.isInteger(candidate),
    ) ?? 10 * magnitude;
  return Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) => index * step);
}
