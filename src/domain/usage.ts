import type { UsageSample } from '@/api/gateway/generated/types';

import { formatDecimal } from './numberFormat';

const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1_000;
const SMALLEST_DISPLAYED_MB = 0.1;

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

export function sumUsage(samples: ByteCounts[]): ByteCounts & { totalBytes: number } {
  const bytesDown = samples.reduce((sum, sample) => sum + sample.bytesDown, 0);
  const bytesUp = samples.reduce((sum, sample) => sum + sample.bytesUp, 0);
  return { bytesDown, bytesUp, totalBytes: bytesDown + bytesUp };
}
