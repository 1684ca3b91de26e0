import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,web}/src/**/*.test.ts', 'dev/*/*.test.ts', 'test/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
