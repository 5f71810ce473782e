import { CommanderError } from 'commander';
import { readDatabaseUrl } from '../config/environment.js';
import { runWithDatabase } from '../database/createDatabase.js';
import { createKeysCommand } from '../keys/createKeysCommand.js';
import { runMain } from '../processLifecycle.js';
import { systemClock } from '../time.js';

// A reader such as `head` may close the pipe early, which is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

const command = createKeysCommand({
  runOperation: operation => runWithDatabase(readDatabaseUrl(process.env), operation),
  clock: systemClock,
  output: {
    writeOut: text => process.stdout.write(text),
    writeErr: text => process.stderr.write(text),
  },
});

await runMain(async () => {
  try {
    await command.parseAsync();
  } catch (error) {
    if (!(error instanceof CommanderError)) {
      throw error;
    }
    // Commander has already printed its help or error message.
    process.exitCode = error.exitCode;
  }
});
