import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../tools/support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 60_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    // The service worker downloads the whole app into each new context. Tests of an offline start allow it.
    serviceWorkers: 'block',
    // Saves the server from compressing the bundle and CanvasKit again for each test.
    extraHTTPHeaders: { 'x-no-compression': '1' },
  },
  // E2E_APP_URL selects a running `npm run dev` instead.
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: 'node --import tsx support/serve.ts',
        // Playwright stores the named group in the environment variable E2E_SERVER.
        wait: { stdout: /Ready: (?<e2e_server>\{.*\})/ },
        timeout: 20 * 60_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
