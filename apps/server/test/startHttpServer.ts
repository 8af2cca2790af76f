import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Starts a server that records each request. Without `response`, it never responds. */
export async function startHttpServer(response?: { status?: number; body?: object }) {
  const requests = [];
  const server = createServer(async (incoming, outgoing) => {
    requests.push({ path: incoming.url, headers: incoming.headers, body: await text(incoming) });
    if (response) outgoing.writeHead(response.status ?? 200).end(JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
