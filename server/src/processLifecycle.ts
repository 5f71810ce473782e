import { DrizzleQueryError } from 'drizzle-orm';
import { isDatabaseUnavailable, isTableMissing } from './database/databaseErrors.js';
import { UsageError } from './errors.js';

/** A host name with several addresses fails with an `AggregateError` that has no message. */
function describeCause({ cause }: Error): string {
  return cause instanceof AggregateError ? cause.errors.join('; ') : String(cause);
}

function describeFailure(error: unknown): unknown {
  if (error instanceof UsageError) {
    return error.message;
  }
  if (isDatabaseUnavailable(error)) {
    return `Cannot use PostgreSQL at DATABASE_URL (${describeCause(error)}). Check that it is running and that DATABASE_URL is correct.`;
  }
  if (isTableMissing(error)) {
    return 'The database at DATABASE_URL is not migrated. Run "npm run migrate" first.';
  }
  if (error instanceof DrizzleQueryError) {
    return `PostgreSQL at DATABASE_URL rejected a query (${describeCause(error)}).`;
  }
  return error;
}

/** Runs an entry point. A failure is explained on standard error and sets exit code 1. */
export async function runMain(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}

/** The listeners stay registered, because Ctrl+C under npm delivers the signal twice. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
