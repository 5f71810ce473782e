import { devConfig } from '../devConfig';
import type { ServerKind } from '../services/FakeNetworkService';

// The page's address selects the licence server: `?server=in-memory`, or `?serverPort=3001`.

export function readServerKind(): ServerKind {
  return new URLSearchParams(location.search).get('server') === 'in-memory' ? 'in_memory' : 'real';
}

export function writeServerKind(serverKind: ServerKind): void {
  const url = new URL(window.parent.location.href);
  url.searchParams.set('server', serverKind === 'in_memory' ? 'in-memory' : 'real');
  window.parent.history.replaceState(null, '', url);
}

export function readServerUrl(): string {
  const url = new URL(devConfig.serverUrl);
  url.port = new URLSearchParams(location.search).get('serverPort') ?? url.port;
  return url.origin;
}
