import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { API_PATHS, type HealthResponse } from '../api/schemas.js';
import type { Database } from '../database/createDatabase.js';

export function createHealthRouter(database: Database): Router {
  return Router().get(API_PATHS.health, async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' } satisfies HealthResponse);
  });
}
