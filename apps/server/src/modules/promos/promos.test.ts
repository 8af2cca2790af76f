import { expect, it } from 'vitest';
import { createSignedOutClient } from '../../../test/clients';
import { createMall } from '../../../test/helpers/catalog';
import { createPromo } from '../../../test/helpers/promos';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

async function getPage(query = {}) {
  return (await createSignedOutClient().get('/promos').query(query).expect(200)).body;
}

it("lists a mall's own promos with those of every mall", async () => {
  const mall = await createMall();
  await createPromo({ title: 'Own', mallId: mall.id, endsAt: new Date('2027-01-10') });
  await createPromo({ title: 'Every mall', endsAt: new Date('2027-01-11') });
  await createPromo({ mallId: (await createMall()).id });

  expect((await getPage({ mallId: mall.id })).items).toMatchObject([
    { title: 'Own' },
    { title: 'Every mall' },
  ]);
});

it('continues after the cursor', async () => {
  await createPromo({ endsAt: new Date('2027-01-10') });
  await createPromo({ title: 'Later', endsAt: new Date('2027-01-11') });
  const { nextCursor } = await getPage({ limit: 1 });

  expect((await getPage({ cursor: nextCursor })).items).toMatchObject([{ title: 'Later' }]);
});

it('filters by kind', async () => {
  await createPromo({ kind: 'sale' });
  await createPromo({ kind: 'news' });

  expect((await getPage({ kind: 'news' })).items).toMatchObject([{ kind: 'news' }]);
});

it.each([
  ['sale', '2027-01-22T12:00:00+08:00', 1],
  ['sale', '2027-01-22T12:00:01+08:00', 0],
  ['news', '2027-01-08T12:00:01+08:00', 0],
] as const)('lists a %s item that starts at %s %i times', async (kind, startsAt, expectedCount) => {
  await createPromo({ kind, startsAt: new Date(startsAt) });

  expect((await getPage()).items).toHaveLength(expectedCount);
});

it('omits an ended promo from the list', async () => {
  await createPromo({ endsAt: new Date('2027-01-07') });

  expect((await getPage()).items).toEqual([]);
});

it('returns the details of an ended promo', async () => {
  const promo = await createPromo({ endsAt: new Date('2027-01-07'), terms: 'One per customer.' });

  const response = await createSignedOutClient().get(`/promos/${promo.id}`);

  expect(response.body).toMatchObject({
    terms: 'One per customer.',
    endsAt: '2027-01-07T00:00:00.000Z',
  });
});

it('returns 404 for the promo of an archived mall', async () => {
  const mall = await createMall({ archivedAt: new Date() });
  const promo = await createPromo({ mallId: mall.id });

  expect((await createSignedOutClient().get(`/promos/${promo.id}`)).status).toBe(404);
});
