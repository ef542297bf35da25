import { Router, type Response } from 'express';
import { HttpError } from '../errors.js';
import { requireSession, type SessionResponse } from '../middleware/session.js';
import { createSessionRequestSchema, type Session } from '../schemas/session.js';
import type { Services } from '../services/createServices.js';

export function createSessionRouter({ sessions }: Services): Router {
  const router = Router();

  router.post('/', async (request, response: Response<Session>) => {
    const token = await sessions.exchangeCode(createSessionRequestSchema.parse(request.body));
    if (token === null) {
      const message = 'code is unknown, used or expired, or codeVerifier does not match it.';
      throw new HttpError(400, 'invalid_code', message);
    }
    response.status(201).json({ token });
  });

  router.delete('/', requireSession(sessions), async (_request, response: SessionResponse) => {
    await sessions.revokeToken(response.locals.token);
    response.status(204).end();
  });

  return router;
}
