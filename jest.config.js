const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const esModules = 'supercluster|kdbush|geokdbush|tinyqueue';

const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${esModules})/)`],
});

/** Metro resolves the `react-native` field to these sources. The `main` builds don't compile to worklets. */
const gestureHandlerSources = {
  '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  '^react-native-gesture-handler/ReanimatedSwipeable$':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
};

const createBabelTransform = (callerOptions) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', ...callerOptions } },
];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/adapters/**/*.test.{ts,tsx}'],
  moduleNameMapper: { ...moduleNameMapper, ...gestureHandlerSources },
  // As in Metro, React Compiler runs on the app's files and not on node_modules.
  transform: {
    '/node_modules/.+\\.[jt]sx?$': createBabelTransform({ platform }),
    '\\.[jt]sx?$': createBabelTransform({ platform, supportsReactCompiler: true }),
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/adapters/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|${esModules}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 180_000,
  projects: [inNode('unit'), createPhoneProject('android'), createPhoneProject('ios'), inNode('release')],
};
