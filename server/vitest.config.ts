import {defineConfig} from 'vitest/config';

export default defineConfig({
  // Without this, Vite loads the app's PostCSS configuration from the parent directory.
  css: {postcss: {}},
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each test file has its own database and server, so files can share loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: {poll: {timeout: 15_000}},
  },
});
