module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      // gifted-charts imports this native view eagerly; lazy imports defer it until it is rendered.
      test: filename => filename?.includes('react-native-linear-gradient') ?? false,
      presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
    },
  ],
};
