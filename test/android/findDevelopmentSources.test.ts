import { findDevelopmentSources } from '../../scripts/android/findDevelopmentSources';

test.each([
  'dev/FakeBillingService.ts',
  'server/dev/devSigningKey.json',
  'test/setup.ts',
  'src/adapters/createClock.test.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-dom/index.js',
])('reports %s', path => {
  expect(findDevelopmentSources([path])).toEqual([path]);
});

test.each(['index.js', 'src/adapters/createDeviceService.ts', 'node_modules/library/dev/index.js'])(
  'allows %s',
  path => {
    expect(findDevelopmentSources([path])).toEqual([]);
  },
);
