import { createBrand, createInstallmentPlan, createMall, createProduct } from '../helpers/catalog';
import { createCommunity, createPost } from '../helpers/communities';
import { createEvent } from '../helpers/events';
import { createLoyaltyCard, createMemberOffer } from '../helpers/loyalty';
import { createOrder } from '../helpers/orders';
import { createParkingTicket, payParkingTicket } from '../helpers/parking';
import { createPromo } from '../helpers/promos';
import { createCoupon, createVoucher } from '../helpers/promotions';
import { createAddress, createUser } from '../helpers/users';
import { createImportClient } from '../importFixtures';

/** Creates the record that a path parameter names, keyed by the path segment before it. */
const RECORD_FACTORIES = {
  addresses: ({ userId, mall }) => createAddress({ userId, mall, distanceKm: 2, isDefault: false }),
  brands: () => createBrand(),
  communities: () => createCommunity(),
  coupons: () => createCoupon(),
  events: ({ mall }) => createEvent({ mallId: mall.id }),
  favorites: ({ storeA }) => createProduct(storeA),
  imports: async () =>
    (await createImportClient('loyaltyCards')).previewFile(['Card number', '7000 1234 5678 9010']),
  'installment-plans': () => createInstallmentPlan(),
  lines: ({ lineA }) => ({ id: lineA.variantId }),
  'loyalty-cards': ({ userId }) => createLoyaltyCard({ userId }),
  malls: () => createMall(),
  'member-offers': () => createMemberOffer(),
  orders: ({ userId, lines }) => createOrder({ userId, lines }),
  'parking-tickets': () => createParkingTicket(),
  posts: async () => createPost({ communityId: (await createCommunity()).id }),
  products: ({ storeA }) => createProduct(storeA),
  promos: () => createPromo(),
  sessions: async ({ userId }) => ({
    id: (await payParkingTicket(await createParkingTicket(), { userId })).sessionId,
  }),
  staff: ({ storeB }) => createUser({ role: 'staff', storeId: storeB.id }),
  stores: ({ storeA }) => storeA,
  'sub-orders': async ({ lines }) => (await createOrder({ lines })).subOrders[0],
  variants: ({ lineA }) => ({ id: lineA.variantId }),
  vouchers: () => createVoucher(),
};

/** Returns `fields` with the ID of a real record for each parameter of `path` that it lacks. */
export async function addPathFields(path: string, fields: object, fixture) {
  const input = { ...fields };
  for (const [, segment, name] of path.matchAll(/([\w-]+)\/:(\w+)/g))
    input[name] ??= (await RECORD_FACTORIES[segment](fixture)).id;
  return input;
}
