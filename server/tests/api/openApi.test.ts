import { expect, it } from 'vitest';
import document from '../../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../../scripts/openApiDocument.js';

it('has an openapi.json that matches the validation schemas', () => {
  expect(document).toEqual(buildOpenApiDocument());
});
