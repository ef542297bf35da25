import { Router } from 'express';

import type { FakeGateway } from '../FakeGateway';

export function createControlRouter(gateway: FakeGateway): Router {
  const router = Router();
  router.get('/control/label', (_request, response) => {
    response.type('text').send(gateway.controls.getLabelPayload());
  });
  return router;
}
