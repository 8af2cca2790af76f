import { beforeEach, expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import { createMall } from '../../../test/helpers/catalog';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

beforeEach(async () => {
  await createMall({ name: 'Pasyal Makati', lat: 14.6, lng: 121 });
  await createMall({ name: 'Pasyal Clark', lat: 15.5, lng: 121 });
});

async function listMalls(query = {}) {
  const response = await createSignedOutClient().get('/malls').query(query);
  return response.body.map(mall => [mall.name, mall.distanceKm]);
}

it('sorts by name without coordinates', async () => {
  expect(await listMalls()).toEqual([
    ['Pasyal Clark', null],
    ['Pasyal Makati', null],
  ]);
});

it('sorts by road distance from the coordinates', async () => {
  expect(await listMalls({ lat: 14.5, lng: 121 })).toEqual([
    ['Pasyal Makati', 14.5],
    ['Pasyal Clark', 144.6],
  ]);
});

it('omits an archived mall', async () => {
  await createMall({ archivedAt: new Date() });

  expect(await listMalls()).toHaveLength(2);
});
