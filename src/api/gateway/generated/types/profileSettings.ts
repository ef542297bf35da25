/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { FilterLevel } from './filterLevel';
import type { Schedule } from './schedule';

export interface ProfileSettings {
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
   * The revision that was edited; 0 for a new profile.
   * @minimum 0
   */
  revision: number;
}
