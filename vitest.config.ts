import { defineConfig } from 'vitest/config';

// A server keeps its state in its context, so files can share the loaded code, which is slow to load.
const sharedCode = { isolate: false, fsModuleCache: true };

export default defineConfig({
  test: {
    projects: [
      { test: { ...sharedCode, name: 'domain', include: ['domain/test/**/*.test.ts'], testTimeout: 30_000 } },
      {
        test: {
          ...sharedCode,
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          globalSetup: 'server/test/support/global_setup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
