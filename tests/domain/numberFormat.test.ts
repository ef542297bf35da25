import { formatDecimal, formatRate, roundRate } from '@/domain/numberFormat';

it.each([
  ['en-GB', 1, '1,234.5'],
  ['en-GB', 2, '1,234.50'],
  ['de-DE', 1, '1.234,5'],
])('formatDecimal uses locale %s with %i fraction digits', (locale, fractionDigits, expected) => {
  expect(formatDecimal(1_234.5, fractionDigits, locale)).toBe(expected);
});

it.each([
  [12.34, 12.3],
  [512.5, 513],
])('roundRate rounds %d Mbps to %d', (rateMbps, expected) => {
  expect(roundRate(rateMbps)).toBe(expected);
});

it.each([
  [0, '0'],
  [0.04, '0'],
  [48, '48.0'],
  [99.94, '99.9'],
  [99.96, '100'],
  [2_140.4, '2,140'],
])('formatRate formats %d Mbps as %s', (rateMbps, expected) => {
  expect(formatRate(rateMbps, 'en-GB')).toBe(expected);
});
