import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { getErrorCode } from '../db/errors.js';
import { runWithAccountLock } from '../db/runWithAccountLock.js';
import { accounts, credentials } from '../db/schema.js';
import { RECOVERY_CODE_LENGTH } from '../limits.js';
import { formatReadableCode, generateReadableCode } from '../readableCode.js';
import type { Account } from '../schemas/account.js';
import type { RecoveryForm, SignInForm, SignUpForm } from '../schemas/forms.js';
import { deleteAccountCounters } from './rateLimits.js';
import { hashSecret, verifySecret } from './secrets.js';
import { issueAuthorizationCode, revokeAllSessions } from './sessions.js';

export interface IssuedCodes {
  authorizationCode: string;
  recoveryCode: string;
}

interface IssueOptions {
  codeChallenge: string;
  /** Rolls the change back once no response can deliver the recovery code, which is shown once. */
  signal: AbortSignal;
}

async function generateCredentials(password: string) {
  const recoveryCode = generateReadableCode(RECOVERY_CODE_LENGTH);
  const [passwordHash, recoveryCodeHash] = await Promise.all([
    hashSecret(password),
    hashSecret(recoveryCode),
  ]);
  return {
    recoveryCode: formatReadableCode(recoveryCode),
    hashes: { passwordHash, recoveryCodeHash },
  };
}

async function findCredentials(executor: Database | Transaction, email: string) {
  const [row] = await executor
    .select(getTableColumns(credentials))
    .from(accounts)
    .innerJoin(credentials, eq(credentials.accountId, accounts.id))
    .where(eq(accounts.authSubject, email));
  return row;
}

export function createAccountService(database: Database) {
  /** Returns `null` when `email` already has an account. */
  async function signUp(
    { email, password, displayName }: SignUpForm,
    { codeChallenge, signal }: IssueOptions,
  ): Promise<IssuedCodes | null> {
    const accountId = randomUUID();
    const { recoveryCode, hashes } = await generateCredentials(password);
    try {
      return await database.transaction(async (transaction) => {
        await transaction
          .insert(accounts)
          .values({ id: accountId, authSubject: email, displayName, createdAt: new Date() });
        await transaction.insert(credentials).values({ accountId, ...hashes });
        const code = await issueAuthorizationCode(transaction, accountId, codeChallenge);
        signal.throwIfAborted();
        return { authorizationCode: code, recoveryCode };
      });
    } catch (error) {
      if (getErrorCode(error) === 'ER_DUP_ENTRY') return null;
      throw error;
    }
  }

  /** Returns an authorization code, or `null` when `email` or `password` is wrong. */
  async function signIn({ email, password }: SignInForm, codeChallenge: string) {
    const stored = await findCredentials(database, email);
    const isPasswordCorrect = await verifySecret(stored?.passwordHash, password);
    if (!stored || !isPasswordCorrect) return null;

    return runWithAccountLock(database, stored.accountId, async (transaction) => {
      // A reset may have replaced the password during verification.
      const current = await findCredentials(transaction, email);
      if (current?.passwordHash !== stored.passwordHash) return null;
      return issueAuthorizationCode(transaction, stored.accountId, codeChallenge);
    });
  }

  /** Returns `null` when the form's e-mail or recovery code is wrong. */
  async function resetPassword(
    form: RecoveryForm,
    { codeChallenge, signal }: IssueOptions,
  ): Promise<IssuedCodes | null> {
    const stored = await findCredentials(database, form.email);
    const isCodeCorrect = await verifySecret(stored?.recoveryCodeHash, form.recoveryCode);
    if (!stored || !isCodeCorrect) return null;

    const { accountId } = stored;
    const { recoveryCode, hashes } = await generateCredentials(form.password);
    const hasUnusedCode = eq(credentials.recoveryCodeHash, stored.recoveryCodeHash);
    return runWithAccountLock(database, accountId, async (transaction) => {
      const [{ affectedRows }] = await transaction
        .update(credentials)
        .set(hashes)
        .where(and(eq(credentials.accountId, accountId), hasUnusedCode));
      if (affectedRows === 0) return null;

      await revokeAllSessions(transaction, accountId);
      const code = await issueAuthorizationCode(transaction, accountId, codeChallenge);
      signal.throwIfAborted();
      return { authorizationCode: code, recoveryCode };
    });
  }

  /** Foreign keys cascade to every table except the rate-limit counters. */
  async function deleteAccount(account: Account): Promise<void> {
    await runWithAccountLock(database, account.id, async (transaction) => {
      await transaction.delete(accounts).where(eq(accounts.id, account.id));
      await deleteAccountCounters(transaction, account.authSubject);
    });
  }

  return { signUp, signIn, resetPassword, deleteAccount };
}
