import { UTC_TIME_ZONE } from '@/domain/homeTime';
import {
  formatBytes,
  formatByteTick,
  getPastEndDate,
  listChartHours,
  rankDevicesByUsage,
  sumUsage,
} from '@/domain/usage';

it.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [400_000, '0.4 MB'],
  [940_000_000, '940 MB'],
  [999_499_999, '999 MB'],
  [999_500_000, '1.0 GB'],
  [1_234_500_000_000, '1,234.5 GB'],
])('formatBytes formats %i bytes as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount, 'en-GB')).toBe(expected);
});

it.each([
  [5e8, '500 MB'],
  [2.5e9, '2,5 GB'],
  [2e10, '20 GB'],
])('formatByteTick formats %i bytes as %s in German', (byteCount, expected) => {
  expect(formatByteTick(byteCount, 'de-DE')).toBe(expected);
});

it('sumUsage sums each direction and both together', () => {
  const samples = [
    { bytesDown: 10, bytesUp: 1 },
    { bytesDown: 20, bytesUp: 2 },
  ];

  expect(sumUsage(samples)).toEqual({ bytesDown: 30, bytesUp: 3, totalBytes: 33 });
});

it.each([
  { day: 'an ordinary day', sampledHours: [0, 1, 2], hourCount: 24 },
  { day: 'the start of daylight saving', sampledHours: [0, 1, 3], hourCount: 23 },
  { day: 'the end of daylight saving', sampledHours: [0, 1, 2, 2], hourCount: 25 },
])('listChartHours gives $hourCount hours for $day', ({ sampledHours, hourCount }) => {
  expect(listChartHours(sampledHours.map((localHour) => ({ localHour })))).toHaveLength(hourCount);
});

it.each([
  ['2027-01-12T23:59:59Z', null],
  ['2027-01-13T00:00:00Z', '2027-01-12'],
])('getPastEndDate at %s in home time is %p', (now, expected) => {
  const samples = [{ localDate: '2027-01-11' }, { localDate: '2027-01-12' }];

  expect(getPastEndDate(samples, new Date(now), UTC_TIME_ZONE)).toBe(expected);
});

it('rankDevicesByUsage ranks by both directions and sums the remainder', () => {
  const deviceSamples = [
    { mac: 'plug', bytesDown: 1, bytesUp: 1 },
    { mac: 'tv', bytesDown: 50, bytesUp: 0 },
    { mac: 'camera', bytesDown: 5, bytesUp: 60 },
    { mac: 'watch', bytesDown: 3, bytesUp: 0 },
  ].map((sample) => ({ ...sample, periodStart: '2027-01-12T00:00:00Z' }));

  expect(rankDevicesByUsage(deviceSamples, 2)).toMatchObject({
    topDevices: [
      { mac: 'camera', totalBytes: 65 },
      { mac: 'tv', totalBytes: 50 },
    ],
    otherCount: 2,
    otherBytes: 5,
  });
});
