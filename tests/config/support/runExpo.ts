import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const COMMAND_TIMEOUT_MS = 110_000;

/** Runs the Expo CLI offline, without the project's .env files. */
export function runExpo(commandArguments, environment = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
}
