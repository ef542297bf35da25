import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findForbiddenSources } from './bundleSources';

const OUTPUT_DIRECTORY = 'dist/bundle-check';
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_TARGET_MEGABYTES = 6;
// The Hermes compiler has no build for Arm Linux.
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch.startsWith('arm'));

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['android', 'ios']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(extraArguments: string[]): void {
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!CAN_COMPILE_BYTECODE) exportArguments.push('--no-bytecode');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...exportArguments, ...extraArguments],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://trellis.invalid' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function describeBundleSize(bundlePath: string): string {
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / BYTES_PER_MEGABYTE;
  const size = `${megabytes.toFixed(2)} MB`;
  if (!CAN_COMPILE_BYTECODE) return `${size} of JavaScript (no Hermes compiler for Arm Linux)`;
  const comparison = megabytes <= BYTECODE_TARGET_MEGABYTES ? 'within' : 'above';
  return `${size} of Hermes bytecode, ${comparison} the target of ${BYTECODE_TARGET_MEGABYTES} MB`;
}

exportBundles(process.argv.slice(2));
const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  console.log(`${platform}: ${describeBundleSize(bundle)}`);
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  for (const source of findForbiddenSources(sources)) {
    console.error(`The ${platform} production bundle must not contain ${source}`);
    process.exitCode = 1;
  }
}
