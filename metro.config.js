const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  server: {
    // Debug builds request `lazy=true`, which makes each `import()` a separate download. The
    // `expo` package replaces the loader for those with one that works only under Expo CLI.
    // With `lazy=false`, as in a release, the module is bundled and evaluated on first import.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});
