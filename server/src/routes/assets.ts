import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

export function createAssetsRouter(): Router {
  const router = Router();
  router.use('/fonts', express.static(dirname(FONT_PATH), { maxAge: '30 days' }));
  router.use(express.static(PUBLIC_DIRECTORY));
  return router;
}
