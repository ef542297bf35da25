import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';
import type { Server as TcpServer } from 'node:net';
import type { Express } from 'express';
import { SetupError } from './errors.js';

// Above the usual 60 s idle timeout of a load balancer, so that the balancer closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_UPLOAD_TIMEOUT_MS = 30_000;
const DRAIN_INTERVAL_MS = 50;

/**
 * Express replaces the prototype of each request and response, which deoptimises every later
 * property access on them. Constructing them with that prototype makes the replacement a no-op.
 * The subclasses can go when Express stops calling `Object.setPrototypeOf` per request.
 */
export function createHttpServer(app: Express): Server {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

  const options = {
    IncomingMessage: AppRequest,
    ServerResponse: AppResponse,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
  };
  return createServer(options, app);
}

/** Returns the bound port, which the operating system chooses when `port` is 0. */
export async function bindServer(server: TcpServer, host: string, port: number): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`${String(error)}. Free that address, or set HOST and PORT to another.`);
  }
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address.');
  return address.port;
}

/** Stops accepting connections and resolves when the requests in flight have finished. */
export async function drainServer(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const drainTimer = setInterval(() => server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(drainTimer);
}
