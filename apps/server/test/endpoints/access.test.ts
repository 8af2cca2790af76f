import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createAdminClient,
  createShopperClient,
  createSignedOutClient,
  createStaffClient,
} from '../clients';
import { createStore } from '../helpers/catalog';
import { useTestServer } from '../useTestServer';
import { EXPECTED_ACCESS } from './expectedAccess';
import { ENDPOINTS, getEndpointName, sendRequest } from './requests';

useTestServer();

const REFUSAL_CODES = ['UNAUTHENTICATED', 'SIGNATURE_INVALID', 'FORBIDDEN'];

/** These endpoints check their signature or API key after validation, so they need valid fields. */
const INTEGRATION_FIELDS = {
  'POST /payment-callbacks': { paymentId: randomUUID(), status: 'paid', amountCentavos: 100 },
  'POST /parking-gate/entries': { ticketNo: 'PK300001', entryAt: '2027-01-08T10:00:00+08:00' },
  'POST /parking-gate/exits': { ticketNo: 'PK300001' },
  'GET /data-exports/:userId': { signature: 'unsigned' },
};

function findEndpoints(value) {
  if (value?.method && value?.path) return [value];
  return value?.constructor === Object ? Object.values(value).flatMap(findEndpoints) : [];
}

/** Returns the status with which `client` is refused, or `allowed` for any other response. */
async function getAccess(client, endpointName: string) {
  const pathFields = [...endpointName.matchAll(/:(\w+)/g)].map(([, name]) => [name, randomUUID()]);
  const input = { ...Object.fromEntries(pathFields), ...INTEGRATION_FIELDS[endpointName] };
  const { status, body } = await sendRequest(client, endpointName, input);
  return REFUSAL_CODES.includes(body.code) || status >= 500 ? status : 'allowed';
}

it('registers a route for every endpoint of the contracts', () => {
  const modules = import.meta.glob(
    ['../../../../packages/core/src/contracts/**/*.ts', '!**/*.test.ts'],
    { eager: true },
  );
  const endpoints = Object.values(modules).flatMap(Object.values).flatMap(findEndpoints);

  expect(new Set(Object.keys(ENDPOINTS))).toEqual(new Set(endpoints.map(getEndpointName)));
});

it('has a row in EXPECTED_ACCESS for every route', () => {
  expect(Object.keys(EXPECTED_ACCESS).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

it.each(Object.entries(EXPECTED_ACCESS))('restricts %s', async (endpointName, expectedAccess) => {
  const store = await createStore();

  expect({
    signedOut: await getAccess(createSignedOutClient(), endpointName),
    shopper: await getAccess(await createShopperClient(), endpointName),
    staff: await getAccess(await createStaffClient(store.id), endpointName),
    admin: await getAccess(await createAdminClient(), endpointName),
  }).toEqual(expectedAccess);
});
