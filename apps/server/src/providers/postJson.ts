import { request } from 'undici';

interface JsonRequest {
  url: string;
  body: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/** Returns the response body. Throws on a timeout, a redirect or a status other than 2xx. */
export async function postJson({ url, body, headers, timeoutMs }: JsonRequest): Promise<string> {
  const response = await request(url, {
    method: 'POST',
    body,
    headers: { 'Content-Type': 'application/json', ...headers },
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody = await response.body.text();
  if (response.statusCode >= 300)
    throw new Error(`POST ${new URL(url).pathname} returned status ${response.statusCode}`);
  return responseBody;
}
