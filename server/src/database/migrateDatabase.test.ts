import { expect } from 'vitest';
import { test } from '../../test/fixtures.js';
import { migrateDatabase } from './migrateDatabase.js';

test('concurrent migrations of one database all succeed', async ({ unmigratedDatabase }) => {
  const results = await Promise.allSettled(
    Array.from({ length: 3 }, () => migrateDatabase(unmigratedDatabase.url)),
  );

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
