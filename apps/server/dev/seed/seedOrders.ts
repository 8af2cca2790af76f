import type { OrderMode, PaymentMethod, StoreCategory } from '@pasyal/core/contracts/enums';
import { addLocalDays, getInstant, getLocalDate } from '@pasyal/core/rules/manilaTime';
import { isOpenAt } from '@pasyal/core/rules/storeHours';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/db/database';
import type { MallRow } from '../../src/db/schema/malls';
import { orderLines, orders, statusEvents, subOrders } from '../../src/db/schema/orders';
import { payments, refunds } from '../../src/db/schema/payments';
import { addresses, users, type UserRow } from '../../src/db/schema/users';
import { requireFound } from '../../src/errors';
import { buildOrderRows, type DemoOrder, type FinalStatus } from './orders/buildOrderRows';
import { insertInBulk } from './orders/insertInBulk';
import { listStoresWithItems, type StoreWithItems } from './orders/listStoresWithItems';
import { SeededRandom } from './orders/SeededRandom';
import type { SeedContext } from './SeedContext';

const DAY_COUNT = 28;
/** From Sunday. */
const ORDER_COUNTS_BY_WEEKDAY = [46, 24, 26, 28, 30, 42, 52];
const FIRST_NAMES = ['Bea', 'Miguel', 'Andrea', 'Paolo', 'Camille', 'Enzo', 'Liza', 'Rafael'];
const LAST_NAMES = ['Santos', 'Reyes', 'Cruz', 'Bautista', 'Ocampo', 'Mendoza', 'Tan', 'Aquino'];

/** Without gadgets, where a single sale would outweigh the rest of its day. */
const CATEGORIES: StoreCategory[] = ['food', 'grocery', 'essentials', 'fashion'];

// A value that is repeated in these lists is picked more often.
const ORDER_HOURS = [8, 9, 10, 11, 11, 12, 12, 12, 13, 14, 15, 16, 17, 17, 18, 18, 18, 20];
const PICKUP_METHODS: PaymentMethod[] = ['wallet', 'wallet', 'wallet', 'card', 'card', 'banking'];
const DELIVERY_METHODS: PaymentMethod[] = [...PICKUP_METHODS, 'cod', 'cod'];

/** Days ago, mode, payment method, the stores' categories, and the last store's status. */
const SHOPPER_ORDERS: [number, OrderMode, PaymentMethod, StoreCategory[], FinalStatus][] = [
  [3, 'delivery', 'wallet', ['grocery', 'essentials', 'essentials'], 'completed'],
  [6, 'delivery', 'wallet', ['food', 'food'], 'rejected'],
  [11, 'pickup', 'card', ['fashion'], 'completed'],
  [17, 'delivery', 'cod', ['food', 'food'], 'completed'],
  [24, 'pickup', 'banking', ['gadgets'], 'cancelled'],
];

interface OrderSeedContext extends SeedContext {
  random: SeededRandom;
  stores: StoreWithItems[];
}

function generateOrderNumber(random: SeededRandom): string {
  const pickDigit = (): number => random.nextInteger(2, 9);
  const pickLetter = (): string => random.pickOne([...'ABCDEFGHJKMNPQRSTVWXYZ']);
  return [pickDigit(), pickLetter(), pickLetter(), pickLetter(), pickLetter(), pickDigit()].join(
    '',
  );
}

function buildGroup(
  random: SeededRandom,
  { store, items }: StoreWithItems,
  status: FinalStatus,
): DemoOrder['groups'][number] {
  const maxCount = ['fashion', 'gadgets'].includes(store.category) ? 1 : 3;
  const lines = random
    .pickSome(items, maxCount)
    .map(item => ({ ...item, qty: random.nextInteger(1, Math.min(2, maxCount)) }));
  return { storeId: store.id, status, lines };
}

function buildAddress(random: SeededRandom, mall: MallRow): DemoOrder['address'] {
  return {
    label: 'Home',
    unit: '',
    line: `${random.nextInteger(1, 240)} ${random.pickOne(['Narra', 'Molave', 'Mabini', 'Rizal'])} St`,
    barangay: random.pickOne(['Poblacion', 'San Isidro', 'San Roque', 'Santo Niño']),
    city: mall.city,
    landmark: '',
    lat: mall.lat + random.nextInteger(-50, 50) / 1_000,
    lng: mall.lng + random.nextInteger(5, 50) / 1_000,
  };
}

function buildRandomOrder(
  context: OrderSeedContext,
  shoppers: UserRow[],
  localDate: string,
): DemoOrder {
  const { random, malls, mainMall } = context;
  const mall = random.pickOne([
    mainMall,
    mainMall,
    mainMall,
    ...malls.filter(({ fullService }) => fullService),
  ]);
  const createdAt = addMinutes(
    getInstant(localDate),
    random.pickOne(ORDER_HOURS) * 60 + random.nextInteger(0, 59),
  );
  const openStores = context.stores.filter(
    ({ store }) =>
      store.mallId === mall.id && CATEGORIES.includes(store.category) && isOpenAt(store, createdAt),
  );
  const isDelivery = random.nextInteger(1, 100) <= 70;
  const isCancelled = random.nextInteger(1, 100) <= 4;
  return {
    number: generateOrderNumber(random),
    user: random.pickOne(shoppers),
    mall,
    address: isDelivery ? buildAddress(random, mall) : null,
    paymentMethod: random.pickOne(isDelivery ? DELIVERY_METHODS : PICKUP_METHODS),
    createdAt,
    groups: random.pickSome(openStores, 2).map(store => {
      const storeStatus = random.nextInteger(1, 100) <= 4 ? 'rejected' : 'completed';
      return buildGroup(random, store, isCancelled ? 'cancelled' : storeStatus);
    }),
  };
}

async function buildOrderHistory(context: OrderSeedContext): Promise<DemoOrder[]> {
  const { tx, now, random } = context;
  const today = getLocalDate(now);
  const shopperValues = FIRST_NAMES.flatMap(firstName =>
    LAST_NAMES.map(lastName => `${firstName} ${lastName}`),
  ).map((name, index) => {
    const email = `${name.replace(' ', '.').toLowerCase()}@shopper.example`;
    const createdAt = getInstant(addLocalDays(today, -DAY_COUNT - index));
    return { authId: email, email, name, phone: `+63917555${3_000 + index}`, createdAt };
  });
  const shoppers = await tx.insert(users).values(shopperValues).returning();

  return Array.from({ length: DAY_COUNT }, (_, daysAgo) => addLocalDays(today, -daysAgo)).flatMap(
    localDate => {
      const length =
        (ORDER_COUNTS_BY_WEEKDAY[new Date(localDate).getUTCDay()] ?? 0) + random.nextInteger(-4, 4);
      return Array.from({ length }, () => buildRandomOrder(context, shoppers, localDate));
    },
  );
}

/** Returns the main mall's most popular store of each of `categories`, without repeating a store. */
function selectTopStores(
  { stores, mainMall }: OrderSeedContext,
  categories: StoreCategory[],
): StoreWithItems[] {
  const selectedStores: StoreWithItems[] = [];
  for (const category of categories) {
    const candidates = stores.filter(
      ({ store }) => store.mallId === mainMall.id && store.category === category,
    );
    const unusedStore = candidates.find(candidate => !selectedStores.includes(candidate));
    selectedStores.push(requireFound(unusedStore, `store of category ${category}`));
  }
  return selectedStores;
}

async function buildShopperOrders(context: OrderSeedContext): Promise<DemoOrder[]> {
  const { tx, now, random, shopper, mainMall } = context;
  const { id, userId, isDefault, ...address } = getOnlyRow(
    await tx
      .select()
      .from(addresses)
      .where(and(eq(addresses.userId, shopper.id), addresses.isDefault)),
  );
  return SHOPPER_ORDERS.map(([daysAgo, mode, paymentMethod, categories, lastStatus]) => ({
    number: generateOrderNumber(random),
    user: shopper,
    mall: mainMall,
    address: mode === 'delivery' ? address : null,
    paymentMethod,
    createdAt: addMinutes(
      getInstant(addLocalDays(getLocalDate(now), -daysAgo), '11:00'),
      random.nextInteger(0, 420),
    ),
    groups: selectTopStores(context, categories).map((store, index) =>
      buildGroup(random, store, index === categories.length - 1 ? lastStatus : 'completed'),
    ),
  }));
}

/** Creates four weeks of finished orders. One that would still be active at `now` is left out. */
export async function seedOrders(seedContext: SeedContext): Promise<void> {
  const { tx, now } = seedContext;
  const context = {
    ...seedContext,
    random: new SeededRandom(2027),
    stores: await listStoresWithItems(tx),
  };
  const demoOrders = [
    ...(await buildShopperOrders(context)),
    ...(await buildOrderHistory(context)),
  ];
  const rows = demoOrders
    .filter(
      (order, index) => demoOrders.findIndex(({ number }) => number === order.number) === index,
    )
    .map(buildOrderRows)
    .filter(({ events }) => events.every(event => event.createdAt <= now));

  await insertInBulk(
    tx,
    orders,
    rows.map(row => row.order),
  );
  await insertInBulk(
    tx,
    subOrders,
    rows.flatMap(row => row.subOrders),
  );
  await insertInBulk(
    tx,
    orderLines,
    rows.flatMap(row => row.lines),
  );
  await insertInBulk(
    tx,
    statusEvents,
    rows.flatMap(row => row.events),
  );
  await insertInBulk(
    tx,
    payments,
    rows.flatMap(row => row.payments),
  );
  await insertInBulk(
    tx,
    refunds,
    rows.flatMap(row => row.refunds),
  );
}
