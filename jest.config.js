const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const roots = ['<rootDir>/src', '<rootDir>/dev'];

/** @type {import('jest').Config} */
module.exports = {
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
  ],
};
