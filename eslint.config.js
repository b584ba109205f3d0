const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers, highest first. A layer may import only those after it. */
const APP_LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['slices'],
  ['services'],
  ['lib', 'utils', 'constants'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const VIEW_DIRECTORIES = ['app', 'screens', 'components'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const CLIENT_FIREBASE_PACKAGES = ['firebase/.*'];
const SERVER_PACKAGES = ['firebase-admin.*', 'firebase-functions.*', 'node:.*'];
const UI_PACKAGES = ['react.*', 'expo.*', '@reduxjs/.*'];

function restrictImports(directory, forbiddenDirectories, forbiddenPackages) {
  const patterns = [
    { regex: '^\\.\\./', message: 'Import across directories through "@/".' },
    { regex: '^lodash$', message: 'Import each lodash function by its path.' },
    {
      regex: `^@/(${[...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|')})(/|$)`,
      message: `${directory}/ must not depend on this layer.`,
    },
    {
      regex: `^(${forbiddenPackages.join('|')})$`,
      message: `${directory}/ must not depend on this package.`,
    },
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const appLayerConfigs = APP_LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) =>
    restrictImports(
      directory,
      [...APP_LAYERS.slice(0, layerIndex).flat(), 'functions'],
      VIEW_DIRECTORIES.includes(directory)
        ? [...SERVER_PACKAGES, ...CLIENT_FIREBASE_PACKAGES]
        : SERVER_PACKAGES,
    ),
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // These parse every imported package. The compiler and the test runners check the same.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  ...appLayerConfigs,
  {
    ...restrictImports('.', ['functions'], SERVER_PACKAGES),
    files: ['index.ts', 'start.tsx', 'store.ts'],
  },
  restrictImports('functions', APP_DIRECTORIES, [...UI_PACKAGES, ...CLIENT_FIREBASE_PACKAGES]),
  restrictImports(
    'domain',
    [...APP_DIRECTORIES, 'functions', 'store'],
    [...UI_PACKAGES, ...CLIENT_FIREBASE_PACKAGES, ...SERVER_PACKAGES],
  ),
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'DateTime', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a seed as an argument.' },
      ],
    },
  },
]);
