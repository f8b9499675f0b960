const PRESET = 'module:@react-native/babel-preset';

/** The helpers in test/ register Jest hooks, so they must load before a test starts. */
const isLazyImport = specifier => !specifier.includes('/test/');

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Like Metro's inline requires, this makes a test compile and load only the modules that it uses.
    test: { presets: [[PRESET, { lazyImportExportTransform: isLazyImport }]] },
  },
};
