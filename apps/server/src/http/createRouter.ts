import { hasRequestBody, type Endpoint } from '@pasyal/core/contracts/endpoint';
import compression from 'compression';
import { Router, type Request } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { authorizeRequest } from './authorizeRequest';
import type { Route } from './defineRoute';
import { createBodyParser } from './requestBody';
import { sendJson } from './sendJson';

function parseInput(endpoint: Endpoint, request: Request): Record<string, unknown> {
  const fields = hasRequestBody(endpoint) ? (request.body as object | undefined) : request.query;
  const result = endpoint.request.safeParse({ ...fields, ...request.params });
  if (result.success) return result.data;

  const messages = new Map(
    result.error.issues.toReversed().map(issue => [issue.path.join('.'), issue.message]),
  );
  throw new ApiError('VALIDATION_FAILED', `invalid fields: ${[...messages.keys()].join(', ')}`, {
    fields: Object.fromEntries(messages),
  });
}

export function createRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handler } of routes) {
    const parseBody = createBodyParser(endpoint);
    const middleware = endpoint.responseContentType ? [compression()] : [];
    router[endpoint.method](endpoint.path, ...middleware, async (request, response) => {
      const user = await authorizeRequest(context, endpoint.access, request);
      if (hasRequestBody(endpoint)) await parseBody(request, response);
      const input = parseInput(endpoint, request);
      const body = await handler({ context, input, user, request, response });

      if (endpoint.responseContentType) return;
      // Clients run their countdowns on the Date header, because a phone's clock can be wrong.
      response.set({ 'Cache-Control': 'no-store', Date: context.clock.now().toUTCString() });
      if (body === undefined) response.status(204).end();
      else sendJson(request, response, body);
    });
  }
  return router;
}
