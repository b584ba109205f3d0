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
const APP_ROOT_FILES = ['index.ts', 'start.tsx', 'store.ts'];
const VIEW_DIRECTORIES = ['app', 'screens', 'components'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const CLIENT_FIREBASE_PACKAGES = ['firebase/.*'];
const SERVER_PACKAGES = ['firebase-admin.*', 'firebase-functions.*', 'node:.*'];
const UI_PACKAGES = ['react.*', 'expo.*', '@reduxjs/.*'];

/** Hermes 0.14 lacks these, although the compiler, Node and Chromium accept them. */
const SELECTORS_MISSING_FROM_HERMES = [
  'MemberExpression[property.name=/^(toSorted|isWellFormed|toWellFormed)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Promise"][property.name=/^(withResolvers|try)$/]',
  'MemberExpression[object.name="AbortSignal"]',
  'MemberExpression[object.name="crypto"]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  // Set methods and iterator helpers.
  'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
];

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
    files: APP_ROOT_FILES,
  },
  {
    files: [...APP_ROOT_FILES, `{${[...APP_DIRECTORIES, 'domain'].join(',')}}/**/*.{ts,tsx}`],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...SELECTORS_MISSING_FROM_HERMES.map((selector) => ({
          selector,
          message: 'Hermes, the JavaScript engine on phones, lacks this API.',
        })),
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > JSXExpressionContainer > Literal[value=" "]',
          message: 'A string outside <Text> is an error on phones.',
        },
      ],
    },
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
