const ES_MODULE_PACKAGES = [
  'lucide-react-native',
  'gifted-charts-core',
  '@noble',
  '@scure',
  '@shopify/flash-list',
];
// Tests in these directories need no React Native, so they run once, under plain Node.
const NODE_TEST_DIRECTORIES = ['api', 'config', 'contract', 'domain', 'store'].map(
  (name) => `<rootDir>/tests/${name}/`,
);

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [allowlistPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
    moduleNameMapper,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/nativeMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneTestHooks.js'],
    transform: {
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller }],
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      allowlistPattern.replace('(.pnpm|', `(.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/tests'],
  testMatch: NODE_TEST_DIRECTORIES.map((directory) => `${directory}**/*.test.ts`),
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

// The phone's time zone in every test, whatever the machine's is.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The first test of a file also loads the whole app, which is slow with a cold transform cache.
  testTimeout: 120_000,
  // A worker retains memory from each file that loads React Native, so it is restarted periodically.
  workerIdleMemoryLimit: '1GB',
};
