import { spawnSync } from 'node:child_process';

import { PROJECT_ROOT } from './support/runExpo';

const BANNED_EXPRESSIONS = [
  '[].toSorted()',
  'Object.groupBy([], String)',
  'Map.groupBy([], String)',
  'Array.fromAsync([])',
  'new Intl.PluralRules()',
  'new Intl.Segmenter()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.ListFormat()',
  'new Intl.DurationFormat()',
  "new Intl.Locale('en')",
  "new Intl.DisplayNames('en', { type: 'region' })",
  "Intl.supportedValuesOf('timeZone')",
  'new Intl.NumberFormat().formatToParts(1)',
  'new Intl.DateTimeFormat().formatRange(0, 1)',
  'new AbortController().signal.throwIfAborted()',
  'crypto.getRandomValues(new Uint8Array(1))',
  'globalThis.crypto.randomUUID()',
  "'a'.localeCompare('b')",
];
const ALLOWED_EXPRESSIONS = ['[].toReversed()', '[].findLast(Boolean)', 'new Intl.Collator()'];
const EXPRESSIONS = [...BANNED_EXPRESSIONS, ...ALLOWED_EXPRESSIONS];

let reportedExpressions;

beforeAll(() => {
  // ESLint loads its configuration with `import()`, which Jest's sandbox does not support.
  const { stdout } = spawnSync('npx eslint --format json --stdin --stdin-filename src/example.ts', {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    input: EXPRESSIONS.map((expression) => `void ${expression};`).join('\n'),
    shell: true,
  });
  const [{ messages }] = JSON.parse(stdout);
  reportedExpressions = messages
    .filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'))
    .map(({ line }) => EXPRESSIONS[line - 1]);
});

it.each(BANNED_EXPRESSIONS)('bans %s in src', (expression) => {
  expect(reportedExpressions).toContain(expression);
});

it.each(ALLOWED_EXPRESSIONS)('allows %s in src', (expression) => {
  expect(reportedExpressions).not.toContain(expression);
});
