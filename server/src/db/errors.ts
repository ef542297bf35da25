import { DrizzleQueryError } from 'drizzle-orm';

const TRANSIENT_ERROR_CODES = new Set([
  'POOL_ENQUEUELIMIT',
  'PROTOCOL_CONNECTION_LOST',
  'ER_ACCESS_DENIED_ERROR',
  'ER_BAD_DB_ERROR',
  'ER_CON_COUNT_ERROR',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_OPTION_PREVENTS_STATEMENT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getErrorCode(error: unknown): string | undefined {
  const driverError = getDriverError(error);
  return driverError instanceof Error && 'code' in driverError
    ? String(driverError.code)
    : undefined;
}

/** True when the query is valid and can succeed once MySQL is reachable, writable or less busy. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = getDriverError(error);
  // mysql2 sets `fatal` on errors that end a connection.
  const isConnectionError =
    driverError instanceof Error && 'fatal' in driverError && driverError.fatal === true;
  return isConnectionError || TRANSIENT_ERROR_CODES.has(getErrorCode(error) ?? '');
}
