import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          include: ['{packages,tools,dev}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'dev/app/**'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      'apps/*/vitest.config.ts',
    ],
  },
});
