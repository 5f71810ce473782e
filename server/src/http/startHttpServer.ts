import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { UsageError } from '../errors.js';

export interface RunningServer {
  url: string;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  stop: () => Promise<void>;
}

/** The app's request timeout: no client waits longer than this for a response. */
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 50;
/** Above the 60 s idle timeout of common proxies, so that none reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function stopHttpServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now; a busy one would stay in keep-alive.
  const pollTimer = setInterval(() => {
    server.closeIdleConnections();
  }, IDLE_CONNECTION_POLL_MS);
  const timeoutTimer = setTimeout(() => {
    server.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}

/** A `port` of 0 selects a free port, which the returned `url` contains. */
export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new UsageError(`Cannot listen on HOST=${host} PORT=${port}: ${String(error)}`);
  });
  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    stop: () => stopHttpServer(server),
  };
}
