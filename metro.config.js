const { getDefaultConfig } = require('expo/metro-config');

const backendUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

function assertHttpsBackendUrl() {
  if (backendUrl.startsWith('https://') && URL.canParse(backendUrl)) return;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the account server's HTTPS URL in a production build; received "${backendUrl}"`,
  );
}

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this for every bundle. Unlike NODE_ENV, `dev` cannot be overridden by the shell.
config.transformer.getTransformOptions = async (entryFiles, options, getDependenciesOf) => {
  if (!options.dev) assertHttpsBackendUrl();
  return getTransformOptions(entryFiles, options, getDependenciesOf);
};

// Babel inlines the URL into a production bundle, and Metro's cache key ignores the environment.
config.cacheVersion = `${config.cacheVersion}:${backendUrl}`;

module.exports = config;
