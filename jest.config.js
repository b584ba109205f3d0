const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@?firebase',
  '@reduxjs',
  'immer',
  'nanoid',
  'react-redux',
];

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The entry that Metro resolves. Babel finds no worklets in the CommonJS build's gestures.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/setup.ts'],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(createPlatformProject),
};
