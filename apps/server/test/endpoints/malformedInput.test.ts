import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hashToken } from '../../src/randomCodes';
import { createAdminClient, createStaffClient } from '../clients';
import { updateMall } from '../helpers/catalog';
import { createOrderingFixture } from '../orderFixtures';
import { getTestContext } from '../testServer';
import { useTestServer } from '../useTestServer';
import { applyCorruption, listCorruptions } from './corruptions';
import { addPathFields } from './recordFactories';
import { ENDPOINTS } from './requests';
import { GATE_KEY, sendUncheckedRequest, serializeFields } from './sendUncheckedRequest';
import { snapshotDatabase } from './snapshotDatabase';
import { VALID_ADMIN_INPUTS } from './validAdminInputs';
import { VALID_INPUTS } from './validInputs';

useTestServer();

const SEED = 20270108;
const RANDOM_RUN_COUNT = 12;

const ENDPOINTS_WITH_FIELDS = Object.entries(ENDPOINTS).filter(
  ([, endpoint]) => Object.keys(endpoint.request.shape).length > 0,
);

async function createCaller({ access }, fixture) {
  if (access === 'admin') return createAdminClient();
  return access === 'staff' ? createStaffClient(fixture.storeA.id) : fixture.client;
}

/** Returns the endpoint's valid input, and a function that sends any input to the same rows. */
async function prepareEndpoint(endpointName: string, endpoint) {
  const fixture = await createOrderingFixture();
  await updateMall(fixture.mall.id, { gateKeyHash: hashToken(GATE_KEY) });
  const client = await createCaller(endpoint, fixture);
  const createFields = VALID_INPUTS[endpointName] ?? VALID_ADMIN_INPUTS[endpointName];
  const validInput = await addPathFields(endpoint.path, await createFields?.(fixture), fixture);
  const restoreDatabase = await snapshotDatabase();

  async function sendInput(input: object) {
    const response = await sendUncheckedRequest(client, endpoint, input);
    if (response.ok && endpoint.method !== 'get') await restoreDatabase();
    return response;
  }
  return { validInput, sendInput, existingIds: [fixture.mall.id, fixture.storeA.id] };
}

it.each(ENDPOINTS_WITH_FIELDS)(
  '%s never returns a 5xx for one corrupt field',
  async (name, endpoint) => {
    const { validInput, sendInput, existingIds } = await prepareEndpoint(name, endpoint);
    const validResponse = await sendInput(validInput);
    expect(validResponse.ok, `the valid input is refused: ${validResponse.text}`).toBe(true);
    const corruptions = listCorruptions(endpoint, validInput, existingIds);
    // Every corruption that passes validation is sent. The others are sampled, as are random values.
    const examples = corruptions
      .map(corruption => applyCorruption(validInput, corruption))
      .filter(input => endpoint.request.safeParse(serializeFields(endpoint, input)).success)
      .map(input => [input]);
    const randomCorruption = fc.record({
      path: fc.constantFrom(...corruptions.map(({ path }) => path)),
      value: fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.maxSafeInteger()),
    });
    const corruptInput = fc
      .oneof(fc.constantFrom(...corruptions), randomCorruption)
      .map(corruption => applyCorruption(validInput, corruption));

    await fc.assert(
      fc.asyncProperty(corruptInput, async input => {
        expect((await sendInput(input)).status).toBeLessThan(500);
      }),
      { seed: SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT, endOnFailure: true },
    );
  },
);

it.each([
  ['deeply nested JSON', '/admin/brands', {}, '['.repeat(40_000) + ']'.repeat(40_000)],
  ['a JSON scalar', '/admin/brands', {}, 'null'],
  ['invalid UTF-8', '/admin/brands', {}, Buffer.from([0x7b, 0xff, 0xfe, 0x7d])],
  ['an unknown charset', '/admin/brands', { 'Content-Type': 'application/json; charset=x' }, '{}'],
  ['an unknown encoding', '/admin/brands', { 'Content-Encoding': 'unknown' }, '{}'],
  ['corrupt gzip', '/admin/brands', { 'Content-Encoding': 'gzip' }, '{}'],
  ['a malformed Content-Type', '/admin/brands', { 'Content-Type': ';;;' }, '{}'],
  ['JSON in place of a file', '/media', {}, '{}'],
  ['multipart without a boundary', '/media', { 'Content-Type': 'multipart/form-data' }, 'a'],
  [
    'truncated multipart',
    '/media',
    { 'Content-Type': 'multipart/form-data; boundary=b' },
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\na',
  ],
])('returns 400 for %s', async (_description, path, headers, body) => {
  const { token } = await createAdminClient();

  const response = await fetch(getTestContext().publicUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });

  expect(response.status).toBe(400);
});
