import { z } from 'zod';
import { UsageError } from '../errors.js';

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'expected a URL such as postgres://user:password@host:5432/database',
});

function createIntegerSchema(minimum: number, maximum: number): z.ZodCoercedNumber {
  return z.coerce
    .number(`expected an integer from ${minimum} to ${maximum}`)
    .int()
    .min(minimum)
    .max(maximum);
}

export const httpEnvironmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY_HOPS: createIntegerSchema(0, 10).default(0),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
});

/** Treats an empty variable as unset. Errors name variables, never their possibly secret values. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new UsageError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}
