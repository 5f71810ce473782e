import devSigningKey from '../server/dev/devSigningKey.json';
import type { BuildConfig } from '../src/services/BuildConfig';

export const devConfig: BuildConfig = {
  serverUrl: 'http://127.0.0.1:3000',
  licencePublicKey: devSigningKey.x,
  supportUrl: 'https://support.example/chat',
};
