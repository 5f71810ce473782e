import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy in front of PostgreSQL, so that a test can cause an outage of its own. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isDisconnected = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
  }

  function disconnect() {
    isDisconnected = true;
    sockets.forEach(socket => socket.destroy());
  }

  const server = createServer(client => {
    if (isDisconnected) {
      client.destroy();
      return;
    }
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    disconnect();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Drops the open connections and every new one. */
    disconnect,
    reconnect: () => {
      isDisconnected = false;
    },
    /** Keeps the open connections but forwards nothing on them. */
    stallConnections: () => {
      sockets.forEach(socket => socket.unpipe());
    },
  };
}
