import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import path from 'node:path';

import express from 'express';
import { createConnection } from 'mysql2/promise';

import { migrateDatabase, SERVER_DIRECTORY, waitUntilHealthy } from '../../dev/accountServer';
import { getPort } from '../../dev/gateway/startGatewayServer';
import { LOOPBACK_ADDRESS } from '../../dev/ports';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DEFAULT_DATABASE_URL = 'mysql://root@127.0.0.1:3306/trellis';

async function listenOnFreePort(listener?: RequestListener) {
  const server = createServer(listener).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const port = getPort(server);
  return { server, port, url: `http://${LOOPBACK_ADDRESS}:${port}` };
}

async function startPreview() {
  execSync('npx expo export --platform web --output-dir ../dist/web dev', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
  return listenOnFreePort(express().use(express.static(path.join(PROJECT_DIRECTORY, 'dist/web'))));
}

async function startAccountServer(databaseUrl: string, previewUrl: string) {
  const { server: portReservation, port, url } = await listenOnFreePort();
  await once(portReservation.close(), 'close');
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_ADDRESS,
      PORT: String(port),
      ALLOWED_REDIRECT_URIS: `${previewUrl}/`,
      ALLOWED_ORIGINS: previewUrl,
      SIGN_UP_LIMIT_PER_HOUR: '10000',
      LOG_LEVEL: 'error',
    },
  });
  await waitUntilHealthy(url);
  return { serverProcess, url };
}

/** Starts the exported preview and the real server, on a database of its own. */
export default async function startTestEnvironment() {
  const databaseName = `trellis_e2e_${process.pid}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  migrateDatabase({ ...process.env, DATABASE_URL: databaseUrl.href });

  const preview = await startPreview();
  const backend = await startAccountServer(databaseUrl.href, preview.url);
  // Workers inherit these.
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_BACKEND_URL = backend.url;
  process.env.E2E_DATABASE_URL = databaseUrl.href;

  return async function stopTestEnvironment() {
    preview.server.close();
    backend.serverProcess.kill();
    await once(backend.serverProcess, 'exit');
    const connection = await createConnection(databaseUrl.href);
    await connection.query('DROP DATABASE ??', [databaseName]);
    await connection.end();
  };
}
