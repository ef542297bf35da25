import { sql } from 'drizzle-orm';
import { Router, type Response } from 'express';
import type { Database } from '../db/database.js';
import type { Health } from '../schemas/common.js';

export function createHealthRouter(database: Database): Router {
  const router = Router();

  router.get('/', async (_request, response: Response<Health>) => {
    await database.execute(sql`SELECT 1`);
    response.json({ status: 'ok' });
  });

  return router;
}
