import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './support/runExpo';

const EXPECTED_ERROR = "EXPO_PUBLIC_API_URL must be the account server's HTTPS URL";

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'trellis-bundle-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true, force: true }));

/** Runs the bundling command of Xcode and Gradle builds on an entry file of one line. */
function embedBundle({ isDevelopment = false, environment }) {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const options = {
    '--platform': 'android',
    '--dev': String(isDevelopment),
    '--entry-file': require.resolve('./fixtures/backendUrlEntry.js'),
    '--bundle-output': bundlePath,
    '--max-workers': '1',
  };
  const result = runExpo(['export:embed', ...Object.entries(options).flat()], environment);
  return { ...result, bundle: result.status === 0 ? readFileSync(bundlePath, 'utf8') : null };
}

it('fails `expo export` without a URL', () => {
  const { status, stderr } = runExpo([
    'export',
    '--output-dir',
    outputDirectory,
    '--max-workers',
    '1',
  ]);

  expect(stderr).toContain(EXPECTED_ERROR);
  expect(status).toBe(1);
});

it.each([
  ['an HTTP URL', { EXPO_PUBLIC_API_URL: 'http://trellis.invalid' }],
  ['a URL without a host', { EXPO_PUBLIC_API_URL: 'https://' }],
  ['no URL and NODE_ENV=development', { NODE_ENV: 'development' }],
])('fails a native release build with %s', (_description, environment) => {
  const { status, stderr } = embedBundle({ environment });

  expect(stderr).toContain(EXPECTED_ERROR);
  expect(status).toBe(1);
});

it('accepts an HTTP URL in a development bundle', () => {
  const environment = { EXPO_PUBLIC_API_URL: 'http://trellis.invalid:4000' };

  const { bundle } = embedBundle({ isDevelopment: true, environment });

  expect(bundle).toContain('http://trellis.invalid:4000');
});

it('does not reuse the cached URL of an earlier release build', () => {
  embedBundle({ environment: { EXPO_PUBLIC_API_URL: 'https://staging.invalid' } });

  const { bundle } = embedBundle({
    environment: { EXPO_PUBLIC_API_URL: 'https://production.invalid' },
  });

  expect(bundle.match(/https:\/\/\w+\.invalid/g)).toEqual(['https://production.invalid']);
});
