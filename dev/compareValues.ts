import { isDeepStrictEqual } from 'node:util';

/** One line that describes the difference, or none if the values are equal. */
export function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  return [`${subject}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`];
}
