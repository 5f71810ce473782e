import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import { devConfig } from '../../dev/devConfig';
import { createFakeServices, type FakeServices } from '../../dev/services/createFakeServices';
import { DATABASE_NAME, runKeysCommand } from '../../e2e/helpers/testServer';

export interface ContractServer {
  url: string;
  /** A phone whose network leads to this server. */
  createServices: () => FakeServices;
  issueKey: (durationDays: number) => string | Promise<string>;
  revokeKey: (key: string) => unknown;
  stop?: () => Promise<unknown>;
}

const listeningLineSchema = z.object({ msg: z.literal('server listening'), url: z.string() });

export function startInMemoryServer(): Promise<ContractServer> {
  const { clock, backend, server } = createFakeServices();
  return Promise.resolve({
    url: devConfig.serverUrl,
    createServices: () => createFakeServices(clock, backend),
    issueKey: durationDays => server.issueKey(durationDays),
    revokeKey: key => server.revokeKey(key),
  });
}

async function readListeningUrl(output: NodeJS.ReadableStream) {
  for await (const line of createInterface(output)) {
    const url = listeningLineSchema.safeParse(JSON.parse(line)).data?.url;
    if (url) return url;
  }
  return null;
}

/** Starts the server's dev entry on a free port and a temporary database. */
export async function startRealServer(): Promise<ContractServer> {
  const child = spawn('npm', ['run', '-s', 'dev:temporary'], {
    cwd: 'server',
    env: { ...process.env, PORT: '0', TEMPORARY_DATABASE_NAME: DATABASE_NAME },
  });
  const closeEvent = once(child, 'close');
  const errorOutput = text(child.stderr);
  const url = await readListeningUrl(child.stdout);
  if (!url) throw new Error(`dev:temporary exited before listening: ${await errorOutput}`);
  // An unread pipe would fill up and block the server's logger.
  child.stdout.resume();

  return {
    url,
    createServices: () => {
      const services = createFakeServices();
      services.network.serverKind = 'real';
      return services;
    },
    issueKey: durationDays => runKeysCommand('issue', '--days', String(durationDays)),
    revokeKey: key => runKeysCommand('revoke', key),
    stop: () => {
      child.kill('SIGTERM');
      return closeEvent;
    },
  };
}
