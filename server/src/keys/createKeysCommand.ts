import { Command, InvalidArgumentError, type OutputConfiguration } from 'commander';
import type { Database } from '../database/createDatabase.js';
import type { KeyGrant } from '../database/schema.js';
import type { Clock } from '../time.js';
import { extendKey, revokeKey, unbindKey } from './changeKey.js';
import { findKeys } from './findKeys.js';
import { formatKeyTable } from './formatKeyTable.js';
import { issueKeys, type IssueOptions } from './issueKeys.js';
import { convertArabicDigits } from './normalizeText.js';

interface KeysCommandOptions {
  /** Called only after the arguments are parsed, so that `--help` needs no database. */
  runOperation: <Result>(operation: (database: Database) => Promise<Result>) => Promise<Result>;
  clock: Clock;
  output: Required<Pick<OutputConfiguration, 'writeOut' | 'writeErr'>>;
}

const MAX_DAY_COUNT = 3650;
/** At five parameters a key, one INSERT stays below PostgreSQL's limit of 65,535. */
const MAX_ISSUE_COUNT = 10_000;
const MAX_NOTE_LENGTH = 200;
const DEFAULT_LIST_LIMIT = 100;
const MAX_LIST_LIMIT = 1_000_000;
const KEY_ARGUMENT_HELP = 'a whole key, its last 4 characters, a support ID, or id:N from "list"';

function createIntegerParser(maximum: number): (text: string) => number {
  return text => {
    const digits = convertArabicDigits(text)
      .replace(/\p{Cf}/gu, '')
      .trim();
    const value = Number(digits);
    if (!/^\d+$/.test(digits) || value < 1 || value > maximum) {
      throw new InvalidArgumentError(`Expected a whole number from 1 to ${maximum}.`);
    }
    return value;
  };
}

/** Keeps the note on one line, without control characters that a terminal would interpret. */
function parseNote(text: string): string {
  const note = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if (note.length > MAX_NOTE_LENGTH) {
    throw new InvalidArgumentError(`Length ${note.length} exceeds ${MAX_NOTE_LENGTH} characters.`);
  }
  return note;
}

/** Keys and search text are variadic arguments, so that text with spaces needs no quotes. */
export function createKeysCommand({ runOperation, clock, output }: KeysCommandOptions): Command {
  const parseDayCount = createIntegerParser(MAX_DAY_COUNT);
  const command = new Command('keys')
    .description('Manage licence keys in the database at DATABASE_URL.')
    .configureOutput(output)
    .exitOverride();

  async function applyChange(
    change: (database: Database, now: Date) => Promise<KeyGrant>,
  ): Promise<void> {
    const now = clock.getCurrentTime();
    const grant = await runOperation(database => change(database, now));
    output.writeOut(`${formatKeyTable([grant], now)}\n`);
  }

  command
    .command('issue')
    .description('create keys and print one a line; they cannot be shown again')
    .requiredOption('--days <number>', 'days of access that each key gives', parseDayCount)
    .option('--count <number>', 'number of keys', createIntegerParser(MAX_ISSUE_COUNT), 1)
    .option('--note <text>', 'text to find the keys by, such as an order number', parseNote)
    .action(async (options: IssueOptions) => {
      const keys = await runOperation(database => issueKeys(database, options));
      output.writeOut(`${keys.join('\n')}\n`);
    });

  command
    .command('list')
    .description('show keys, newest first')
    .argument('[search...]', `part of a note, ${KEY_ARGUMENT_HELP}`)
    .option(
      '--limit <number>',
      'most keys to show',
      createIntegerParser(MAX_LIST_LIMIT),
      DEFAULT_LIST_LIMIT,
    )
    .action(async (words: string[], { limit }: { limit: number }) => {
      const grants = await runOperation(database => findKeys(database, words.join(' '), limit + 1));
      if (grants.length === 0) {
        output.writeErr('No keys found.\n');
        return;
      }
      output.writeOut(`${formatKeyTable(grants.slice(0, limit), clock.getCurrentTime())}\n`);
      if (grants.length > limit) {
        output.writeErr(`Showing the newest ${limit} keys. Raise --limit to see more.\n`);
      }
    });

  command
    .command('revoke')
    .description("disable a key permanently; access ends at the phone's next check")
    .argument('<key...>', KEY_ARGUMENT_HELP)
    .action((words: string[]) =>
      applyChange((database, now) => revokeKey(database, words.join(' '), now)),
    );

  command
    .command('extend')
    .description('add days to a key')
    .argument('<key...>', KEY_ARGUMENT_HELP)
    .requiredOption('--days <number>', 'days to add', parseDayCount)
    .action((words: string[], { days }: { days: number }) =>
      applyChange((database, now) => extendKey(database, words.join(' '), days, now)),
    );

  command
    .command('unbind')
    .description('release a key for another phone; its expiry stays the same')
    .argument('<key...>', KEY_ARGUMENT_HELP)
    .action((words: string[]) =>
      applyChange((database, now) => unbindKey(database, words.join(' '), now)),
    );

  return command;
}
