/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ErrorResponse } from './errorResponse';

/**
 * The gateway refuses the write; `message` says why.
 */
export type RefusedResponse = ErrorResponse;
