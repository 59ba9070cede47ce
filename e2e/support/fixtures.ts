import { test as baseTest, expect } from '@playwright/test';
import { TestAccount } from '../../tools/support/test-account';
import { getServerInfo } from './server-info';

const ALWAYS_ALLOWED_ERRORS = [
  // Chromium logs every failed request as an error, also those that are part of normal operation.
  /net::ERR_INTERNET_DISCONNECTED/,
  /status of 409 .*\/playback-url/,
];

interface Options {
  /** `production` is the release bundle, served by an API without dev routes. */
  build: 'dev' | 'production';
  /** Whether the browser starts signed in to `account`. */
  isSignedIn: boolean;
}

interface Fixtures {
  /** A new free account for each test. */
  account: TestAccount;
  /** A console error or uncaught exception fails the test unless its text and URL match an allowed pattern. */
  allowConsoleError: (pattern: RegExp) => void;
}

export const test = baseTest.extend<Options & Fixtures>({
  build: ['dev', { option: true }],
  isSignedIn: [true, { option: true }],

  baseURL: async ({ build }, use, testInfo) => {
    const { appUrl, productionUrl } = getServerInfo();
    testInfo.skip(build === 'production' && !productionUrl, 'E2E_APP_URL serves no production build.');
    await use(build === 'production' ? productionUrl : appUrl);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  account: async ({}, use) => {
    await use(await TestAccount.create(getServerInfo().apiUrl));
  },

  storageState: async ({ isSignedIn, account, baseURL }, use) => {
    await use(isSignedIn ? account.getStorageState(baseURL) : undefined);
  },

  allowConsoleError: [
    async ({ context }, use) => {
      const allowedPatterns = [...ALWAYS_ALLOWED_ERRORS];
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(webError.error().stack || webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} ${message.location().url}`);
      });

      await use((pattern) => allowedPatterns.push(pattern));

      const unexpectedErrors = errors.filter(
        (error) => !allowedPatterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
