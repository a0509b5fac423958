// Mocks every native module that the release entry point uses. Import it before the modules under test.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({}));
jest.mock('expo-battery', () => jest.requireActual('./native-modules').battery());
jest.mock('expo-location', () => jest.requireActual('./native-modules').location());
jest.mock('expo-notifications', () => jest.requireActual('./native-modules').notifications());
jest.mock('expo-sqlite', () => jest.requireActual('./expo-sqlite').expoSqlite);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
