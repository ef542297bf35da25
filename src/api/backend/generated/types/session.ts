/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export interface Session {
  token: string;
}
