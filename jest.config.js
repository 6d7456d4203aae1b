const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev'];

/** Packages that ship ES modules or untranspiled React Native source, by the start of their names. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  globalSetup: '<rootDir>/dev/testing/buildServerOnce.ts',
  projects: [
    // Rules and services import nothing from React Native, so they run in Node against a real loopback server.
    {
      displayName: 'logic',
      roots,
      moduleNameMapper,
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/testing/installWebSocket.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setTestTimeout.ts'],
    },
    // Adapters and screens run on React Native's own components, with the native modules mocked.
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots,
      moduleNameMapper: {
        '\\.css$': '<rootDir>/dev/testing/native/emptyModule.ts',
        // The React Native build needs XMLHttpRequest to reach the loopback server, and Jest has none.
        '^axios$': require.resolve('axios'),
        ...moduleNameMapper,
      },
      testMatch: ['**/*.test.tsx'],
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
      resolver: '<rootDir>/dev/testing/native/resolver.js',
      clearMocks: true,
      setupFiles: ['<rootDir>/dev/testing/installWebSocket.ts', '<rootDir>/dev/testing/native/mockLibraries.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setTestTimeout.ts'],
    },
  ],
};
