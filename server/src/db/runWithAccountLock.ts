import { eq } from 'drizzle-orm';
import type { Database, Transaction } from './database.js';
import { accounts } from './schema.js';

/**
 * Runs `operation` in a transaction that holds the account's row lock, which serialises writes to
 * one account across instances. READ COMMITTED takes no gap locks, so transactions for different
 * accounts do not deadlock.
 */
export function runWithAccountLock<Result>(
  database: Database,
  accountId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(
    async (transaction) => {
      await transaction
        .select({ id: accounts.id })
        .from(accounts)
        .where(eq(accounts.id, accountId))
        .for('update');
      return operation(transaction);
    },
    { isolationLevel: 'read committed' },
  );
}
