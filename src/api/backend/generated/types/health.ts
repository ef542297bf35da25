/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { HealthStatus } from './healthStatus';

export interface Health {
  status: HealthStatus;
}
