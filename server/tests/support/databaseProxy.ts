import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { bindServer } from '../../src/httpServer.js';

const DEFAULT_MYSQL_PORT = 3306;

/** A loopback TCP proxy that makes MySQL appear stopped or frozen to one server instance. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isFrozen = false;

  function forwardSocket(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    if (isFrozen) source.pause();
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const mysqlSocket = connect(Number(target.port) || DEFAULT_MYSQL_PORT, target.hostname);
    forwardSocket(clientSocket, mysqlSocket);
    forwardSocket(mysqlSocket, clientSocket);
  });
  const port = await bindServer(server, '127.0.0.1', 0);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    url: proxyUrl.href,
    hasBufferedData: () => [...sockets].some((socket) => socket.readableLength > 0),
    freeze() {
      isFrozen = true;
      for (const socket of sockets) socket.pause();
    },
    resume() {
      isFrozen = false;
      for (const socket of sockets) socket.resume();
    },
    /** Existing connections stay frozen, as they do after a failover. */
    resumeNewConnections() {
      isFrozen = false;
    },
    async stopProxy() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
    restart: () => bindServer(server, '127.0.0.1', port),
  };
}
