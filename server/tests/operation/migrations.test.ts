import { expect, it, onTestFinished } from 'vitest';
import journal from '../../drizzle/meta/_journal.json' with { type: 'json' };
import { connectDatabase, getDatabaseName } from '../../src/db/database.js';
import { connectToMysqlServer, migrateDatabase } from '../../src/db/migrateDatabase.js';
import { accounts } from '../../src/db/schema.js';
import { dropDatabase, generateDatabaseUrl } from '../support/temporaryDatabase.js';

function reserveDatabase() {
  const databaseUrl = generateDatabaseUrl();
  const database = connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  return { databaseUrl, database };
}

it('applies each migration once when instances migrate concurrently', async () => {
  const { databaseUrl, database } = reserveDatabase();

  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(databaseUrl)));

  const [rows] = await database.execute('SELECT id FROM __drizzle_migrations');
  expect(rows).toHaveLength(journal.entries.length);
});

it('creates no account', async () => {
  const { databaseUrl, database } = reserveDatabase();

  await migrateDatabase(databaseUrl);

  expect(await database.$count(accounts)).toBe(0);
});

it('uses utf8mb4_bin for every table in an existing latin1 database', async () => {
  const { databaseUrl, database } = reserveDatabase();
  const connection = await connectToMysqlServer(databaseUrl);
  await connection.query('CREATE DATABASE ?? CHARACTER SET latin1', [getDatabaseName(databaseUrl)]);
  await connection.end();

  await migrateDatabase(databaseUrl);

  const [rows] = await database.execute(`
    SELECT DISTINCT table_collation AS name FROM information_schema.tables
    WHERE table_schema = DATABASE() AND table_name <> '__drizzle_migrations'`);
  expect(rows).toEqual([{ name: 'utf8mb4_bin' }]);
});
