import type { Database } from '../src/database/createDatabase.js';
import { createKeysCommand } from '../src/keys/createKeysCommand.js';
import type { Clock } from '../src/time.js';

/** Runs the `keys` command inside the test process. A failed command rejects. */
export function createKeysClient(database: Database, clock: Clock) {
  async function run(...args: string[]) {
    const result = { stdout: '', stderr: '' };
    await createKeysCommand({
      runOperation: operation => operation(database),
      clock,
      output: {
        writeOut: text => (result.stdout += text),
        writeErr: text => (result.stderr += text),
      },
    }).parseAsync(args, { from: 'user' });
    return result;
  }

  return {
    run,
    issueKey: async (dayCount = 30, note = '') =>
      (await run('issue', '--days', String(dayCount), '--note', note)).stdout.trim(),
    listIds: async (...args: string[]) =>
      (await run('list', ...args)).stdout.match(/^id:\d+/gm) ?? [],
  };
}
