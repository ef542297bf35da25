import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { parseLanHost } from '@/domain/lanHost';

import { migrateDatabase, SERVER_DIRECTORY, waitUntilHealthy } from './accountServer';
import { advertiseGateway } from './gateway/advertiseGateway';
import { FakeGateway } from './gateway/FakeGateway';
import { startGatewayServer } from './gateway/startGatewayServer';
import { EXPO_PORT, GATEWAY_PORT, LOOPBACK_ADDRESS, SERVER_PORT } from './ports';
import { requireFreePorts } from './requireFreePorts';
import { seedTestLogin, TEST_LOGIN } from './testLogin';

const PREVIEW_ORIGINS = [
  `http://localhost:${EXPO_PORT}`,
  `http://${LOOPBACK_ADDRESS}:${EXPO_PORT}`,
];

const PREVIEW_COMMAND = {
  command: `expo start dev --dev-client --localhost --port ${EXPO_PORT}`,
  // Expo otherwise advertises over mDNS, contacts its hosted API and downloads a native debugger.
  env: { EXPO_UNSTABLE_BONJOUR: '0', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress =
    process.env.LAN_ADDRESS ??
    addresses.find(({ internal, address }) => !internal && parseLanHost(address))?.address;
  if (!lanAddress)
    throw new Error('No private IPv4 address found. Join a network or set LAN_ADDRESS.');
  return lanAddress;
}

function createServerCommand(host: string) {
  const redirectUris = ['trellis://auth', ...PREVIEW_ORIGINS.map((origin) => `${origin}/`)];
  const env = {
    HOST: host,
    PORT: SERVER_PORT,
    ALLOWED_REDIRECT_URIS: redirectUris.join(','),
    ALLOWED_ORIGINS: PREVIEW_ORIGINS.join(','),
    SIGN_UP_LIMIT_PER_HOUR: 1_000,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
  return { command: 'npm run --silent dev', cwd: SERVER_DIRECTORY, env, name: 'server' };
}

function createPhoneCommand(backendUrl: string) {
  return {
    command: `expo start --dev-client --lan --port ${EXPO_PORT}`,
    env: { EXPO_PUBLIC_API_URL: backendUrl },
  };
}

async function startDevelopment(isLan: boolean): Promise<void> {
  const host = isLan ? findLanAddress() : LOOPBACK_ADDRESS;
  const backendUrl = `http://${host}:${SERVER_PORT}`;
  await requireFreePorts(host, [SERVER_PORT, GATEWAY_PORT, EXPO_PORT]);
  migrateDatabase(process.env);

  const gateway = new FakeGateway();
  await startGatewayServer(gateway, { host, port: GATEWAY_PORT, allowedOrigins: PREVIEW_ORIGINS });
  const stopAdvertising = isLan
    ? advertiseGateway({ serial: gateway.serial, port: GATEWAY_PORT })
    : null;

  const expoCommand = isLan ? createPhoneCommand(backendUrl) : PREVIEW_COMMAND;
  const commands = [createServerCommand(host), { ...expoCommand, name: 'app', raw: true }];
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefix: 'name',
  });
  const exitCode = result.then(
    () => 0,
    () => 1,
  );

  waitUntilHealthy(backendUrl)
    .then(() => seedTestLogin(backendUrl))
    .then(() => {
      console.log(`
  App           ${isLan ? 'open the development build on your phone' : PREVIEW_ORIGINS[0]}
  Test login    ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Admin code    ${gateway.adminCode}
  Fake gateway  http://${gateway.lanHost} (switches and label)
  Server        ${backendUrl}

  The app is blank until its first bundle is built, which can take a few minutes.
  Ctrl-C stops everything.
`);
    }, console.error);

  process.exitCode = await exitCode;
  await stopAdvertising?.();
  process.exit();
}

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
startDevelopment(values.lan).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
