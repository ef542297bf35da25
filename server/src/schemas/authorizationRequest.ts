import { z } from 'zod';
import { MAX_STATE_LENGTH } from '../limits.js';

const SHA256_BASE64URL_PATTERN = /^[\w-]{43}$/;

export const authorizationRequestSchema = z.object({
  redirect_uri: z.string(),
  state: z.string().min(1).max(MAX_STATE_LENGTH),
  code_challenge: z.string().regex(SHA256_BASE64URL_PATTERN),
  code_challenge_method: z.literal('S256').default('S256'),
});

export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export function buildRedirectUrl(authorization: AuthorizationRequest, code: string): string {
  const url = new URL(authorization.redirect_uri);
  url.searchParams.set('code', code);
  url.searchParams.set('state', authorization.state);
  return url.href;
}
