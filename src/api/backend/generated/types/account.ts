/**
 * Generated from server/openapi.json by `npm run generate`. Do not edit.
 */

export interface Account {
  id: string;
  /** The e-mail address, trimmed and in lower case. */
  authSubject: string;
  /** @nullable */
  displayName: string | null;
  /** @maxLength 64 */
  createdAt: string;
}
