import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { createConnection, type Connection, type RowDataPacket } from 'mysql2/promise';
import { SetupError } from '../errors.js';
import { getConnectionOptions, getDatabaseName } from './database.js';
import { getErrorCode } from './errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));
const LOCK_TIMEOUT_SECONDS = 120;
const TLS_ERROR_CODES = ['HANDSHAKE_SSL_ERROR', 'PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED'];

function isAccessDenied(error: unknown): boolean {
  return getErrorCode(error)?.includes('ACCESS_DENIED') ?? false;
}

function describeConnectionFailure({ host, username }: URL, error: unknown): string {
  const errorCode = getErrorCode(error) ?? String(error);
  if (isAccessDenied(error)) {
    return (
      `MySQL at ${host} refused the login of user "${username}". ` +
      'Set DATABASE_URL to mysql://user:password@host:port/database with a valid login.'
    );
  }
  if (TLS_ERROR_CODES.includes(errorCode)) {
    return (
      `Cannot log in to MySQL at ${host} securely (${errorCode}). End DATABASE_URL with ` +
      '?ssl={"verifyIdentity":true} and set NODE_EXTRA_CA_CERTS to the CA certificate file.'
    );
  }
  return (
    `Cannot reach MySQL at ${host} (${errorCode}). ` +
    'Start MySQL, or set DATABASE_URL to the address of a running server.'
  );
}

/** Connects without selecting the database, which may not exist yet. */
export async function connectToMysqlServer(databaseUrl: string): Promise<Connection> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    return await createConnection(getConnectionOptions(serverUrl.href));
  } catch (error) {
    throw new SetupError(describeConnectionFailure(serverUrl, error));
  }
}

async function selectOrCreateDatabase(connection: Connection, databaseName: string) {
  await connection.query(
    'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4 COLLATE utf8mb4_bin',
    [databaseName],
  );
  await connection.query('USE ??', [databaseName]);
}

/** MySQL releases the lock when `connection` closes. */
async function acquireMigrationLock(connection: Connection, databaseName: string) {
  // Lock names are server-wide and limited to 64 characters.
  const [[row]] = await connection.query<RowDataPacket[]>(
    'SELECT GET_LOCK(SHA2(?, 256), ?) AS isAcquired',
    [`migrate:${databaseName}`, LOCK_TIMEOUT_SECONDS],
  );
  if (row?.isAcquired !== 1) {
    throw new SetupError(
      `Another migration of "${databaseName}" held the lock for ${LOCK_TIMEOUT_SECONDS} s. ` +
        'Run this command again when it has finished.',
    );
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const connection = await connectToMysqlServer(databaseUrl);
  try {
    await acquireMigrationLock(connection, databaseName);
    await selectOrCreateDatabase(connection, databaseName);
    await migrate(drizzle({ client: connection }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    if (!isAccessDenied(error)) throw error;
    throw new SetupError(
      `The user in DATABASE_URL may not create or alter the database "${databaseName}". ` +
        'Grant it all privileges on that database.',
    );
  } finally {
    await connection.end();
  }
}
