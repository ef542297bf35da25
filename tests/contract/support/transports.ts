import { randomBytes } from 'node:crypto';

import { HttpGatewayClient } from '@/api/gateway/HttpGatewayClient';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { startGatewayServer } from '../../../dev/gateway/startGatewayServer';

/** Tuesday, 12:00 in Berlin. No schedule of the family scenario is active. */
export const NOW = '2027-01-12T11:00:00.000Z';
export const PREVIEW_ORIGIN = 'http://localhost:8081';
export const TRANSPORTS = ['direct', 'http'];

const openServers = [];

// Timers stay real for the sockets. The gateway's clock moves only through its controls.
beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(openServers.splice(0).map((server) => server.close()));
});

export async function createUnpairedClient(transport, options = {}) {
  const gateway = new FakeGateway(options);
  gateway.controls.setTimeZone('Europe/Berlin');
  const client = transport === 'http' ? await createHttpClient(gateway) : gateway;
  return { gateway, controls: gateway.controls, client };
}

export async function createPairedClient(transport, options = {}) {
  const { gateway, controls, client } = await createUnpairedClient(transport, options);
  const credentials = controls.createPairing('phone-1');
  client.setCredentials(credentials);
  return { gateway, controls, client, credentials };
}

async function createHttpClient(gateway) {
  const server = await startGatewayServer(gateway, { port: 0, allowedOrigins: [PREVIEW_ORIGIN] });
  openServers.push(server);
  return new HttpGatewayClient({
    browseGatewayHosts: async () => [server.lanHost],
    getRandomBytes: randomBytes,
  });
}
