import { z } from 'zod';

const MAX_CODE_LENGTH = 128;
// RFC 7636, section 4.1.
const CODE_VERIFIER_PATTERN = /^[A-Za-z0-9._~-]{43,128}$/;

export const createSessionRequestSchema = z
  .strictObject({
    code: z.string().min(1).max(MAX_CODE_LENGTH),
    codeVerifier: z.string().regex(CODE_VERIFIER_PATTERN),
  })
  .meta({ id: 'CreateSessionRequest' });

export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const sessionSchema = z.strictObject({ token: z.string() }).meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
