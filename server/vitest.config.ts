import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: 'test/checkPostgres.ts',
    // Each worker opens up to two connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
