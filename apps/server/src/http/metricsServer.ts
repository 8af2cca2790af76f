import type { Request } from 'express';
import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database';
import { getRoutePattern } from './requestLogger';

/** Returns a separate server for the Prometheus metrics of `apiServer`, so that they are not public. */
export function createMetricsServer(apiServer: Server, db: Database): Server {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'database_pool_waiting_count',
    help: 'Queries that are waiting for a database connection',
    registers: [registry],
    collect() {
      this.set(db.$client.waitingCount);
    },
  });
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  apiServer.prependListener('request', (request, response) => {
    const stopTimer = requestDuration.startTimer();
    response.on('finish', () =>
      stopTimer({
        method: request.method,
        route: getRoutePattern(request as Request),
        status: response.statusCode,
      }),
    );
  });

  return createServer((_request, response) => {
    void registry
      .metrics()
      .then(text => response.setHeader('Content-Type', registry.contentType).end(text));
  });
}
