/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ErrorResponse } from './errorResponse';

/**
 * Too many wrong admin codes.
 */
export type LockedOutResponse = ErrorResponse;
