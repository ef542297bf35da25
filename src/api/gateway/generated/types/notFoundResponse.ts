/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ErrorResponse } from './errorResponse';

/**
 * The record does not exist.
 */
export type NotFoundResponse = ErrorResponse;
