import { expect, it } from 'vitest';
import { createSignedOutClient } from '../test/clients';
import { createMall, createProduct, createStore } from '../test/helpers/catalog';
import { useTestServer } from '../test/useTestServer';
import { routes } from './routes';

useTestServer();

it('reports liveness at /health', async () => {
  expect((await createSignedOutClient().get('/health')).body).toEqual({ status: 'ok' });
});

it('documents every route in /openapi.json', async () => {
  const { body } = await createSignedOutClient().get('/openapi.json').expect(200);

  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(routes.length);
});

it('sends its own clock in the Date header', async () => {
  expect((await createSignedOutClient().get('/malls')).get('Date')).toBe(
    'Fri, 08 Jan 2027 04:00:00 GMT',
  );
});

it.each([
  ['gzip, deflate', 'gzip'],
  ['identity', undefined],
])('answers Accept-Encoding %s with Content-Encoding %s', async (acceptEncoding, expected) => {
  const store = await createStore(await createMall());
  const product = await createProduct(store, { description: 'a'.repeat(2_000) });

  const response = await createSignedOutClient()
    .get(`/products/${product.id}`)
    .set('Accept-Encoding', acceptEncoding);

  expect(response.get('Content-Encoding')).toBe(expected);
  expect(response.body.description).toHaveLength(2_000);
});

it('returns NOT_FOUND for an unknown path', async () => {
  expect((await createSignedOutClient().get('/unknown')).body.code).toBe('NOT_FOUND');
});

it('returns VALIDATION_FAILED for malformed JSON', async () => {
  const response = await createSignedOutClient()
    .post('/auth/code')
    .type('json')
    .send('{"recipient":');

  expect(response.body.code).toBe('VALIDATION_FAILED');
});

it('returns PAYLOAD_TOO_LARGE for a JSON body above 100 KiB', async () => {
  const response = await createSignedOutClient()
    .post('/auth/code')
    .send({ recipient: 'a'.repeat(100 * 1024) });

  expect(response.body.code).toBe('PAYLOAD_TOO_LARGE');
});
