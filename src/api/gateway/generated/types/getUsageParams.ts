/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { UsagePeriod } from './usagePeriod';

export type GetUsageParams = {
  period: UsagePeriod;
  /**
   * Limits the report to one device.
   */
  mac?: string;
};
