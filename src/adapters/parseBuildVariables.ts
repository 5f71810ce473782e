import { z } from 'zod';

// z.url() needs a complete URL class, which React Native lacks.
const SERVER_URL_PATTERN = /^https?:\/\/[\w.-]+(:\d+)?(\/\S*)?$/;
const SUPPORT_URL_PATTERN = /^https:\/\/[\w.-]+\/\S*$/;
/** 32 bytes in unpadded base64url. The last character holds only four bits. */
const PUBLIC_KEY_PATTERN = /^[\w-]{42}[AEIMQUYcgkosw048]$/;
const PACKAGE_ID_PATTERN = /^[a-z]\w*(\.[a-z]\w*)+$/i;

const requiredString = z.string('is missing');
const packageId = requiredString.regex(PACKAGE_ID_PATTERN, 'must be an Android package ID');

const buildVariablesSchema = z
  .object({
    SERVER_URL: requiredString.regex(SERVER_URL_PATTERN, 'must be an HTTP or HTTPS URL'),
    LICENCE_PUBLIC_KEY: requiredString.regex(PUBLIC_KEY_PATTERN, 'must be 32 bytes in base64url'),
    DRIVER_APP_A_PACKAGE: packageId,
    DRIVER_APP_B_PACKAGE: packageId,
    SUPPORT_URL: requiredString.regex(SUPPORT_URL_PATTERN, 'must be an HTTPS URL with a path'),
  })
  .refine(variables => variables.DRIVER_APP_A_PACKAGE !== variables.DRIVER_APP_B_PACKAGE, {
    path: ['DRIVER_APP_B_PACKAGE'],
    error: 'must differ from DRIVER_APP_A_PACKAGE',
  });

export type BuildVariables = z.infer<typeof buildVariablesSchema>;

/** Validates the values of a .env file. The error names every invalid variable. */
export function parseBuildVariables(variables: unknown): BuildVariables {
  const result = buildVariablesSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'),
  );
}
