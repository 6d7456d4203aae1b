import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/environment/prerequisites';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: './build/test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: './e2e/flows' },
    // These two walk through the same screens and states.
    { name: 'accessibility', testDir: './e2e/screens' },
    { name: 'screenshots', testDir: './e2e/screens', timeout: 300_000, use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: './e2e/benchmark', timeout: 300_000, fullyParallel: false },
  ],
});
