/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ScheduleAction } from './scheduleAction';

/**
 * A weekly window on the home's wall clock that includes `start` and excludes `end`. The two differ; an earlier `end` is on the next day.
 */
export interface Schedule {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  /**
   * Trimmed, 1 to 32 Unicode code points.
   * @minLength 1
   */
  name: string;
  /**
   * The days on which the window starts. 0 is Sunday.
   * @minItems 1
   * @maxItems 7
   */
  days: number[];
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$ */
  start: string;
  /** @pattern ^([01][0-9]|2[0-3]):[0-5][0-9]$ */
  end: string;
  action: ScheduleAction;
}
