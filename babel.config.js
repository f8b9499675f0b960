const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Like Metro's inline requires, this makes a test compile and load only the modules that it uses.
    test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] },
  },
};
