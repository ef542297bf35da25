import { buildTrafficCurve } from '@/domain/trafficCurve';

const BOUNDS = { width: 104, height: 48, inset: 4 };
const IDLE_POINT = { timeMs: 0, downMbps: 0, upMbps: 0 };

it('returns null without points', () => {
  expect(buildTrafficCurve([], 'downMbps', BOUNDS)).toBeNull();
});

it('draws a single point as a horizontal line', () => {
  expect(buildTrafficCurve([IDLE_POINT], 'downMbps', BOUNDS).path).toBe('M0 44 L100 44');
});

it('spaces points by time, not by index', () => {
  const points = [0, 8_000, 10_000].map((timeMs) => ({ ...IDLE_POINT, timeMs }));

  expect(buildTrafficCurve(points, 'downMbps', BOUNDS).path).toContain('Q80 44');
});

it('plots both directions on one scale', () => {
  const points = [{ timeMs: 0, downMbps: 40, upMbps: 10 }];
  const getHeight = (field) => 44 - buildTrafficCurve(points, field, BOUNDS).end.y;

  expect(getHeight('downMbps')).toBeCloseTo(4 * getHeight('upMbps'));
});
