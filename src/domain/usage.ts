import { formatISO } from 'date-fns/formatISO';

import type { DeviceUsageSample, HomeTimeZone, UsageSample } from '@/api/gateway/generated/types';

import { convertToWallClock } from './homeTime';
import { formatDecimal } from './numberFormat';

export const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1_000;
const SMALLEST_DISPLAYED_MB = 0.1;
const LAST_HOUR = 23;

type ByteCounts = Pick<UsageSample, 'bytesDown' | 'bytesUp'>;

/** "0.4 MB", "940 MB" or "26.0 GB", in 1000-based units. Any usage shows as at least 0.1 MB. */
export function formatBytes(byteCount: number, locale: string): string {
  const megabytes = byteCount / BYTES_PER_MB;
  if (Math.round(megabytes) >= MB_PER_GB) {
    return `${formatDecimal(megabytes / MB_PER_GB, 1, locale)} GB`;
  }
  return megabytes > 0 && megabytes < 1
    ? `${formatDecimal(Math.max(megabytes, SMALLEST_DISPLAYED_MB), 1, locale)} MB`
    : `${formatDecimal(megabytes, 0, locale)} MB`;
}

/** As `formatBytes`, but "20 GB" for a whole number of gigabytes. */
export function formatByteTick(byteCount: number, locale: string): string {
  const gigabytes = byteCount / BYTES_PER_MB / MB_PER_GB;
  return Number.isInteger(gigabytes)
    ? `${formatDecimal(gigabytes, 0, locale)} GB`
    : formatBytes(byteCount, locale);
}

export function sumUsage(samples: ByteCounts[]): ByteCounts & { totalBytes: number } {
  const bytesDown = samples.reduce((sum, sample) => sum + sample.bytesDown, 0);
  const bytesUp = samples.reduce((sum, sample) => sum + sample.bytesUp, 0);
  return { bytesDown, bytesUp, totalBytes: bytesDown + bytesUp };
}

/** The `localDate` of the last sample if it is before today in home time, otherwise null. */
export function getPastEndDate(
  samples: Pick<UsageSample, 'localDate'>[],
  now: Date,
  timeZone: HomeTimeZone,
): string | null {
  const homeDate = formatISO(convertToWallClock(now, timeZone), { representation: 'date' });
  const endDate = samples.at(-1)?.localDate ?? homeDate;
  return endDate < homeDate ? endDate : null;
}

/** The hour of each sample, then the rest of the day. Daylight saving makes it 23 or 25 hours. */
export function listChartHours(samples: Pick<UsageSample, 'localHour'>[]): number[] {
  const sampledHours = samples.flatMap(({ localHour }) => localHour ?? []);
  const latestHour = sampledHours.at(-1) ?? -1;
  const remainingHours = Array.from(
    { length: LAST_HOUR - latestHour },
    (_, index) => latestHour + 1 + index,
  );
  return [...sampledHours, ...remainingHours];
}

/** The `maxCount` devices that used the most data, highest first, and the sum of the others. */
export function rankDevicesByUsage(deviceSamples: DeviceUsageSample[], maxCount: number) {
  const devices = deviceSamples
    .map((sample) => ({ mac: sample.mac, ...sumUsage([sample]) }))
    .sort((first, second) => second.totalBytes - first.totalBytes);
  const otherDevices = devices.slice(maxCount);
  return {
    topDevices: devices.slice(0, maxCount),
    otherCount: otherDevices.length,
    otherBytes: sumUsage(otherDevices).totalBytes,
  };
}
