// Each library's own mock of its native module.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The library ships no mock of its Android dialog modules, and throws on import without them.
jest.mock('@react-native-community/datetimepicker', () => {
  const { NativeModules } = jest.requireActual('react-native');
  for (const dialogName of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
    NativeModules[`RNC${dialogName}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
  }
  return jest.requireActual('@react-native-community/datetimepicker');
});

// Otherwise each icon loads its font and updates after the test has ended.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
