import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

export interface ProcessResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ServerProcess {
  url: string;
  /** Sends `signal` and resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

const listeningLineSchema = z.object({ msg: z.literal('server listening'), url: z.string() });

/** `entryPath` is relative to the server's directory. The child inherits no variables. */
export function spawnEntry(
  entryPath: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
): ChildProcessByStdio<null, Readable, Readable> {
  return spawn(process.execPath, ['--import', 'tsx', entryPath, ...args], {
    cwd: new URL('..', import.meta.url),
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

/** Runs an entry point to completion. */
export async function runEntry(
  entryPath: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ProcessResult> {
  const child = spawnEntry(entryPath, args, environment);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

async function readListeningUrl(stdout: Readable): Promise<string | null> {
  for await (const line of createInterface(stdout)) {
    const listeningLine = listeningLineSchema.safeParse(JSON.parse(line)).data;
    if (listeningLine) {
      return listeningLine.url;
    }
  }
  return null;
}

/** Starts an entry point on a free port, and resolves when it is listening. */
export async function startServerProcess(
  entryPath: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawnEntry(entryPath, args, { ...environment, PORT: '0' });
  const exitEvent = once(child, 'exit');
  const stderr = text(child.stderr);
  const url = await readListeningUrl(child.stdout);
  if (!url) {
    throw new Error(`entryPath=${entryPath} exited before listening: ${await stderr}`);
  }
  // An unread pipe would fill up and block the server's logger.
  child.stdout.resume();
  return {
    url,
    stop: async signal => {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
}
