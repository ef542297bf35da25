import { once } from 'node:events';
import { createServer } from 'node:http';

import { getPort } from '../../dev/gateway/startGatewayServer';
import { LOOPBACK_ADDRESS } from '../../dev/ports';
import { requireFreePorts } from '../../dev/requireFreePorts';

const server = createServer();

async function bindServer(port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return getPort(server);
}

const closeServer = () => once(server.close(), 'close');

afterEach(closeServer);

it('names the port that is in use', async () => {
  const port = await bindServer(0);

  await expect(requireFreePorts(LOOPBACK_ADDRESS, [0, port])).rejects.toThrow(
    `Port ${port} on 127.0.0.1 is in use`,
  );
});

it('leaves a free port unbound', async () => {
  const port = await bindServer(0);
  await closeServer();

  await requireFreePorts(LOOPBACK_ADDRESS, [port]);

  await expect(bindServer(port)).resolves.toBe(port);
});
