/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ErrorResponse } from './errorResponse';

/**
 * The request breaks a rule of this document (`invalid_request`).
 */
export type InvalidRequestResponse = ErrorResponse;
