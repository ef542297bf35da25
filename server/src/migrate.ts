import { parseConfig } from './config.js';
import { getDatabaseName } from './db/database.js';
import { migrateDatabase } from './db/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { DATABASE_URL } = parseConfig(process.env);
  await migrateDatabase(DATABASE_URL);
  console.log(`Database "${getDatabaseName(DATABASE_URL)}" is up to date.`);
});
