import { expect } from '@playwright/test';
import { test } from '../support/adminTest';

const RECORD_FACTORIES = {
  malls: server => server.createMall(),
  brands: server => server.createBrand(),
  stores: server => server.createStore(),
  products: async server => server.createProduct(await server.createStore()),
  'installment-plans': server => server.createInstallmentPlan(),
  promos: async server => server.createPromo({ brandIds: [(await server.createBrand()).id] }),
  coupons: server => server.createCoupon(),
  vouchers: server => server.createVoucher(),
  'loyalty-cards': server => server.createLoyaltyCard(),
  'member-offers': server => server.createMemberOffer(),
  events: server => server.createEvent(),
  communities: server => server.createCommunity(),
  posts: async server => server.createPost({ communityId: (await server.createCommunity()).id }),
  'parking-tickets': server => server.createParkingTicket(),
  staff: async server =>
    server.createUser({ role: 'staff', storeId: (await server.createStore()).id }),
};

for (const [resource, createRecord] of Object.entries(RECORD_FACTORIES)) {
  test(`the ${resource} pages have no serious axe violation`, async ({ admin, server }) => {
    const { id } = await createRecord(server);
    await admin.signIn({ path: `/${resource}` });

    for (const path of [`/${resource}/create`, `/${resource}/${id}`, `/${resource}`]) {
      await admin.openPath(path);
      expect(await admin.getAccessibilityViolations(), path).toEqual([]);
    }
  });
}

test('the sign-in page has no serious axe violation', async ({ admin }) => {
  await admin.openPath('/login');

  expect(await admin.getAccessibilityViolations()).toEqual([]);
});

test('the guest list has no serious axe violation', async ({ admin, server }) => {
  const { id: eventId } = await server.createEvent();
  await server.createRegistration({ eventId, userId: (await server.createUser()).id });

  await admin.signIn({ path: `/events/${eventId}/show` });

  expect(await admin.getAccessibilityViolations()).toEqual([]);
});

test('the audit log has no serious axe violation', async ({ admin, server }) => {
  await admin.signIn({ path: `/stores/${(await server.createStore()).id}` });
  await admin.clickButton('Pause orders');
  await admin.waitForText('Resume orders');

  await admin.openPath('/audit-entries');

  expect(await admin.getAccessibilityViolations()).toEqual([]);
});

test('a confirmation dialog has no serious axe violation', async ({ admin, server }) => {
  await admin.signIn({ path: `/brands/${(await server.createBrand()).id}` });

  await admin.clickButton('Delete');

  expect(await admin.getAccessibilityViolations()).toEqual([]);
});
