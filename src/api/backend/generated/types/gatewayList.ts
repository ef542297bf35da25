/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { GatewayRecord } from './gatewayRecord';

export interface GatewayList {
  gateways: GatewayRecord[];
}
