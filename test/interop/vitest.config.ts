import { defineConfig } from 'vitest/config';

// These tests need external programs that .ci/run installs, so they are not part of `npm test`.
export default defineConfig({
  test: {
    include: ['test/interop/*.interop.ts'],
    testTimeout: 240_000,
    hookTimeout: 120_000,
    fileParallelism: false,
  },
});
