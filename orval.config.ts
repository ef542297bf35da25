import { defineConfig, type Options } from 'orval';

function createTarget(
  specificationPath: string,
  outputDirectory: string,
  generateEachHttpStatus: boolean,
): Options {
  return {
    input: specificationPath,
    output: {
      client: 'zod',
      target: `${outputDirectory}/schemas.ts`,
      schemas: `${outputDirectory}/types`,
      clean: true,
      prettier: true,
      override: {
        header: () => [`Generated from ${specificationPath} by \`npm run generate\`. Do not edit.`],
        zod: { dateTimeOptions: { offset: true }, generateEachHttpStatus },
      },
    },
  };
}

export default defineConfig({
  gateway: createTarget('docs/gateway-openapi.yaml', 'src/api/gateway/generated', false),
  // By default Orval generates schemas for status 200 only, and the backend also answers 201.
  backend: createTarget('server/openapi.json', 'src/api/backend/generated', true),
});
