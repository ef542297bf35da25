import { Router } from 'express';
import { requireSession, type SessionResponse } from '../middleware/session.js';
import { gatewayParamsSchema, putGatewayRequestSchema } from '../schemas/gateway.js';
import type { GatewayList, GatewayRecord } from '../schemas/gateway.js';
import type { Services } from '../services/createServices.js';

export function createGatewaysRouter({ gateways, sessions }: Services): Router {
  const router = Router();
  router.use(requireSession(sessions));

  router.get('/', async (_request, response: SessionResponse<GatewayList>) => {
    response.json({ gateways: await gateways.listRecords(response.locals.account.id) });
  });

  router.put('/:id', async (request, response: SessionResponse<GatewayRecord>) => {
    const { id } = gatewayParamsSchema.parse(request.params);
    const fields = putGatewayRequestSchema.parse(request.body);
    response.json(await gateways.saveRecord(response.locals.account.id, { id, ...fields }));
  });

  router.delete('/:id', async (request, response: SessionResponse) => {
    const { id } = gatewayParamsSchema.parse(request.params);
    await gateways.deleteRecord(response.locals.account.id, id);
    response.status(204).end();
  });

  return router;
}
