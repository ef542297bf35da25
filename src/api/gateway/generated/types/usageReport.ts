/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { UsagePeriod } from './usagePeriod';
import type { UsageSample } from './usageSample';
import type { DeviceUsageSample } from './deviceUsageSample';

/**
 * Two breakdowns of the same bytes. `samples` has one entry for each hour or day up to now, oldest first; `deviceSamples` has one for each device with traffic, deleted devices included.
 */
export interface UsageReport {
  period: UsagePeriod;
  /** @maxItems 30 */
  samples: UsageSample[];
  deviceSamples: DeviceUsageSample[];
}
