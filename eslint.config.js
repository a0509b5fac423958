const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Each layer may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];

const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'expo-audio',
  'expo-battery',
  'expo-file-system',
  'expo-image-*',
  'expo-keep-awake',
  'expo-linking',
  'expo-location',
  'expo-notifications',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-maps',
];

const folders = (names, message) => ({ regex: `^(@/|(\\.\\.?/)+)(${names.join('|')})/`, message });
const noTooling = folders(['dev', 'test'], 'Release code never imports dev/ or test/.');
const noAdapters = folders(['adapters', 'server'], 'Only entry points import adapters.');
const noDevice = { group: DEVICE_MODULES, message: 'Device modules belong in adapters/.' };
const noReact = { regex: '^(react|@?expo|@react-|zustand$)', message: 'This layer is plain TypeScript.' };

const restrict = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layerRules = LAYERS.map((layer, depth) =>
  restrict(
    [`${layer}/**`],
    [
      noTooling,
      noAdapters,
      noDevice,
      ...(depth > 0 ? [folders(LAYERS.slice(0, depth), `Imports run ${LAYERS.join(' → ')}.`)] : []),
      ...(depth >= LAYERS.indexOf('stores') ? [noReact] : []),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expo,
  {
    files: ['**/*.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrict(['index.ts', 'app.config.ts', 'adapters/**', 'plugins/**', 'server/**'], [noTooling]),
  ...layerRules,
]);
