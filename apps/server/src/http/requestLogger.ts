import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Returns the matched path, such as `/orders/:orderId`, or `other` for static files and 404s. */
export function getRoutePattern(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? 'other';
}

/** Logs the route pattern of each request. URLs, headers and bodies can hold codes and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const route = getRoutePattern(request);
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, route, status: response.statusCode, durationMs },
        'request',
      );
    });
    next();
  };
}
