import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import cors from 'cors';
import express from 'express';

import { LOOPBACK_ADDRESS } from '../ports';
import { createControlRouter } from './controlPage/createControlRouter';
import type { FakeGateway } from './FakeGateway';
import { createApiRouter } from './http/createApiRouter';
import { sendError } from './http/sendError';

export interface GatewayServerOptions {
  /** 0 selects an ephemeral port. */
  port: number;
  host?: string;
  allowedOrigins?: string[];
}

export interface GatewayServer {
  lanHost: string;
  close(): Promise<void>;
}

/** Serves `gateway` and its control page, and sets the gateway's `lanHost`. */
export async function startGatewayServer(
  gateway: FakeGateway,
  { port, host = LOOPBACK_ADDRESS, allowedOrigins = [] }: GatewayServerOptions,
): Promise<GatewayServer> {
  const server = createServer(createApp(gateway, allowedOrigins)).listen(port, host);
  await once(server, 'listening');
  const lanHost = `${host}:${getPort(server)}`;
  gateway.controls.setLanHost(lanHost);
  return { lanHost, close: () => closeServer(server) };
}

function createApp(gateway: FakeGateway, allowedOrigins: string[]) {
  const app = express();
  app.disable('etag');
  app.use((_request, response, next) => {
    // Browsers resend a request when a reused socket drops, which would hide a simulated failure.
    response.set({ 'Cache-Control': 'no-store', Connection: 'close' });
    next();
  });
  app.use(cors({ origin: allowedOrigins, exposedHeaders: ['Retry-After'] }));
  app.use('/api/v1', createApiRouter(gateway.state));
  app.use(createControlRouter(gateway));
  app.use(sendError);
  return app;
}

export function getPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error('server is not listening on a TCP port');
  return address.port;
}

async function closeServer(server: Server): Promise<void> {
  if (!server.listening) return;
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}
