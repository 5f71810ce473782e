import Config from 'react-native-config';
import type { BuildConfig } from '../services/BuildConfig';
import { parseBuildVariables } from './parseBuildVariables';

export function readBuildConfig(): BuildConfig {
  const variables = parseBuildVariables(Config);
  return {
    serverUrl: variables.SERVER_URL,
    licencePublicKey: variables.LICENCE_PUBLIC_KEY,
    supportUrl: variables.SUPPORT_URL,
  };
}
