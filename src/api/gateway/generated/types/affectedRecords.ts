/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ClientDevice } from './clientDevice';
import type { Profile } from './profile';

/**
 * The current state of every device and profile that a write named or changed, deleted ones excepted.
 */
export interface AffectedRecords {
  /** @maxItems 2500 */
  devices: ClientDevice[];
  /** @maxItems 50 */
  profiles: Profile[];
}
