import type { z } from 'zod';
import { InvalidRequestError } from '../errors.js';

/** Throws an `InvalidRequestError` that names the first field of `input` that breaks `schema`. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  if (issue?.code === 'unrecognized_keys') {
    throw new InvalidRequestError(String(issue.keys[0]), 'Unexpected field');
  }
  if (issue?.path.length) {
    throw new InvalidRequestError(issue.path.join('.'), issue.message);
  }
  throw new InvalidRequestError('body', 'Expected a JSON object sent as application/json');
}
