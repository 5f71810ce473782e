const DEVELOPMENT_PACKAGE_PATTERN = /(^|\/)node_modules\/(react-native-web|react-dom)\//;
const DEVELOPMENT_FILE_PATTERN = /^(benchmarks|dev|e2e|scripts|server|test)\/|^src\/.*\.test\./;

/** Returns the paths that must not be in a release. Paths are relative to the repository. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(
    path => DEVELOPMENT_PACKAGE_PATTERN.test(path) || DEVELOPMENT_FILE_PATTERN.test(path),
  );
}
