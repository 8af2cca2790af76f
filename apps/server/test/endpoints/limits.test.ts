import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../../src/app';
import { rateLimits } from '../../src/db/schema/auth';
import { createAdminClient, createSignedOutClient } from '../clients';
import { createOrderingFixture } from '../orderFixtures';
import { getTestContext } from '../testServer';
import { useTestServer } from '../useTestServer';

useTestServer();

it.each(['/auth/code', '/media'])('refuses a 1 GB body at %s before it is sent', async path => {
  const { token } = await createAdminClient();
  const pendingRequest = request(getTestContext().publicUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Length': 1e9 },
  });
  pendingRequest.flushHeaders();

  const [response] = await once(pendingRequest, 'response');
  pendingRequest.destroy();

  expect(response.statusCode).toBe(413);
});

it('applies the body limit after decompression', async () => {
  const response = await fetch(`${getTestContext().publicUrl}/auth/code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(' '.repeat(10_000_000)),
  });

  expect(response.status).toBe(413);
});

it.each([
  ['/orders?limit=50', 200],
  ['/orders?limit=51', 400],
  ['/admin/brands?perPage=100&page=400', 200],
  ['/admin/brands?perPage=101', 400],
  ['/admin/brands?page=401', 400],
  ['/stores/%E0%A4%A', 400],
  ['/media/%00', 404],
])('responds to %s with %i', async (url, status) => {
  const client = await createAdminClient();

  expect((await client.get(url)).status).toBe(status);
});

it.each([
  [99, 200],
  [100, 400],
])('responds to a qty of %i with %i', async (qty, status) => {
  const { client, lineA } = await createOrderingFixture();

  expect((await client.put(`/cart/lines/${lineA.variantId}`).send({ qty })).status).toBe(status);
});

it.each([{ Range: 'bytes=999-' }, { 'If-Match': '"other"' }])(
  'refuses a media request with %o by an uncacheable 400',
  async headers => {
    await writeFile(join(getTestContext().mediaStorage.directory, 'photo.webp'), 'content');

    const response = await createSignedOutClient().get('/media/photo.webp').set(headers);

    expect([response.status, response.get('Cache-Control')]).toEqual([400, 'no-store']);
  },
);

it.each([
  { trustedProxyCount: 1, forwardedFor: '203.0.113.2', status: 422 },
  { trustedProxyCount: 1, forwardedFor: '203.0.113.2, 203.0.113.1', status: 429 },
  { trustedProxyCount: 0, forwardedFor: '203.0.113.2', status: 429 },
])(
  'responds $status to $forwardedFor behind $trustedProxyCount proxies once 203.0.113.1 is rate limited',
  async ({ trustedProxyCount, forwardedFor, status }) => {
    const app = createApp({ ...getTestContext(), trustedProxyCount });
    const verifyCode = address =>
      supertest(app)
        .post('/auth/verify')
        .set('X-Forwarded-For', address)
        .send({ recipient: 'ana@example.com', code: '000000' });
    await verifyCode('203.0.113.1');
    await getTestContext().db.update(rateLimits).set({ points: 900 });

    expect((await verifyCode(forwardedFor)).status).toBe(status);
  },
);
