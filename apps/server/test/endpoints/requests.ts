import { buildRequest, type Endpoint } from '@pasyal/core/contracts/endpoint';
import { routes } from '../../src/routes';
import type { createSignedOutClient } from '../clients';

/** Every endpoint that the server registers, by a name such as `GET /orders/:orderId`. */
export const ENDPOINTS: Record<string, Endpoint> = Object.fromEntries(
  routes.map(({ endpoint }) => [getEndpointName(endpoint), endpoint]),
);

export function getEndpointName({ method, path }: Endpoint) {
  return `${method.toUpperCase()} ${path}`;
}

export function sendRequest(
  client: ReturnType<typeof createSignedOutClient>,
  endpointName: string,
  input: object,
) {
  const { method, url, params, data } = buildRequest(ENDPOINTS[endpointName], input);
  return data ? client[method](url).send(data) : client[method](url).query(params);
}
