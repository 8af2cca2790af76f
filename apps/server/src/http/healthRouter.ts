import { Router } from 'express';
import type { Database } from '../db/database';

/** The timeout covers a database host that keeps the connection open and does not answer. */
const READINESS_QUERY = { text: 'select 1', query_timeout: 3_000 };

/** `/health` reports that the process is alive, and `/ready` that it can reach the database. */
export function createHealthRouter(db: Database): Router {
  return Router()
    .get('/health', (_request, response) => response.json({ status: 'ok' }))
    .get('/ready', async (_request, response) => {
      await db.$client.query(READINESS_QUERY);
      response.json({ status: 'ok' });
    });
}
