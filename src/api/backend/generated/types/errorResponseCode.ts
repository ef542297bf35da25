/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export type ErrorResponseCode = (typeof ErrorResponseCode)[keyof typeof ErrorResponseCode];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ErrorResponseCode = {
  invalid_request: 'invalid_request',
  invalid_code: 'invalid_code',
  unauthorized: 'unauthorized',
  not_found: 'not_found',
  gateway_limit_reached: 'gateway_limit_reached',
  payload_too_large: 'payload_too_large',
  rate_limited: 'rate_limited',
  internal_error: 'internal_error',
  service_unavailable: 'service_unavailable',
} as const;
