import { getAxisTicks } from '@/domain/chartScale';

it.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [20, [0, 10, 20]],
  [21, [0, 15, 30]],
  [518, [0, 300, 600]],
  [1_900, [0, 1_000, 2_000]],
])('covers a peak of %i with the integer ticks %j', (peakValue, expected) => {
  expect(getAxisTicks(peakValue)).toEqual(expected);
});

it('uses no step below minStep', () => {
  expect(getAxisTicks(20, 1e6)).toEqual([0, 1e6, 2e6]);
});
