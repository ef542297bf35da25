import { parseConfig } from '../../src/config.js';
import { connectToMysqlServer } from '../../src/db/migrateDatabase.js';
import { runCommand } from '../../src/runCommand.js';

export default function checkMysqlConnection() {
  return runCommand(async () => {
    const connection = await connectToMysqlServer(parseConfig(process.env).DATABASE_URL);
    await connection.end();
  });
}
