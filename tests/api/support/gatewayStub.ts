import { createHmac, randomBytes } from 'node:crypto';

import { HttpGatewayClient } from '@/api/gateway/HttpGatewayClient';

import { FakeGateway } from '../../../dev/gateway/FakeGateway';
import { createJsonResponse } from './fetchStub';

export const IDENTITY = { model: 'TG-700', serial: 'TG7K20394821', firmware: '4.2.1' };
export const CREDENTIALS = {
  lanHost: '127.0.0.1:4100',
  serial: IDENTITY.serial,
  pairingId: 'phone-1',
  adminToken: 'admin-token-0123456789-0123456789',
};
export const SAMPLE_STATE = new FakeGateway().controls.getState();

const DEFAULT_ROUTES = {
  '/identity': () => createJsonResponse(IDENTITY),
  // node:crypto makes this an independent check of the client's HMAC.
  '/challenge': ({ body }) =>
    createJsonResponse({
      nonceHmac: createHmac('sha256', CREDENTIALS.adminToken).update(body.nonce).digest('hex'),
    }),
  '/nodes': () => createJsonResponse(SAMPLE_STATE.nodes),
};

export function createGatewayHandler(routes = {}) {
  return (request) => {
    const handleRoute = routes[request.path] ?? DEFAULT_ROUTES[request.path];
    return (
      handleRoute?.(request) ??
      createJsonResponse({ code: 'not_stubbed', message: request.path }, 501)
    );
  };
}

export function createGatewayClient(advertisedHosts = []) {
  const client = new HttpGatewayClient({
    browseGatewayHosts: async () => advertisedHosts,
    getRandomBytes: randomBytes,
  });
  client.setCredentials(CREDENTIALS);
  return client;
}
