// Gradle runs this before each build, with the build type as the argument and the values of the
// selected .env file in BUILD_VARIABLES_JSON.
import { parseBuildVariables, type BuildVariables } from '../../src/adapters/parseBuildVariables';

/** Its private key is in the repository. A literal, because a release builds without server/dev/. */
const DEVELOPMENT_PUBLIC_KEY = 'lFCkPGgBn1lnq9MbzY7ziIR9OrTqK1xXqZYZi-V5H7Y';

function findReleaseErrors(variables: BuildVariables): string[] {
  const errors: string[] = [];
  if (!variables.SERVER_URL.startsWith('https://')) {
    errors.push(`SERVER_URL=${variables.SERVER_URL} must use HTTPS in a release`);
  }
  if (variables.LICENCE_PUBLIC_KEY === DEVELOPMENT_PUBLIC_KEY) {
    errors.push('LICENCE_PUBLIC_KEY must not be the development key in a release');
  }
  if (new URL(variables.SUPPORT_URL).hostname === 'example.com') {
    errors.push(`SUPPORT_URL=${variables.SUPPORT_URL} must be a real contact in a release`);
  }
  return errors;
}

try {
  const variables = parseBuildVariables(JSON.parse(process.env.BUILD_VARIABLES_JSON ?? '{}'));
  const errors = process.argv[2] === 'release' ? findReleaseErrors(variables) : [];
  if (errors.length > 0) throw new Error(errors.join('\n'));
} catch (error) {
  console.error(`Invalid build configuration; see .env.example.\n${(error as Error).message}`);
  process.exitCode = 1;
}
