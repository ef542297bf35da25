/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { FilterLevel } from './filterLevel';
import type { Schedule } from './schedule';

export interface Profile {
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
  filterLevel: FilterLevel;
  deviceMacs: string[];
  /** @maxItems 10 */
  schedules: Schedule[];
  /** New devices, guests excepted, join this profile. At most one has it. */
  isDefault: boolean;
  /**
   * Incremented when any operation changes a field of `ProfileSettings`.
   * @minimum 0
   */
  revision: number;
  paused: boolean;
  /**
   * The instant at which the pause ends. Null pauses until resumed.
   * @nullable
   */
  pausedUntil: string | null;
  /**
   * Schedules do not block before this instant. Pauses still do.
   * @nullable
   */
  bonusUntil: string | null;
}
