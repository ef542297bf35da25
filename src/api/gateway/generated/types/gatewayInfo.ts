/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { Protection } from './protection';
import type { HomeTimeZone } from './homeTimeZone';

export interface GatewayInfo {
  /**
   * @minLength 1
   * @maxLength 64
   */
  model: string;
  /**
   * @minLength 1
   * @maxLength 64
   */
  serial: string;
  /**
   * @minLength 1
   * @maxLength 64
   */
  firmware: string;
  ssid: string;
  isInternetOnline: boolean;
  /** @minimum 0 */
  downMbps: number;
  /** @minimum 0 */
  upMbps: number;
  /**
   * The device that sent this request.
   * @nullable
   */
  requesterMac: string | null;
  protection: Protection;
  currentTime: string;
  timeZone: HomeTimeZone;
}
