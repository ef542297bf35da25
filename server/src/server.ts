import { once } from 'node:events';
import { createServer, type Server as HttpServer } from 'node:http';
import type { Server } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { connectDatabase } from './db/database.js';
import { SetupError } from './errors.js';
import { scheduleCleanup } from './services/cleanup.js';

// Above the usual 60 s idle timeout of a load balancer, so that the balancer closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_UPLOAD_TIMEOUT_MS = 30_000;
const DRAIN_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the requests in flight, then closes the database connections. */
  stop: () => Promise<void>;
}

/** Returns the bound port, which the operating system chooses when `port` is 0. */
export async function bindServer(server: Server, host: string, port: number): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`${String(error)}. Free that address, or set HOST and PORT to another.`);
  }
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address.');
  return address.port;
}

async function drainServer(server: HttpServer): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const drainTimer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(drainTimer);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = connectDatabase(config.DATABASE_URL);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS },
    createApp({ config, database, logger }),
  );
  const port = await bindServer(server, config.HOST, config.PORT);
  const stopCleanup = scheduleCleanup(database, logger);

  async function stop() {
    await Promise.all([drainServer(server), stopCleanup()]);
    await database.$client.end();
  }

  return { port, stop };
}
