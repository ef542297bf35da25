/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */
import type { ErrorResponseCode } from './errorResponseCode';

export interface ErrorResponse {
  code: ErrorResponseCode;
  /** Technical detail. Clients branch on `code`. */
  message: string;
}
