import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', root: 'packages/core' } },
      {
        test: {
          name: 'server',
          root: 'apps/server',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          // Each file has its own server and database, so a worker can reuse the loaded modules.
          isolate: false,
          restoreMocks: true,
        },
      },
    ],
    // Each worker opens a connection pool, and PostgreSQL accepts 100 connections by default.
    maxWorkers: 3,
  },
});
