import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { hasRequestBody, type Endpoint } from '@pasyal/core/contracts/endpoint';
import { errorResponseSchema } from '@pasyal/core/contracts/errors';
import { z } from 'zod';
import packageJson from '../../package.json' with { type: 'json' };

const PATH_PARAMETER = /:(\w+)/g;

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const parameterNames = [...endpoint.path.matchAll(PATH_PARAMETER)].map(match => match[1]);
  const entries = Object.entries<z.ZodType>(endpoint.request.shape);
  const params = z.object(
    Object.fromEntries(entries.filter(([name]) => parameterNames.includes(name))),
  );
  const fields = z.object(
    Object.fromEntries(entries.filter(([name]) => !parameterNames.includes(name))),
  );

  if (!hasRequestBody(endpoint)) return { params, query: fields };
  if (endpoint.maxUploadBytes) {
    const schema = fields.extend({ file: z.string().meta({ format: 'binary' }) });
    return { params, body: { content: { 'multipart/form-data': { schema } } } };
  }
  return { params, body: { content: { 'application/json': { schema: fields } } } };
}

function describeSuccess(endpoint: Endpoint): RouteConfig['responses'] {
  if (endpoint.responseContentType) {
    return {
      200: {
        description: 'Success',
        content: { [endpoint.responseContentType]: { schema: z.string() } },
      },
    };
  }
  if (endpoint.response instanceof z.ZodVoid) return { 204: { description: 'Success' } };
  return {
    200: { description: 'Success', content: { 'application/json': { schema: endpoint.response } } },
  };
}

export function createOpenApiDocument(endpoints: Endpoint[]): object {
  const errorContent = {
    'application/json': { schema: errorResponseSchema.meta({ id: 'Error' }) },
  };
  const routes = endpoints.map((endpoint): RouteConfig => ({
    method: endpoint.method,
    path: endpoint.path.replace(PATH_PARAMETER, '{$1}'),
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: ['public', 'integration'].includes(endpoint.access) ? [] : [{ bearerToken: [] }],
    request: describeRequest(endpoint),
    responses: {
      ...describeSuccess(endpoint),
      default: { description: 'Error', content: errorContent },
    },
  }));
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(route => ({ type: 'route' as const, route })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pasyal API', version: packageJson.version },
  });
}
