interface JsonRequest {
  url: string;
  body: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

/** Returns the response body. Throws on a timeout, a redirect or a status other than 2xx. */
export async function postJson({ url, body, headers, timeoutMs }: JsonRequest): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body,
    headers: { 'Content-Type': 'application/json', ...headers },
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody = await response.text();
  if (!response.ok)
    throw new Error(`POST ${new URL(url).pathname} returned status ${response.status}`);
  return responseBody;
}
