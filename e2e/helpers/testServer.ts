import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/laqta';

/** Runs that overlap need different ports. */
export const SERVER_PORT = process.env.E2E_SERVER_PORT ?? '3100';

// Playwright's workers inherit the environment, and so the name that its main process generates.
process.env.E2E_DATABASE_NAME ??= `laqta_e2e_${randomBytes(6).toString('hex')}`;
export const DATABASE_NAME = process.env.E2E_DATABASE_NAME;

/**
 * Runs the server's `keys` command on the test database, and returns what it printed.
 *
 * @example const key = await runKeysCommand('issue', '--days', '30');
 */
export async function runKeysCommand(...args: string[]): Promise<string> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = DATABASE_NAME;
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', 'keys', '--', ...args], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
  });
  return stdout.trim();
}
