import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Database } from '../db/database';
import { ApiError } from '../errors';

/** `/health` reports that the process is alive, and `/ready` that it can reach the database. */
export function createHealthRouter(db: Database): Router {
  return Router()
    .get('/health', (_request, response) => response.json({ status: 'ok' }))
    .get('/ready', async (_request, response) => {
      try {
        await db.execute(sql`select 1`);
      } catch (error) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'database is unreachable', undefined, {
          cause: error,
        });
      }
      response.json({ status: 'ok' });
    });
}
