import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import developmentKey from '../../server/dev/devSigningKey.json';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8')) as Record<string, string>;
const RELEASE_VARIABLES = {
  SERVER_URL: 'https://server.test',
  LICENCE_PUBLIC_KEY: Buffer.alloc(32, 7).toString('base64url'),
  DRIVER_APP_A_PACKAGE: 'com.example.a',
  DRIVER_APP_B_PACKAGE: 'com.example.b',
  SUPPORT_URL: 'https://support.test/chat',
};

/** Runs the command of android/app/configuration-checks.gradle. */
function runCheck(buildType: string, variables: object) {
  const scriptPath = 'scripts/android/checkBuildVariables.ts';
  const { status, stderr } = spawnSync('node', ['--import', 'tsx', scriptPath, buildType], {
    env: { ...process.env, BUILD_VARIABLES_JSON: JSON.stringify(variables) },
    encoding: 'utf8',
  });
  return { status, stderr };
}

test(".env.example holds the development server's public key", () => {
  expect(EXAMPLE_VARIABLES.LICENCE_PUBLIC_KEY).toBe(developmentKey.x);
});

test('a debug build accepts .env.example', () => {
  expect(runCheck('debug', EXAMPLE_VARIABLES)).toEqual({ status: 0, stderr: '' });
});

test('a release build accepts a complete configuration', () => {
  expect(runCheck('release', RELEASE_VARIABLES)).toEqual({ status: 0, stderr: '' });
});

test.each([
  ['release', 'SERVER_URL is missing', { SERVER_URL: undefined }],
  ['release', 'SERVER_URL=http://server.test must use HTTPS', { SERVER_URL: 'http://server.test' }],
  ['release', 'must not be the development key', { LICENCE_PUBLIC_KEY: developmentKey.x }],
  ['release', 'must be 32 bytes in base64url', { LICENCE_PUBLIC_KEY: `${developmentKey.x}=` }],
  ['release', 'must be a real contact', { SUPPORT_URL: EXAMPLE_VARIABLES.SUPPORT_URL }],
  ['debug', 'DRIVER_APP_A_PACKAGE must be an Android package ID', { DRIVER_APP_A_PACKAGE: '' }],
  ['debug', 'DRIVER_APP_B_PACKAGE must differ', { DRIVER_APP_B_PACKAGE: 'com.example.a' }],
])('a %s build fails with "%s"', (buildType, expectedMessage, overrides) => {
  const { status, stderr } = runCheck(buildType, { ...RELEASE_VARIABLES, ...overrides });

  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});
