const { readdirSync } = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = [['screens'], ['components', 'hooks'], ['store'], ['api', 'platform'], ['domain']];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherLayer) => ({
      target: layer.map((name) => `src/${name}`),
      from: `src/${higherLayer}`,
      except: higherLayer === 'api' ? ['gateway/generated/types', 'backend/generated/types'] : [],
      message: `Imports point from ${LAYERS.map((names) => names.join('/')).join(' to ')}.`,
    })),
);

const screenZones = readdirSync(path.join(__dirname, 'src/screens')).map((name) => ({
  target: `src/screens/${name}`,
  from: 'src/screens',
  except: [name],
  message: 'Move code that two screen directories share to src/components or src/hooks.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { property: 'throwIfAborted' },
  { object: 'globalThis', property: 'crypto' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'DisplayNames',
    'DurationFormat',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'android', 'ios', '**/.expo', '**/generated']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(assets)?/' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package to repeat checks that tsc already makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['tests/**', 'benchmarks/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: ['index.ts', 'src'], from: ['dev', 'server', 'tests', 'e2e', 'scripts'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Metro bundles the whole package root; import the subpath instead.',
          })),
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'localeCompare', message: 'Slow on Hermes; use compareNames.' },
      ],
    },
  },
]);
