import { connect, type Socket } from 'node:net';
import { drizzle } from 'drizzle-orm/mysql2';
import { createPool, type ConnectionOptions } from 'mysql2/promise';

const POOL_SIZE = 10;
const MAX_QUEUED_QUERIES = 500;
const CONNECT_TIMEOUT_MS = 2000;
const IDLE_CONNECTION_TIMEOUT_MS = 6000;
const SOCKET_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

interface ServerAddress {
  host: string;
  port: number;
  socketPath?: string;
}

/**
 * mysql2 has no pool-wide query timeout. Without a socket timeout, connections to a server that
 * never answers again, as after a failover, would occupy the whole pool.
 */
function openSocket({ config }: { config: ServerAddress }): Socket {
  const { host, port, socketPath } = config;
  const socket = socketPath ? connect(socketPath) : connect({ host, port, noDelay: true });
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => {
    socket.destroy(new Error(`MySQL sent no data for ${SOCKET_TIMEOUT_MS} ms.`));
  });
}

export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    timezone: 'Z',
    // Without TLS, a password login needs MySQL's RSA key. On a network it could be substituted.
    allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(new URL(databaseUrl).hostname),
  };
}

export function connectDatabase(databaseUrl: string) {
  const pool = createPool({
    ...getConnectionOptions(databaseUrl),
    stream: openSocket,
    connectTimeout: CONNECT_TIMEOUT_MS,
    connectionLimit: POOL_SIZE,
    queueLimit: MAX_QUEUED_QUERIES,
    // Idle connections must close before the socket timeout. mysql2 applies `idleTimeout` only
    // when `maxIdle` is below `connectionLimit`.
    maxIdle: POOL_SIZE - 1,
    idleTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    gracefulEnd: true,
    // Capturing a stack trace for every query is costly, and Drizzle captures one on failure.
    trace: false,
  });
  return drizzle({ client: pool });
}

export function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

export type Database = ReturnType<typeof connectDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
