import { and, eq } from 'drizzle-orm';
import { getOnlyRow, type Transaction } from '../../src/db/database';
import { brands, stores } from '../../src/db/schema/catalog';
import type { MallRow } from '../../src/db/schema/malls';
import { addresses, users, type UserRow } from '../../src/db/schema/users';
import { findOrCreateUser } from '../../src/modules/auth/signIn';
import { TEST_LOGINS, TEST_SHOPPER } from '../testLogins';
import type { SeedContext } from './SeedContext';

const KM_PER_LONGITUDE_DEGREE_IN_MANILA = 107.63;

const SHOPPER_ADDRESSES = [
  {
    distanceKm: 5,
    label: 'Home',
    line: '18 Sampaguita St',
    barangay: 'San Antonio',
    city: 'Makati',
    isDefault: true,
  },
  {
    distanceKm: 8,
    label: 'Work',
    unit: '21F Narra Tower',
    line: '5th Ave',
    barangay: 'Fort Bonifacio',
    city: 'Taguig',
  },
  {
    distanceKm: 12,
    label: 'Family',
    line: '7 Ilang-Ilang St',
    barangay: 'Santa Ana',
    city: 'Pateros',
    landmark: 'Green gate beside the chapel',
  },
];

export async function seedShopper(tx: Transaction, mainMall: MallRow, now: Date): Promise<UserRow> {
  const { authId, name } = TEST_SHOPPER;
  const shopper = getOnlyRow(
    await tx.insert(users).values({ authId, name, phone: authId, createdAt: now }).returning(),
  );
  await tx.insert(addresses).values(
    SHOPPER_ADDRESSES.map(({ distanceKm, ...address }) => ({
      ...address,
      userId: shopper.id,
      lat: mainMall.lat,
      lng:
        mainMall.lng + distanceKm / mainMall.roadDistanceFactor / KM_PER_LONGITUDE_DEGREE_IN_MANILA,
    })),
  );
  return shopper;
}

async function getStoreId({ tx, mainMall }: SeedContext, brandName: string): Promise<string> {
  const rows = await tx
    .select({ id: stores.id })
    .from(stores)
    .innerJoin(brands, eq(brands.id, stores.brandId))
    .where(and(eq(stores.mallId, mainMall.id), eq(brands.name, brandName)));
  return getOnlyRow(rows).id;
}

/** Creates the staff and admin test logins. */
export async function seedOperators(context: SeedContext): Promise<void> {
  const { tx, now } = context;
  for (const { authId, name, role, brandName } of TEST_LOGINS.filter(
    login => login !== TEST_SHOPPER,
  )) {
    const user = await findOrCreateUser(tx, authId, now);
    const storeId = brandName ? await getStoreId(context, brandName) : null;
    await tx.update(users).set({ name, role, storeId }).where(eq(users.id, user.id));
  }
}
