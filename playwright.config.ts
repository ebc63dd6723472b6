import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/lib/prerequisites';
import { APP_URL, CHROMIUM_ARGUMENTS, SERVER_URL } from './tests/browser/environment';

export default defineConfig({
  reporter: 'list',
  outputDir: `test-results/${new URL(SERVER_URL).port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 900_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: 'tsx scripts/serve-test-api.ts',
      url: `${SERVER_URL}/health`,
      timeout: 120_000,
    },
    {
      command: 'tsx scripts/serve-test-app.ts',
      url: APP_URL,
      reuseExistingServer: Boolean(process.env.E2E_APP_URL),
      timeout: 600_000,
    },
  ],
});
