import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';

interface ReactNativeConfig {
  dependencies: Record<string, { name: string; platforms: { android: object | null } }>;
}

test('every dependency with Android code is autolinked', () => {
  const expected = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android/src`),
  );

  const output = execFileSync('npx', ['react-native', 'config'], { encoding: 'utf8' });

  const linked = Object.values((JSON.parse(output) as ReactNativeConfig).dependencies)
    .filter(({ platforms }) => platforms.android)
    .map(({ name }) => name);
  expect(linked.sort()).toEqual(expected.sort());
});
