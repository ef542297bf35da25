import { Router, urlencoded, type Request } from 'express';
import { z } from 'zod';

import { createResponseError } from '@/api/ApiError';

import { createInvalidRequestError } from '../errors';
import type { FakeGateway } from '../FakeGateway';
import { parseInput } from '../validation';
import { listSections } from './listSections';
import { renderControlPage } from './renderControlPage';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const selectionSchema = z.object({ value: z.string().default('') });
const submissionSchema = selectionSchema.extend({ row: z.string(), button: z.string() });

/** These routes keep working while the gateway's API is unreachable. */
export function createControlRouter(gateway: FakeGateway): Router {
  const router = Router();
  router.get('/', async (request, response) => {
    const { value } = parseInput(selectionSchema, request.query);
    response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
    response.send(await renderControlPage(gateway, value));
  });

  router.get('/control/label', (_request, response) => {
    response.type('text').send(gateway.controls.getLabelPayload());
  });

  router.post('/control', urlencoded(), (request, response) => {
    requireSameOrigin(request);
    const { row, button, value } = parseInput(submissionSchema, request.body);
    requireButton(gateway, row, button).runAction(value);
    response.redirect(303, value ? `/?${new URLSearchParams({ value })}` : '/');
  });
  return router;
}

/** CORS does not stop another site's page from submitting a form. */
function requireSameOrigin(request: Request): void {
  const origin = request.get('Origin');
  if (origin === undefined || origin === `http://${request.get('Host')}`) return;
  throw createResponseError({
    status: 403,
    code: 'forbidden_origin',
    message: `Origin "${origin}" may not submit controls`,
  });
}

function requireButton(gateway: FakeGateway, rowLabel: string, buttonLabel: string) {
  const row = listSections(gateway.controls)
    .flatMap(({ rows }) => rows)
    .find(({ label }) => label === rowLabel);
  const button = row?.buttons.find(({ label }) => label === buttonLabel);
  if (button) return button;
  throw createInvalidRequestError(`Row "${rowLabel}" has no button "${buttonLabel}"`);
}
