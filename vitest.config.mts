import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    setupFiles: ['test/support/seedPropertyTests.ts'],
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/unit/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          globalSetup: 'test/support/serverGlobalSetup.ts',
          setupFiles: ['test/support/serverFileSetup.ts'],
          // Data is isolated by project id, so each worker needs to load the server only once.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'indexes', include: ['test/indexes.test.ts'] } },
    ],
  },
});
