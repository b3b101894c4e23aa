const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];
const JEST_FILES = ['**/*.test.js', 'testing/**/*.js'];

// Libraries that need a device. Only the adapters in src/services/native may import them.
const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sentry/*',
  'react-native-background-fetch',
  'react-native-brightness-newarch',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-*',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-vision-camera*',
];

// Node and Chromium have these, so tests and the preview would pass while the phone crashes.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_GLOBALS = ['structuredClone', 'crypto', 'document', 'window'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'formatRangeToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];
const HERMES_MISSING_SYNTAX = [
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
  'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(notation|signDisplay)$/]',
];

const BROWSER_GLOBALS = [
  'FontFace',
  'Image',
  'ResizeObserver',
  'createImageBitmap',
  'crypto',
  'getComputedStyle',
  'localStorage',
];
const NODE_GLOBALS = ['Buffer', 'crypto', 'performance', 'structuredClone'];

function declareGlobals(names) {
  return { globals: Object.fromEntries(names.map(name => [name, 'readonly'])) };
}

module.exports = [
  { ignores: ['android/', 'ios/', '**/build/', '**/dist/', 'playwright-report/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    languageOptions: declareGlobals(['TextEncoder']),
    settings: {
      'import/ignore': ['node_modules'],
      // Detection fails when the root scripts are linted from outside this directory.
      react: { version: require('react').version },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      curly: 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: JEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['api', 'components', 'services', 'theme', 'utils'].map(
                name => `src/${name}`,
              ),
              from: ['src/features', 'src/navigation', 'src/redux'],
              message: 'Shared code must not depend on a feature.',
            },
            {
              target: ['App.js', 'src/!(services)/**', 'src/services/*.js'],
              from: 'src/services/native',
              message: 'Read device services with useServices().',
            },
            {
              target: ['index.js', 'App.js', 'src'],
              from: ['dev', 'e2e', 'testing'],
              message: 'The release bundle must not contain development code.',
            },
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_MISSING_SYNTAX.map(selector => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['index.js', 'src/services/native/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@env', message: 'Only index.js reads the environment.' }],
          patterns: [
            { group: DEVICE_LIBRARIES, message: 'Add an adapter to src/services/native.' },
          ],
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    languageOptions: declareGlobals(['jest', 'expect', 'beforeEach', 'afterEach', ...NODE_GLOBALS]),
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
  {
    files: ['dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: declareGlobals([...BROWSER_GLOBALS, ...NODE_GLOBALS]),
  },
];
