import { OpenApiGeneratorV3, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { MAX_GATEWAYS_PER_ACCOUNT, MAX_JSON_BODY_BYTES } from '../src/limits.js';
import { accountSchema } from '../src/schemas/account.js';
import { errorResponseSchema, healthSchema } from '../src/schemas/common.js';
import { diagnosticsReceiptSchema, diagnosticsReportSchema } from '../src/schemas/diagnostics.js';
import {
  gatewayListSchema,
  gatewayParamsSchema,
  gatewayRecordSchema,
  putGatewayRequestSchema,
} from '../src/schemas/gateway.js';
import { createSessionRequestSchema, sessionSchema } from '../src/schemas/session.js';

function describeBody(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

function describeResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

function describeError(description: string) {
  return describeResponse(description, errorResponseSchema);
}

function describeRetryableError(description: string) {
  const headers = z.object({
    'Retry-After': z.number().int().meta({ description: 'Seconds until a retry can succeed.' }),
  });
  return { ...describeError(description), headers };
}

const serverErrors = {
  500: describeError('Unexpected failure.'),
  503: describeRetryableError('The database is unavailable. The token is still valid.'),
};
const protectedRouteErrors = {
  401: describeError('The token is missing, expired or revoked.'),
  ...serverErrors,
};
const bodyErrors = {
  400: describeError('The request does not match its schema.'),
  413: describeError(`The body exceeds ${MAX_JSON_BODY_BYTES} bytes.`),
};

const routes: RouteConfig[] = [
  {
    operationId: 'createSession',
    method: 'post',
    path: '/session',
    summary: 'Exchange an authorization code for a session token',
    security: [],
    request: { body: describeBody(createSessionRequestSchema) },
    responses: {
      201: describeResponse('The new session.', sessionSchema),
      ...bodyErrors,
      400: describeError('The request is malformed, or the code is unknown, used or expired.'),
      ...serverErrors,
    },
  },
  {
    operationId: 'deleteSession',
    method: 'delete',
    path: '/session',
    summary: "Revoke the request's token",
    responses: { 204: { description: 'The token is revoked.' }, ...protectedRouteErrors },
  },
  {
    operationId: 'getAccount',
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    responses: { 200: describeResponse('The account.', accountSchema), ...protectedRouteErrors },
  },
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and everything stored for it',
    responses: { 204: { description: 'The account is deleted.' }, ...protectedRouteErrors },
  },
  {
    operationId: 'listGateways',
    method: 'get',
    path: '/gateways',
    summary: "List the account's pairing records, newest first",
    responses: {
      200: describeResponse('The pairing records.', gatewayListSchema),
      ...protectedRouteErrors,
    },
  },
  {
    operationId: 'putGateway',
    method: 'put',
    path: '/gateways/{id}',
    summary: 'Create or replace a pairing record',
    request: { params: gatewayParamsSchema, body: describeBody(putGatewayRequestSchema) },
    responses: {
      200: describeResponse('The stored record.', gatewayRecordSchema),
      409: describeError(`The account already has ${MAX_GATEWAYS_PER_ACCOUNT} pairing records.`),
      ...bodyErrors,
      ...protectedRouteErrors,
    },
  },
  {
    operationId: 'deleteGateway',
    method: 'delete',
    path: '/gateways/{id}',
    summary: 'Delete a pairing record',
    request: { params: gatewayParamsSchema },
    responses: {
      204: { description: 'The record is deleted, or did not exist.' },
      400: describeError('`id` is not a UUID.'),
      ...protectedRouteErrors,
    },
  },
  {
    operationId: 'sendDiagnostics',
    method: 'post',
    path: '/diagnostics',
    summary: 'Store a diagnostics report for support',
    request: { body: describeBody(diagnosticsReportSchema) },
    responses: {
      201: describeResponse('The report is stored.', diagnosticsReceiptSchema),
      429: describeRetryableError('The account has sent too many reports.'),
      ...bodyErrors,
      ...protectedRouteErrors,
    },
  },
  {
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server can query its database',
    security: [],
    responses: { 200: describeResponse('The database answered.', healthSchema), ...serverErrors },
  },
];

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(route);

  return new OpenApiGeneratorV3(registry.definitions).generateDocument({
    openapi: '3.0.3',
    info: { title: 'Trellis account API', version: '1.0.0' },
    security: [{ sessionToken: [] }],
  });
}
