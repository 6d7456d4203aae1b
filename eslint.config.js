const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'routes',
  'screens',
  'services',
  'store',
  'writes',
  'components',
  'api',
  'device',
  'format',
  'domain',
  'i18n',
  'theme',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: 'Imports run downward through the layers.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['build/', 'server/', '**/.expo/', '**/*.generated.*'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker covers this rule, and follows re-exports that it cannot.
      'import/namespace': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'simple-import-sort/imports': 'error',
    },
    plugins: { 'simple-import-sort': importSort },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: './dev', message: 'Only dev/ and tests use stand-ins.' },
            {
              target: ['./src/!(device)/**', './src/App.tsx'],
              from: './src/device/expo',
              message: 'Only index.ts imports the Expo adapters.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Requests go through src/api.' },
        {
          name: 'react-native',
          importNames: ['Button', 'Pressable', 'TouchableHighlight', 'TouchableOpacity', 'TouchableWithoutFeedback'],
          message: 'Use components/Pressable, which ignores the second half of a double tap.',
        },
      ],
    },
  },
]);
