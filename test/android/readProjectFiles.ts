import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/laqta/driver';

/** Reads the files under `directory` whose paths end with `suffix`. Paths are relative to it. */
export function readProjectFiles(directory: string, suffix: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(suffix))
    .map(path => ({ path, content: readFileSync(join(directory, path), 'utf8') }));
}

/** Returns the capture groups of every match in the files that `readProjectFiles` reads. */
export function findMatches(directory: string, suffix: string, pattern: RegExp) {
  const matches = readProjectFiles(directory, suffix).flatMap(({ content }) =>
    [...content.matchAll(pattern)].map(match => match.slice(1)),
  );
  // Without a match, a comparison of two empty lists would pass.
  if (matches.length === 0) {
    throw new Error(`No match of pattern=${String(pattern)} in ${directory}/**/*${suffix}`);
  }
  return matches;
}
