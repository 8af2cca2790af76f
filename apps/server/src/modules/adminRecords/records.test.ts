import { adminBrandEndpoints } from '@pasyal/core/contracts/admin/brands';
import {
  adminCommunityEndpoints,
  adminPostEndpoints,
} from '@pasyal/core/contracts/admin/communities';
import { adminCouponEndpoints } from '@pasyal/core/contracts/admin/coupons';
import { adminEventEndpoints } from '@pasyal/core/contracts/admin/events';
import { adminInstallmentPlanEndpoints } from '@pasyal/core/contracts/admin/installmentPlans';
import {
  adminLoyaltyCardEndpoints,
  adminMemberOfferEndpoints,
} from '@pasyal/core/contracts/admin/loyalty';
import { adminMallEndpoints } from '@pasyal/core/contracts/admin/malls';
import { adminParkingTicketEndpoints } from '@pasyal/core/contracts/admin/parkingTickets';
import { adminProductEndpoints } from '@pasyal/core/contracts/admin/products';
import { adminPromoEndpoints } from '@pasyal/core/contracts/admin/promos';
import { adminStaffEndpoints } from '@pasyal/core/contracts/admin/staff';
import { adminStoreEndpoints } from '@pasyal/core/contracts/admin/stores';
import { adminVoucherEndpoints } from '@pasyal/core/contracts/admin/vouchers';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAdminClient, type TestClient } from '../../../test/clients';
import { createBrand, createMall, createStore } from '../../../test/helpers/catalog';
import { createCommunity } from '../../../test/helpers/communities';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

const HOURS = { openTime: '10:00', closeTime: '22:00' };

const RESOURCES = [
  {
    endpoints: adminMallEndpoints,
    buildValues: () => ({
      name: 'Pasyal Parañaque',
      city: 'Parañaque',
      region: 'Metro Manila',
      lat: 14.48,
      lng: 121.02,
      ...HOURS,
      fullService: true,
      roadDistanceFactor: 1.3,
      maxDeliveryKm: 30,
      parkingEnabled: true,
      parkingBaseFeeCentavos: 5_000,
      parkingBaseHours: 3,
      parkingHourlyFeeCentavos: 2_000,
    }),
    edit: { maxDeliveryKm: 20 },
    q: 'paranaque',
  },
  {
    endpoints: adminBrandEndpoints,
    buildValues: () => ({ name: 'Hurno Pizza', color: '#991B1B' }),
    edit: { tagline: 'Pizza' },
    q: 'pizza hurno',
  },
  {
    endpoints: adminStoreEndpoints,
    buildValues: async () => ({
      mallId: (await createMall()).id,
      brandId: (await createBrand({ name: 'Hurno Pizza' })).id,
      category: 'food',
      ...HOURS,
      active: true,
    }),
    edit: { active: false },
    q: 'hurno',
  },
  {
    endpoints: adminProductEndpoints,
    buildValues: async () => ({
      storeId: (await createStore()).id,
      name: 'Chicken Adobo',
      variants: [{ sku: 'ADOBO', priceCentavos: 21_900, stock: 5 }],
    }),
    edit: { section: 'Mains' },
    q: 'ado',
  },
  {
    endpoints: adminInstallmentPlanEndpoints,
    buildValues: () => ({ months: 6, interestPct: 3, minAmountCentavos: 300_000 }),
    edit: { interestPct: 4.35 },
    q: '6 months',
  },
  {
    endpoints: adminPromoEndpoints,
    buildValues: () => ({
      kind: 'sale',
      title: 'Payday Sale',
      body: 'Three days only',
      color: '#1E3A8A',
      startDate: '2027-01-15',
      endDate: '2027-01-17',
    }),
    edit: { endDate: '2027-01-18' },
    q: 'payday',
  },
  {
    endpoints: adminCouponEndpoints,
    buildValues: async () => ({
      brandId: (await createBrand()).id,
      category: 'dining',
      subject: 'your meal',
      discountPct: 30,
      maxDiscountCentavos: 20_000,
      validFrom: '2027-01-01',
      validTo: '2027-01-31',
      totalQty: 100,
    }),
    edit: { validTo: '2027-02-28' },
    q: 'meal',
  },
  {
    endpoints: adminVoucherEndpoints,
    buildValues: () => ({
      code: 'SULIT100',
      title: 'Payday treat',
      discountCentavos: 10_000,
      minSpend: 0,
      validTo: '2027-01-31',
      perUserLimit: 1,
    }),
    edit: { perUserLimit: 2 },
    q: 'sulit',
  },
  {
    endpoints: adminLoyaltyCardEndpoints,
    buildValues: () => ({ cardNumber: '7000 0000 0000 0005' }),
    edit: { holderName: 'Maria Santos' },
    q: '7000 00',
  },
  {
    endpoints: adminMemberOfferEndpoints,
    buildValues: async () => ({
      brandId: (await createBrand()).id,
      title: 'Free drink',
      validTo: '2027-01-31',
    }),
    edit: { terms: 'Dine-in only' },
    q: 'drink',
  },
  {
    endpoints: adminEventEndpoints,
    buildValues: async () => ({
      mallId: (await createMall()).id,
      title: 'Fun Run',
      venue: 'Bay Walk',
      startsAt: '2027-01-16T05:00:00+08:00',
      capacity: 100,
    }),
    edit: { startsAt: '2027-01-17T21:00:00.000Z' },
    q: 'run',
  },
  {
    endpoints: adminCommunityEndpoints,
    buildValues: () => ({ name: 'Run Club' }),
    edit: { description: 'Sunday runs' },
    q: 'club',
  },
  {
    endpoints: adminPostEndpoints,
    buildValues: async () => ({
      communityId: (await createCommunity()).id,
      body: 'See you on Sunday',
    }),
    edit: { exclusive: true },
    q: 'sunday',
  },
  {
    endpoints: adminParkingTicketEndpoints,
    buildValues: async () => ({
      mallId: (await createMall()).id,
      ticketNo: 'bc-1042',
      entryAt: '2027-01-08T09:00:00+08:00',
    }),
    edit: { ticketNo: 'BC1043' },
    q: 'bc 10',
  },
  {
    endpoints: adminStaffEndpoints,
    buildValues: async () => ({
      name: 'Jun Cruz',
      authId: '0918 555 0101',
      role: 'staff',
      storeId: (await createStore()).id,
    }),
    edit: { name: 'Jun dela Cruz' },
    q: '0918 555',
  },
];

describe.each(RESOURCES)('$endpoints.list.path', ({ endpoints, buildValues, edit, q }) => {
  const { path } = endpoints.list;
  let values: object;
  let id: string;

  beforeEach(async () => {
    const fields = await buildValues();
    ({ id } = (await admin.post(path).send(fields).expect(200)).body);
    values = { ...fields, version: (await admin.get(`${path}/${id}`)).body.version };
  });

  it('returns a new record in the shape of the contract', async () => {
    const { body } = await admin.get(`${path}/${id}`);

    expect(endpoints.get.response.parse(body)).toEqual(body);
  });

  it('lists a record that matches q', async () => {
    const { body } = await admin.get(path).query({ q });

    expect(endpoints.list.response.parse(body).items).toMatchObject([{ id }]);
  });

  it('treats the symbols in q as text', async () => {
    const { body } = await admin.get(path).query({ q: "%_\\' & :*" });

    expect(body.items).toEqual([]);
  });

  it('saves an edit', async () => {
    await admin.put(`${path}/${id}`).send({ ...values, ...edit });

    expect((await admin.get(`${path}/${id}`)).body).toMatchObject(edit);
  });

  it('returns NOT_FOUND for a deleted record', async () => {
    await admin.delete(`${path}/${id}`);

    expect((await admin.get(`${path}/${id}`)).body.code).toBe('NOT_FOUND');
  });

  it('refuses to edit a deleted record', async () => {
    await admin.delete(`${path}/${id}`);

    expect((await admin.put(`${path}/${id}`).send(values)).body.code).toBe('NOT_FOUND');
  });

  it('audits every change', async () => {
    await admin.put(`${path}/${id}`).send({ ...values, ...edit });
    await admin.delete(`${path}/${id}`);

    const { body } = await admin.get('/admin/audit-entries').query({ recordId: id });

    expect(body.items.map(entry => entry.action)).toEqual([
      'create',
      'update',
      expect.stringMatching(/^(delete|archive)$/),
    ]);
  });
});
