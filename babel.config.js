module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Inline requires do not defer default imports; this evaluates a form's JSON on first use.
      { lazyImportExportTransform: specifier => specifier.endsWith('.json') },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
