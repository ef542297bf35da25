import { test as base, expect } from '@playwright/test';

import { FakeGateway } from '../../dev/gateway/FakeGateway';
import { startGatewayServer } from '../../dev/gateway/startGatewayServer';
import { PreviewApp } from './PreviewApp';

/** Tuesday noon at home, when no schedule of the family scenario is active. */
const DEFAULT_GATEWAY_TIME = '2027-01-12T12:00:00+01:00';

interface Fixtures {
  gatewayTime: string;
  gateway: FakeGateway;
  app: PreviewApp;
}

export function serveGateway(gateway: FakeGateway) {
  return startGatewayServer(gateway, { port: 0, allowedOrigins: [process.env.E2E_PREVIEW_URL] });
}

/** Each test gets its own fake gateway over HTTP, and fails on any error in the page. */
export const test = base.extend<Fixtures>({
  gatewayTime: [DEFAULT_GATEWAY_TIME, { option: true }],
  baseURL: process.env.E2E_PREVIEW_URL,

  gateway: async ({ gatewayTime }, provide) => {
    const gateway = new FakeGateway();
    gateway.controls.setTimeZone('Europe/Berlin');
    gateway.controls.setClock(new Date(gatewayTime));
    gateway.controls.loadScenario('family');
    const server = await serveGateway(gateway);
    await provide(gateway);
    await server.close();
  },

  app: async ({ page, gateway }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs every failed request, and tests make requests fail on purpose.
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
    });
    await provide(new PreviewApp(page, gateway));
    expect(errors).toEqual([]);
  },
});
