import { eq } from 'drizzle-orm';
import type { MallRow } from '../../src/db/schema/malls';
import { addresses, users, type AddressRow, type UserRow } from '../../src/db/schema/users';
import { issueToken } from '../../src/modules/auth/authTokens';
import { getNextSequenceNumber, insertRow } from '../insertRow';
import { getTestContext } from '../testServer';

const KM_PER_LATITUDE_DEGREE = 111.195;

export function createUser(overrides: Partial<UserRow> = {}) {
  const phone = `+63917${String(getNextSequenceNumber()).padStart(7, '0')}`;
  return insertRow(users, {
    authId: phone,
    phone,
    name: 'Test Shopper',
    createdAt: getTestContext().clock.now(),
    ...overrides,
  });
}

export function createToken(user: UserRow) {
  const { db, clock } = getTestContext();
  return issueToken(db, user, clock.now());
}

/** Creates the user's default address, `distanceKm` by road north of `mall`. */
export function createAddress({
  mall,
  distanceKm,
  ...overrides
}: { userId: string; mall: MallRow; distanceKm: number } & Partial<AddressRow>) {
  return insertRow(addresses, {
    label: 'Home',
    line: '18 Sampaguita St',
    barangay: 'San Antonio',
    city: 'Makati',
    lat: mall.lat + distanceKm / mall.roadDistanceFactor / KM_PER_LATITUDE_DEGREE,
    lng: mall.lng,
    isDefault: true,
    ...overrides,
  });
}

export async function updateUser(userId: string, changes: Partial<UserRow>) {
  await getTestContext().db.update(users).set(changes).where(eq(users.id, userId));
}
