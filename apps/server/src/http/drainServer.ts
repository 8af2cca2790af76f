import { once } from 'node:events';
import type { Server } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 200;
const DRAIN_TIMEOUT_MS = 25_000;

/** Stops accepting connections, and resolves when the requests in progress have their responses. */
export async function drainServer(server: Server): Promise<void> {
  // `close` alone leaves a keep-alive connection open if it is busy at that moment.
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
