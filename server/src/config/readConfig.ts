import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { ServiceAccount } from '../purchases/createGooglePlayVerifier.js';
import type { ServerConfig } from '../startServer.js';
import { databaseUrlSchema, httpEnvironmentSchema, parseEnvironment } from './environment.js';

export interface Config extends ServerConfig {
  googlePlay: { packageName: string; serviceAccount: ServiceAccount } | null;
}

function parseSigningKey(pem: string): KeyObject {
  // Single-line environment files hold a PEM's line breaks as the two characters \n.
  const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
  z.literal('ed25519').parse(key.asymmetricKeyType);
  return key;
}

function readServiceAccount(path: string): ServiceAccount {
  const account = z
    .object({ client_email: z.string(), private_key: z.string().includes('PRIVATE KEY') })
    .parse(JSON.parse(readFileSync(path, 'utf8')));
  return { email: account.client_email, privateKey: account.private_key };
}

/** Reports any failure of `parseValue` as `message`, because its own error may quote the secret. */
function createSecretSchema<Secret>(
  parseValue: (value: string) => Secret,
  message: string,
): z.ZodType<Secret> {
  return z.string(message).transform((value, context) => {
    try {
      return parseValue(value);
    } catch {
      context.addIssue(message);
      // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod discards the value after addIssue
      return z.NEVER;
    }
  });
}

const environmentSchema = httpEnvironmentSchema
  .extend({
    DATABASE_URL: databaseUrlSchema,
    LICENCE_SIGNING_KEY: createSecretSchema(
      parseSigningKey,
      'expected an Ed25519 private key in PKCS#8 PEM; "npm run -s generate:signing-key" creates one',
    ),
    PLAY_PACKAGE_NAME: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'expected an Android application ID')
      .optional(),
    PLAY_SERVICE_ACCOUNT_FILE: createSecretSchema(
      readServiceAccount,
      'expected the path of a readable JSON file with client_email and private_key',
    ).optional(),
  })
  .refine(
    values => Boolean(values.PLAY_PACKAGE_NAME) === Boolean(values.PLAY_SERVICE_ACCOUNT_FILE),
    { path: ['PLAY_PACKAGE_NAME'], error: 'must be set together with PLAY_SERVICE_ACCOUNT_FILE' },
  );

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const values = parseEnvironment(environmentSchema, environment);
  const { PLAY_PACKAGE_NAME: packageName, PLAY_SERVICE_ACCOUNT_FILE: serviceAccount } = values;
  return {
    databaseUrl: values.DATABASE_URL,
    signingKey: values.LICENCE_SIGNING_KEY,
    host: values.HOST,
    port: values.PORT,
    trustProxyHops: values.TRUST_PROXY_HOPS,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    googlePlay: packageName && serviceAccount ? { packageName, serviceAccount } : null,
  };
}
