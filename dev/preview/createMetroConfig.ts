import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';
import type { Reporter } from 'metro';
import { PREVIEW_PORT } from './previewAddress';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** The phone's configuration, with react-native-web as the renderer. */
export function createMetroConfig(reporter: Reporter): ReturnType<typeof getDefaultConfig> {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    reporter,
    watchFolders: [PROJECT_ROOT],
    server: { port: PREVIEW_PORT },
    resolver: {
      platforms: ['web'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry' },
  });
}
