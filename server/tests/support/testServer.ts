import { afterAll, onTestFinished } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import * as tables from '../../src/db/schema.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createClient } from './client.js';
import { dropDatabase, generateDatabaseUrl } from './temporaryDatabase.js';

export async function startInstance(environment: NodeJS.ProcessEnv) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const config = parseConfig({ PORT: '0', TRUST_PROXY: '1', ...environment });
  const { port, stopServer } = await startServer(config, logger);
  const url = `http://127.0.0.1:${port}`;
  return { url, client: createClient(url), logLines, stopServer };
}

/** Starts a server on a new database for the calling test file. */
export async function startTestServer(environment: NodeJS.ProcessEnv = {}) {
  const databaseUrl = generateDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  const instance = await startInstance({ DATABASE_URL: databaseUrl, ...environment });

  afterAll(async () => {
    await instance.stopServer();
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });

  /** Starts another instance on the same database for the current test. */
  async function startSecondInstance(overrides: NodeJS.ProcessEnv = {}) {
    const secondInstance = await startInstance({ DATABASE_URL: databaseUrl, ...overrides });
    onTestFinished(secondInstance.stopServer);
    return secondInstance.client;
  }

  async function dumpDatabase() {
    const queries = Object.values(tables).map((table) => database.select().from(table));
    return JSON.stringify(await Promise.all(queries));
  }

  return { ...instance, database, databaseUrl, startSecondInstance, dumpDatabase };
}
