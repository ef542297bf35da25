/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { SecurityEventKind } from './securityEventKind';

export interface SecurityEvent {
  /**
   * @minLength 1
   * @maxLength 64
   */
  id: string;
  at: string;
  mac: string;
  kind: SecurityEventKind;
  /**
   * The blocked host name, or the address that an intrusion came from.
   * @maxLength 253
   */
  target: string;
}
