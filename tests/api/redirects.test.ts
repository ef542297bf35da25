import { once } from 'node:events';
import { createServer } from 'node:http';

import { HttpBackendClient } from '@/api/backend/HttpBackendClient';

import { createGatewayClient } from './support/gatewayStub';

let server;

async function startRedirectingServer(status) {
  const requestedPaths = [];
  server = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(status, { Location: '/redirect-target' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { host: `127.0.0.1:${server.address().port}`, requestedPaths };
}

afterEach(async () => {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
});

describe.each([301, 302, 307, 308])('status %i', (status) => {
  it('is not followed by the gateway client', async () => {
    const { host, requestedPaths } = await startRedirectingServer(status);

    await expect(createGatewayClient().getIdentity(host)).rejects.toMatchObject({
      kind: 'unreachable',
    });

    expect(requestedPaths).toEqual(['/api/v1/identity']);
  });

  it('is not followed by the backend client', async () => {
    const { host, requestedPaths } = await startRedirectingServer(status);
    const client = new HttpBackendClient(`http://${host}`);

    await expect(client.getAccount('token')).rejects.toMatchObject({ kind: 'unreachable' });

    expect(requestedPaths).toEqual(['/me']);
  });
});
