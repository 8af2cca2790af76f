import type { z } from 'zod';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** `integration` endpoints take no bearer token; their handler verifies a signature or an API key. */
export type Access = 'public' | 'integration' | 'signedIn' | 'staff' | 'admin';

export interface Endpoint {
  method: HttpMethod;
  /** An Express path. Each `:name` segment is filled from the request field of that name. */
  path: string;
  access: Access;
  summary: string;
  /** Path parameters plus the query string (`get`, `delete`) or the JSON body (other methods). */
  request: z.ZodObject;
  response: z.ZodType;
  /** Set when the body is multipart/form-data with one file in the field `file`. */
  maxUploadBytes?: number;
  /** Set when the response is not JSON. The handler writes the response itself. */
  responseContentType?: string;
}

/** The request as a client supplies it, before defaults and normalization. */
export type RequestOf<E extends Endpoint> = z.input<E['request']>;
/** The request as a handler receives it. */
export type InputOf<E extends Endpoint> = z.output<E['request']>;
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

interface HttpRequest {
  method: HttpMethod;
  url: string;
  params?: object;
  data?: object;
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export function hasRequestBody(endpoint: Endpoint): boolean {
  return endpoint.method !== 'get' && endpoint.method !== 'delete';
}

/** Splits `request` into the URL and the query string or body, in the shape that axios accepts. */
export function buildRequest<E extends Endpoint>(endpoint: E, request: RequestOf<E>): HttpRequest {
  const fields: Record<string, unknown> = { ...request };
  const url = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  const { method } = endpoint;
  return hasRequestBody(endpoint) ? { method, url, data: fields } : { method, url, params: fields };
}
