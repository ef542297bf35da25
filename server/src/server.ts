import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { connectDatabase } from './db/database.js';
import { bindServer, createHttpServer, drainServer } from './httpServer.js';
import { scheduleCleanup } from './services/cleanup.js';

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then closes the database connections. */
  stopServer: () => Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = connectDatabase(config.DATABASE_URL);
  const server = createHttpServer(createApp({ config, database, logger }));
  const port = await bindServer(server, config.HOST, config.PORT);
  const stopCleanup = scheduleCleanup(database, logger);

  async function stopServer() {
    await Promise.all([drainServer(server), stopCleanup()]);
    await database.$client.end();
  }

  return { port, stopServer };
}
