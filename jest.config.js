// A zone other than UTC shows any confusion between local days and UTC days.
process.env.TZ = 'Asia/Amman';

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@scure',
  '@reduxjs',
  'react-redux',
  'immer',
];

module.exports = {
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
