import { onTestFinished } from 'vitest';
import { startServerProcess } from '../dev/childProcesses.js';
import { createApiClient } from './createApiClient.js';

/** Starts an entry point as a child process that ends with the current test. */
export async function startTestProcess(...parameters: Parameters<typeof startServerProcess>) {
  const server = await startServerProcess(...parameters);
  onTestFinished(async () => {
    await server.stop();
  });
  return { ...server, ...createApiClient(server.url) };
}
