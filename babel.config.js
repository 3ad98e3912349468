module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Inline requires do not defer default imports; this evaluates a form or screen on first use.
      { lazyImportExportTransform: specifier => /\.json$|\/screens\//.test(specifier) },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
