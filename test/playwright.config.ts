import { defineConfig } from '@playwright/test';

import { launchOptions } from './support/chromium';

const port = process.env.PORT ?? '4173';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Adelaide',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: { command: 'npm run preview', cwd: '..', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
});
