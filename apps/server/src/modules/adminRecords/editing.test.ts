import { beforeEach, describe, expect, it } from 'vitest';
import { createAdminClient, createSignedOutClient, type TestClient } from '../../../test/clients';
import { createBrand, createMall, createStore } from '../../../test/helpers/catalog';
import { setClock } from '../../../test/helpers/controls';
import { createLoyaltyCard, createLoyaltyEntry } from '../../../test/helpers/loyalty';
import { createParkingTicket } from '../../../test/helpers/parking';
import { createCoupon, createVoucher, getCoupon } from '../../../test/helpers/promotions';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

/** Saves the record at `path` as its form would, with `changes`. */
async function saveChanges(path: string, changes: object) {
  const { body } = await admin.get(path);
  return admin.put(path).send({ ...body, ...changes });
}

describe('brands', () => {
  it('refuses a color that is too light for white text', async () => {
    const response = await admin.post('/admin/brands').send({ name: 'Araw', color: '#F5C451' });

    expect(Object.keys(response.body.details.fields)).toEqual(['color']);
  });

  it('refuses a name that differs from another only in case', async () => {
    await createBrand({ name: 'Araw' });

    const response = await admin.post('/admin/brands').send({ name: 'ARAW', color: '#1E3A8A' });

    expect(response.body.details.fields).toEqual({ name: 'Another brand has this name' });
  });
});

describe('stores', () => {
  it('keeps a pause that began while the form was open', async () => {
    const path = `/admin/stores/${(await createStore({ paused: true })).id}`;

    await saveChanges(path, { location: 'Level 3', paused: false });

    expect((await admin.get(path)).body).toMatchObject({ location: 'Level 3', paused: true });
  });

  it('resumes a paused store', async () => {
    const path = `/admin/stores/${(await createStore({ paused: true })).id}`;

    await admin.put(`${path}/paused`).send({ paused: false });

    expect((await admin.get(path)).body.paused).toBe(false);
  });
});

describe('coupons', () => {
  it('keeps claims that were made while the form was open', async () => {
    const coupon = await createCoupon({ claimedQty: 5 });

    await saveChanges(`/admin/coupons/${coupon.id}`, { totalQty: 5, claimedQty: 0 });

    expect(await getCoupon(coupon.id)).toMatchObject({ totalQty: 5, claimedQty: 5 });
  });

  it.each([
    [{ totalQty: 4 }, { totalQty: 'Enter at least 5, the number already claimed' }],
    [
      { validFrom: '2027-02-01', validTo: '2027-01-31' },
      { validTo: 'Choose the first day or a later one' },
    ],
    [{ validFrom: '0000-01-01' }, { validFrom: 'Enter a year from 2000 to 2999' }],
  ])('refuses %j', async (changes, expectedFields) => {
    const coupon = await createCoupon({ claimedQty: 5 });

    const response = await saveChanges(`/admin/coupons/${coupon.id}`, changes);

    expect(response.body.details.fields).toEqual(expectedFields);
  });

  it.each([
    ['2027-01-08T23:59:59+08:00', 'scheduled'],
    ['2027-01-09T00:00:00+08:00', 'active'],
    ['2027-01-10T23:59:59+08:00', 'active'],
    ['2027-01-11T00:00:00+08:00', 'expired'],
  ])('at %s, lists a coupon for Jan 9 to 10 as %s', async (now, status) => {
    const { id } = await createCoupon();
    await saveChanges(`/admin/coupons/${id}`, { validFrom: '2027-01-09', validTo: '2027-01-10' });

    setClock(now);

    expect((await admin.get('/admin/coupons').query({ status })).body.items).toMatchObject([
      { id },
    ]);
  });
});

it('refuses a voucher code that differs from another only in case or spaces', async () => {
  await createVoucher({ code: 'SULIT100' });

  const response = await saveChanges(`/admin/vouchers/${(await createVoucher()).id}`, {
    code: 'sulit 100',
  });

  expect(response.body.details.fields).toEqual({ code: 'Another voucher has this code' });
});

describe('gate keys', () => {
  async function issueGateKey(mallId: string) {
    return (await admin.post(`/admin/malls/${mallId}/gate-key`)).body.gateKey;
  }

  function reportEntry(gateKey: string) {
    return createSignedOutClient()
      .post('/parking-gate/entries')
      .set('X-Api-Key', gateKey)
      .send({ ticketNo: 'BC1042', entryAt: '2027-01-08T11:00:00+08:00' });
  }

  it('issues a key that the gate endpoints accept', async () => {
    const gateKey = await issueGateKey((await createMall()).id);

    expect((await reportEntry(gateKey)).status).toBe(204);
  });

  it('voids the previous key', async () => {
    const mall = await createMall();
    const previousKey = await issueGateKey(mall.id);

    await issueGateKey(mall.id);

    expect((await reportEntry(previousKey)).body.code).toBe('UNAUTHENTICATED');
  });
});

describe('parking tickets', () => {
  it('refuses an entry time in the future', async () => {
    const ticket = await createParkingTicket();

    const response = await saveChanges(`/admin/parking-tickets/${ticket.id}`, {
      entryAt: '2027-01-08T12:01:00+08:00',
    });

    expect(response.body.details.fields).toEqual({ entryAt: 'Choose a time in the past' });
  });

  it('refuses the number of a ticket that is still open', async () => {
    const { mallId, ticketNo } = await createParkingTicket();

    const response = await admin
      .post('/admin/parking-tickets')
      .send({ mallId, ticketNo, entryAt: '2027-01-08T11:00:00+08:00' });

    expect(response.body.details.fields).toEqual({
      ticketNo: 'A vehicle with this ticket is still parked',
    });
  });

  it('records an exit', async () => {
    const path = `/admin/parking-tickets/${(await createParkingTicket()).id}`;

    await admin.post(`${path}/exit`);

    expect((await admin.get(path)).body.exitAt).toBe('2027-01-08T04:00:00.000Z');
  });
});

describe('loyalty cards', () => {
  let path: string;

  beforeEach(async () => {
    const card = await createLoyaltyCard({
      userId: admin.user.id,
      holderName: 'María Santos',
      holderPhone: '+639171234567',
      holderEmail: 'maria@example.com',
    });
    await createLoyaltyEntry({ cardId: card.id, points: 40 });
    path = `/admin/loyalty-cards/${card.id}`;
  });

  it.each(['santos maria', '0917 123 4567', 'Maria@example.com'])('finds a card by %s', async q => {
    expect((await admin.get('/admin/loyalty-cards').query({ q })).body.items).toHaveLength(1);
  });

  it('deducts points', async () => {
    await admin.post(`${path}/entries`).send({ points: -15, description: 'Redeemed' });

    expect((await admin.get(path)).body.pointsBalance).toBe(25);
  });

  it('accepts one of two concurrent deductions of the whole balance', async () => {
    const deductPoints = () =>
      admin.post(`${path}/entries`).send({ points: -40, description: 'Redeemed' });

    const responses = await Promise.all([deductPoints(), deductPoints()]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
  });

  it('unlinks a card', async () => {
    await admin.delete(`${path}/link`);

    expect((await admin.get(path)).body.linked).toBe(false);
  });
});
