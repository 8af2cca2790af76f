import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context';
import { ApiError } from './errors';
import { createRouter } from './http/createRouter';
import { createErrorHandler } from './http/errorHandler';
import { createHealthRouter } from './http/healthRouter';
import { createOpenApiDocument } from './http/openApi';
import { createRequestLogger } from './http/requestLogger';
import { PUBLIC_DIRECTORY } from './paths';
import { routes } from './routes';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  // The API returns no pages, so helmet's other headers would only enlarge each response.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(createRouter(context, routes));

  // helmet's default resource policy blocks media on pages of another origin.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use(
    '/media',
    express.static(context.mediaStorage.directory, { immutable: true, maxAge: '1y' }),
  );
  app.use(createHealthRouter(context.db));
  app.use(express.static(PUBLIC_DIRECTORY));
  if (context.adminDirectory) app.use('/admin', express.static(context.adminDirectory));

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    openApiDocument ??= createOpenApiDocument(routes.map(route => route.endpoint));
    response.json(openApiDocument);
  });

  app.use(request => {
    throw new ApiError('NOT_FOUND', `no route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
