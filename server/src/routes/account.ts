import { Router } from 'express';
import { requireSession, type SessionResponse } from '../middleware/session.js';
import type { Account } from '../schemas/account.js';
import type { Services } from '../services/createServices.js';

export function createAccountRouter({ accounts, sessions }: Services): Router {
  const router = Router();
  router.use(requireSession(sessions));

  router.get('/', (_request, response: SessionResponse<Account>) => {
    response.json(response.locals.account);
  });

  router.delete('/', async (_request, response: SessionResponse) => {
    await accounts.deleteAccount(response.locals.account);
    response.status(204).end();
  });

  return router;
}
