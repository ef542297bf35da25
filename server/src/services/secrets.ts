import { createHash, randomBytes } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';

const TOKEN_BYTES = 32;
// The library's default algorithm is Argon2id. `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };
const DECOY_HASH = hashSync(generateToken(), ARGON2_OPTIONS);

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function computeCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

/** Hashes a password or recovery code. NFKC makes the result independent of the keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Does the same work without a `secretHash`, so timing does not reveal which accounts exist. */
export function verifySecret(secretHash: string | undefined, secret: string): Promise<boolean> {
  return verify(secretHash ?? DECOY_HASH, secret.normalize('NFKC'));
}
