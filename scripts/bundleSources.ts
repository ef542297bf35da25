const FORBIDDEN_SOURCE_PATTERNS = [/^\/?dev\//, /(^|\/)node_modules\/react-native-web\//];

/** `sources` are the paths in a source map, which are relative to the project root. */
export function findForbiddenSources(sources: string[]): string[] {
  const paths = sources.map((source) => source.replaceAll('\\', '/'));
  // With another path format the patterns would match nothing and the check would always pass.
  if (!paths.some((path) => /^\/?src\/App\.tsx$/.test(path))) {
    throw new Error('sources does not contain src/App.tsx relative to the project root');
  }
  return paths.filter((path) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(path)));
}
