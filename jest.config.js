const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const esModules = 'supercluster|kdbush|geokdbush|tinyqueue';

const inNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(${esModules})/)`],
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/adapters/**/*.test.{ts,tsx}'],
  moduleNameMapper,
  // As Metro compiles it, so that the tests run what ships.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/adapters/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|${esModules}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [inNode('unit'), onPhone('android'), onPhone('ios'), inNode('release')],
};
