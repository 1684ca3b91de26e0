import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,web}/src/**/*.test.ts', 'test/**/*.test.ts'],
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    // More workers could exceed the default 100 connections of PostgreSQL.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
