import { randomBytes } from 'node:crypto';
import { parseConfig } from '../../src/config.js';
import { getDatabaseName } from '../../src/db/database.js';
import { connectToMysqlServer } from '../../src/db/migrateDatabase.js';

/** Returns the URL of a database that does not exist yet, on the server in DATABASE_URL. */
export function generateDatabaseUrl(): string {
  const url = new URL(parseConfig(process.env).DATABASE_URL);
  url.pathname = `trellis_test_${randomBytes(8).toString('hex')}`;
  return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const connection = await connectToMysqlServer(databaseUrl);
  await connection.query('DROP DATABASE IF EXISTS ??', [getDatabaseName(databaseUrl)]);
  await connection.end();
}
