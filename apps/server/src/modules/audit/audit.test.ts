import { beforeEach, expect, it } from 'vitest';
import { createAdminClient, type TestClient } from '../../../test/clients';
import { createBrand, createMall, createStore } from '../../../test/helpers/catalog';
import { createEvent, createRegistration } from '../../../test/helpers/events';
import { createLoyaltyCard } from '../../../test/helpers/loyalty';
import { updateUser } from '../../../test/helpers/users';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function listEntries(query = {}) {
  return (await admin.get('/admin/audit-entries').query(query)).body.items;
}

it('records who changed which field', async () => {
  await updateUser(admin.user.id, { name: 'Ana Reyes' });
  const brand = await createBrand({ name: 'Hurno' });

  await admin.put(`/admin/brands/${brand.id}`).send({ ...brand, name: 'Hurno Pizza' });

  expect(await listEntries()).toEqual([
    {
      id: expect.any(String),
      actorName: 'Ana Reyes',
      action: 'update',
      resource: 'brands',
      recordId: brand.id,
      recordLabel: 'Hurno Pizza',
      changes: { name: { from: 'Hurno', to: 'Hurno Pizza' } },
      createdAt: '2027-01-08T04:00:00.000Z',
    },
  ]);
});

it('records nothing for a save without changes', async () => {
  const brand = await createBrand();

  await admin.put(`/admin/brands/${brand.id}`).send(brand).expect(200);

  expect(await listEntries()).toEqual([]);
});

it('records nothing for a refused change', async () => {
  await admin.delete(`/admin/malls/${(await createStore()).mallId}`).expect(409);

  expect(await listEntries()).toEqual([]);
});

it('finds entries by the record label', async () => {
  await admin.post('/admin/communities').send({ name: 'Run Club' });
  await admin.post('/admin/communities').send({ name: 'Pet Parents' });

  expect(await listEntries({ q: 'pet' })).toMatchObject([{ recordLabel: 'Pet Parents' }]);
});

it('finds entries by the name of a staff member', async () => {
  await admin
    .post('/admin/staff')
    .send({ name: 'Jun Cruz', authId: 'jun@example.com', role: 'admin' });
  await admin
    .post('/admin/staff')
    .send({ name: 'Lea Tan', authId: 'lea@example.com', role: 'admin' });

  expect(await listEntries({ q: 'cruz' })).toMatchObject([{ recordLabel: 'Jun Cruz' }]);
});

it('omits the values of a card holder', async () => {
  const card = await createLoyaltyCard({
    cardNumber: '7000000000000005',
    holderName: 'Maria Santos',
  });

  await admin.put(`/admin/loyalty-cards/${card.id}`).send({ holderName: 'Maria Cruz' });

  expect(await listEntries()).toMatchObject([
    { recordLabel: 'Card ending in 0005', changes: { holderName: { from: null, to: null } } },
  ]);
});

it('omits the name of a registrant', async () => {
  const event = await createEvent({ title: 'Fun Run' });
  const { ticketCode } = await createRegistration({
    eventId: event.id,
    userId: admin.user.id,
    name: 'Maria Santos',
  });

  await admin.post(`/admin/events/${event.id}/check-ins`).send({ ticketCode });

  const [{ recordLabel, changes }] = await listEntries();
  expect({ recordLabel, changes }).toEqual({
    recordLabel: 'Fun Run',
    changes: { headcount: { from: null, to: 1 } },
  });
});

it('omits the value of a gate key', async () => {
  await admin.post(`/admin/malls/${(await createMall()).id}/gate-key`);

  expect((await listEntries())[0].changes).toEqual({ gateKey: { from: null, to: null } });
});

it('holds no name of a staff member whose account was anonymized', async () => {
  const { body } = await admin
    .post('/admin/staff')
    .send({ name: 'Jun Cruz', authId: 'jun@example.com', role: 'admin' });

  await updateUser(body.id, { name: null, anonymizedAt: new Date() });

  expect(await listEntries()).toMatchObject([
    { recordLabel: 'Staff account', changes: { name: { from: null, to: null } } },
  ]);
});
