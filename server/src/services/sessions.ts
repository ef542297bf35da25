import { eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { runWithAccountLock } from '../db/runWithAccountLock.js';
import { accounts, authorizationCodes, sessions } from '../db/schema.js';
import {
  AUTHORIZATION_CODE_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
  SESSION_RENEWAL_INTERVAL_MS,
} from '../limits.js';
import type { Account } from '../schemas/account.js';
import type { CreateSessionRequest } from '../schemas/session.js';
import { computeCodeChallenge, generateToken, hashToken } from './secrets.js';

export async function issueAuthorizationCode(
  transaction: Transaction,
  accountId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateToken();
  const expiresAt = new Date(Date.now() + AUTHORIZATION_CODE_LIFETIME_MS);
  await transaction
    .insert(authorizationCodes)
    .values({ codeHash: hashToken(code), accountId, codeChallenge, expiresAt });
  return code;
}

/** Also deletes unused authorization codes, since each could become a session. */
export async function revokeAllSessions(transaction: Transaction, accountId: string) {
  await transaction.delete(authorizationCodes).where(eq(authorizationCodes.accountId, accountId));
  await transaction.delete(sessions).where(eq(sessions.accountId, accountId));
}

function computeSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_IDLE_LIFETIME_MS);
}

export function createSessionService(database: Database) {
  const sessionQuery = database
    .select({
      id: accounts.id,
      authSubject: accounts.authSubject,
      displayName: accounts.displayName,
      createdAt: accounts.createdAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare();

  /** Returns a session token, or `null`. A wrong `codeVerifier` consumes the code too. */
  async function exchangeCode({ code, codeVerifier }: CreateSessionRequest) {
    const matchesCode = eq(authorizationCodes.codeHash, hashToken(code));
    const [storedCode] = await database.select().from(authorizationCodes).where(matchesCode);
    if (!storedCode || storedCode.expiresAt.getTime() <= Date.now()) return null;

    const { accountId, codeChallenge } = storedCode;
    return runWithAccountLock(database, accountId, async (transaction) => {
      const [{ affectedRows }] = await transaction.delete(authorizationCodes).where(matchesCode);
      if (affectedRows === 0 || computeCodeChallenge(codeVerifier) !== codeChallenge) return null;

      const token = generateToken();
      await transaction
        .insert(sessions)
        .values({ tokenHash: hashToken(token), accountId, expiresAt: computeSessionExpiry() });
      return token;
    });
  }

  /** Returns the account of a valid token, and extends its session at most once an interval. */
  async function authenticateToken(token: string): Promise<Account | null> {
    const tokenHash = hashToken(token);
    const [row] = await sessionQuery.execute({ tokenHash });
    if (!row) return null;

    const { id, authSubject, displayName, createdAt, expiresAt } = row;
    const remainingMs = expiresAt.getTime() - Date.now();
    if (remainingMs <= 0) return null;
    if (SESSION_IDLE_LIFETIME_MS - remainingMs >= SESSION_RENEWAL_INTERVAL_MS) {
      await database
        .update(sessions)
        .set({ expiresAt: computeSessionExpiry() })
        .where(eq(sessions.tokenHash, tokenHash));
    }
    return { id, authSubject, displayName, createdAt: createdAt.toISOString() };
  }

  async function revokeToken(token: string): Promise<void> {
    await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
  }

  return { exchangeCode, authenticateToken, revokeToken };
}
