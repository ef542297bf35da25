import { lt, lte, type SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import type { Logger } from 'pino';
import type { Database } from '../db/database.js';
import { authorizationCodes, diagnostics, rateLimitCounters, sessions } from '../db/schema.js';
import { CLEANUP_INTERVAL_MS, DIAGNOSTICS_RETENTION_MS } from '../limits.js';

/** Bounds how long one DELETE holds its locks. */
export const CLEANUP_BATCH_ROW_COUNT = 1000;

async function deleteInBatches(database: Database, table: MySqlTable, condition: SQL) {
  let deletedRowCount: number;
  do {
    const [result] = await database.delete(table).where(condition).limit(CLEANUP_BATCH_ROW_COUNT);
    deletedRowCount = result.affectedRows;
  } while (deletedRowCount === CLEANUP_BATCH_ROW_COUNT);
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  const now = new Date();
  const retentionStart = new Date(now.getTime() - DIAGNOSTICS_RETENTION_MS);
  await deleteInBatches(database, authorizationCodes, lte(authorizationCodes.expiresAt, now));
  await deleteInBatches(database, sessions, lte(sessions.expiresAt, now));
  await deleteInBatches(database, diagnostics, lt(diagnostics.createdAt, retentionStart));
  await deleteInBatches(database, rateLimitCounters, lte(rateLimitCounters.expire, now.getTime()));
}

/** Cleans up now and at each interval. Returns a function that stops after the current run. */
export function scheduleCleanup(database: Database, logger: Logger): () => Promise<void> {
  function runCleanup() {
    return deleteExpiredRows(database).catch((error: unknown) => {
      logger.error({ err: error }, 'cleanup failed');
    });
  }

  let currentRun = runCleanup();
  const timer = setInterval(() => {
    currentRun = runCleanup();
  }, CLEANUP_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
