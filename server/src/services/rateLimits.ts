import { createHash } from 'node:crypto';
import { getTableName, like } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import { getDatabaseName, type Database, type Transaction } from '../db/database.js';
import { rateLimitCounters } from '../db/schema.js';
import { RateLimitError } from '../errors.js';

const SECOND_MS = 1000;
const HOUR_SECONDS = 3600;
const SIGN_IN_WINDOW_SECONDS = 15 * 60;
const SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
const SIGN_IN_FAILURES_PER_ADDRESS = 50;
const RECOVERY_ATTEMPTS_PER_HOUR = 10;
const DIAGNOSTICS_REPORTS_PER_HOUR = 10;

/** Express reports no address once the socket has closed. */
type ClientAddress = string | undefined;

/** One IPv6 subscriber controls a whole /64, so that prefix counts as one address. */
function getAddressKey(clientAddress: ClientAddress): string {
  if (clientAddress === undefined || !ipaddr.isValid(clientAddress)) return 'unknown';
  const address = ipaddr.process(clientAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString();
}

/** Every key that relates to an account starts with this, so that deletion can find it. */
function getEmailKey(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export async function deleteAccountCounters(transaction: Transaction, email: string) {
  await transaction
    .delete(rateLimitCounters)
    .where(like(rateLimitCounters.key, `${getEmailKey(email)}:%`));
}

async function consumePoint(limiter: RateLimiterMySQL, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.max(1, Math.ceil(rejection.msBeforeNext / SECOND_MS)));
  }
}

/** Each function of the service throws `RateLimitError` when its limit is exceeded. */
export function createRateLimitService(database: Database, config: Config) {
  function createLimiter(points: number, windowSeconds: number) {
    return new RateLimiterMySQL({
      storeClient: database.$client.pool,
      storeType: 'pool',
      dbName: getDatabaseName(config.DATABASE_URL),
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: '',
      points,
      duration: windowSeconds,
    });
  }

  const limiters = {
    signInAddress: createLimiter(SIGN_IN_FAILURES_PER_ADDRESS, SIGN_IN_WINDOW_SECONDS),
    signInEmail: createLimiter(SIGN_IN_FAILURES_PER_EMAIL_AND_ADDRESS, SIGN_IN_WINDOW_SECONDS),
    signUp: createLimiter(config.SIGN_UP_LIMIT_PER_HOUR, HOUR_SECONDS),
    recovery: createLimiter(RECOVERY_ATTEMPTS_PER_HOUR, HOUR_SECONDS),
    diagnostics: createLimiter(DIAGNOSTICS_REPORTS_PER_HOUR, HOUR_SECONDS),
  };

  /**
   * Counts `attemptSignIn` only if it returns `null`. The points are consumed first and refunded
   * on success, because concurrent guesses would all pass a check made before counting.
   */
  async function limitSignIn(
    clientAddress: ClientAddress,
    email: string,
    attemptSignIn: () => Promise<string | null>,
  ): Promise<string | null> {
    const addressKey = `sign-in:${getAddressKey(clientAddress)}`;
    const emailKey = `${getEmailKey(email)}:${addressKey}`;
    await consumePoint(limiters.signInAddress, addressKey);
    await consumePoint(limiters.signInEmail, emailKey);

    const authorizationCode = await attemptSignIn();
    if (authorizationCode !== null) {
      await limiters.signInAddress.reward(addressKey);
      await limiters.signInEmail.delete(emailKey);
    }
    return authorizationCode;
  }

  function countSignUp(clientAddress: ClientAddress): Promise<void> {
    return consumePoint(limiters.signUp, `sign-up:${getAddressKey(clientAddress)}`);
  }

  function countRecovery(clientAddress: ClientAddress): Promise<void> {
    return consumePoint(limiters.recovery, `recovery:${getAddressKey(clientAddress)}`);
  }

  function countDiagnostics(email: string): Promise<void> {
    return consumePoint(limiters.diagnostics, `${getEmailKey(email)}:diagnostics`);
  }

  return { limitSignIn, countSignUp, countRecovery, countDiagnostics };
}
