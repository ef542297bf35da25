/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { DeviceEventKind } from './deviceEventKind';
import type { DeviceEventBand } from './deviceEventBand';

export interface DeviceEvent {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  at: string;
  kind: DeviceEventKind;
  nodeId: string;
  /**
   * Set for `roamed`.
   * @nullable
   */
  previousNodeId: string | null;
  /** @nullable */
  band: DeviceEventBand;
}
