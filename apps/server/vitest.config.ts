import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: './test/global-setup.ts',
    // Each file has its own database and server, so files can share the imported modules.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections. The limit needs its own group.
    maxWorkers: 3,
    sequence: { groupOrder: 1 },
    restoreMocks: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
