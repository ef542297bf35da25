import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

process.loadEnvFile(fileURLToPath(new URL('development.env', import.meta.url)));

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    // Each file has its own connection pools, and MySQL allows 151 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
