import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

const START_TIMEOUT_MS = 60_000;
const HEALTH_CHECK_INTERVAL_MS = 200;

export function exitUnlessServerPackagesExist(): void {
  if (existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) return;
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

/** Creates and migrates the database. On failure it exits after the server's own message. */
export function migrateDatabase(environment: NodeJS.ProcessEnv): void {
  exitUnlessServerPackagesExist();
  const { status } = spawnSync('npm run --silent db:migrate', {
    cwd: SERVER_DIRECTORY,
    env: environment,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

export async function waitUntilHealthy(backendUrl: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${backendUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await waitForDelay(HEALTH_CHECK_INTERVAL_MS);
  }
  throw new Error(`${backendUrl}/health did not return status 200 within ${START_TIMEOUT_MS} ms`);
}
