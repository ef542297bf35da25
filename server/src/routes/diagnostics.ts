import { Router } from 'express';
import { requireSession, type SessionResponse } from '../middleware/session.js';
import { diagnosticsReportSchema, type DiagnosticsReceipt } from '../schemas/diagnostics.js';
import type { Services } from '../services/createServices.js';

export function createDiagnosticsRouter({ diagnostics, rateLimits, sessions }: Services): Router {
  const router = Router();
  router.use(requireSession(sessions));

  router.post('/', async (request, response: SessionResponse<DiagnosticsReceipt>) => {
    const { account } = response.locals;
    const report = diagnosticsReportSchema.parse(request.body);
    await rateLimits.countDiagnostics(account.authSubject);
    response.status(201).json({ reference: await diagnostics.saveReport(account.id, report) });
  });

  return router;
}
