/**
 * Generated from docs/gateway-openapi.yaml by `npm run generate`. Do not edit.
 */
import type { ErrorResponse } from './errorResponse';

/**
 * The admin token is missing or revoked (`unauthorized`).
 */
export type UnauthorizedResponse = ErrorResponse;
