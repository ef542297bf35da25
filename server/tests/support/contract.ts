import { Ajv } from 'ajv';
import ajvFormats from 'ajv-formats';
import type { Response } from 'supertest';
import { assert, expect } from 'vitest';
import document from '../../openapi.json' with { type: 'json' };

const HTTP_METHODS = ['get', 'post', 'put', 'delete'] as const;
export type HttpMethod = (typeof HTTP_METHODS)[number];

interface Operation {
  security?: unknown[];
  responses: Record<
    string,
    { description: string; content?: { 'application/json': { schema: { $ref: string } } } }
  >;
}

const paths: Record<string, Partial<Record<HttpMethod, Operation>>> = document.paths;

export const operations = Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
  HTTP_METHODS.flatMap((method) => {
    const operation = pathItem[method];
    return operation ? { ...operation, method, pathTemplate } : [];
  }),
);

const ajv = ajvFormats.default(new Ajv({ strict: false })).addSchema(document, 'openapi');

export function expectDocumentedResponse(method: HttpMethod, path: string, response: Response) {
  const operation = operations.find(
    (candidate) =>
      candidate.method === method &&
      new RegExp(`^${candidate.pathTemplate.replace('{id}', '[^/]+')}$`).test(path),
  );
  const documented = operation?.responses[response.status];
  assert(documented, `openapi.json has no ${response.status} response for ${method} ${path}`);

  if (!documented.content) {
    expect(response.text).toBe('');
    return;
  }
  const { $ref } = documented.content['application/json'].schema;
  assert(ajv.validate(`openapi${$ref}`, response.body), ajv.errorsText());
}
