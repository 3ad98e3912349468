const { readdirSync } = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Each layer of `src/` may import its own group and the groups after it. */
const LAYER_GROUPS = [
  ['screens'],
  ['components', 'hooks', 'navigation', 'theme'],
  ['redux'],
  ['storage', 'export', 'services'],
  ['templates'],
  ['domain'],
];

const SCREEN_DIRECTORIES = readdirSync(`${__dirname}/src/screens`);

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|bench|forms|scripts)/',
  message: 'The app must build with the development directories deleted.',
};

const NATIVE_IMPORTS = {
  regex:
    '^(expo(-.*)?|react-native-(pdf|share|view-shot|blob-util)|@dr\\.pogodin/.*|@react-native-community/datetimepicker)$|/native/',
  message: 'Use DeviceServices. Only index.js imports src/services/native.',
};

const REACT_IMPORTS = {
  regex: '^@?(react(?!-native-uuid)|redux)',
  message: 'src/domain must not import React or Redux.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const OFFLINE_MESSAGE = 'The app makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement it.';

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function getLayerRules(layer, groupIndex) {
  const higherLayers = LAYER_GROUPS.slice(0, groupIndex).flat();
  const upwardImports = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
    message: `src/${layer} must not import a higher layer.`,
  };
  const layerPatterns = layer === 'domain' ? [upwardImports, REACT_IMPORTS] : [upwardImports];
  return restrictImports([`src/${layer}/**`], [TOOLING_IMPORTS, NATIVE_IMPORTS, ...layerPatterns]);
}

function getScreenRules(directory) {
  const otherDirectories = SCREEN_DIRECTORIES.filter(name => name !== directory);
  const siblingImports = {
    regex: `^(\\.\\./)+(screens/)?(${otherDirectories.join('|')})/`,
    message: 'Move code that two screens share to src/components or src/hooks.',
  };
  return restrictImports(
    [`src/screens/${directory}/**`],
    [TOOLING_IMPORTS, NATIVE_IMPORTS, siblingImports],
  );
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/'] },
  ...reactNativeConfig,
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: OFFLINE_MESSAGE })),
        ...['TextDecoder', 'structuredClone'].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({ property, message: OFFLINE_MESSAGE })),
        { object: 'Linking', property: 'openURL', message: OFFLINE_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector: 'CallExpression[callee.name="moment"]',
          message:
            'Hermes caches the local time zone. Use toDeviceTime, parseDeviceTime, moment.parseZone or moment.utc.',
        },
        { selector: 'Identifier[name=/^(downloadFile|uploadFiles)$/]', message: OFFLINE_MESSAGE },
      ],
    },
  },
  ...LAYER_GROUPS.flatMap((layers, groupIndex) =>
    groupIndex === 0 ? [] : layers.map(layer => getLayerRules(layer, groupIndex)),
  ),
  ...SCREEN_DIRECTORIES.map(getScreenRules),
  restrictImports(
    ['App.tsx', 'src/navigation/AppNavigator.tsx'],
    [TOOLING_IMPORTS, NATIVE_IMPORTS],
  ),
  restrictImports(['index.js', 'src/services/native/**'], [TOOLING_IMPORTS]),
];
