import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default leaves one core idle, which halves the speed on two.
    maxWorkers: Math.min(availableParallelism(), 4),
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
