import {
  MAX_ADDRESS_COUNT,
  type Address,
  type AddressFields,
  type ListedAddress,
} from '@pasyal/core/contracts/addresses';
import { calculateRoadDistanceKm } from '@pasyal/core/rules/distance';
import { and, desc, eq } from 'drizzle-orm';
import {
  getOnlyRow,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../../db/database';
import { addresses, type AddressRow } from '../../db/schema/users';
import { ApiError, requireFound } from '../../errors';
import { getMall } from '../malls/malls';
import { lockUser } from '../users/lockUser';

function serializeAddress({ userId, ...address }: AddressRow): Address {
  return address;
}

function selectAddresses(db: Queryable, userId: string): Promise<AddressRow[]> {
  return db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, userId))
    .orderBy(desc(addresses.isDefault), addresses.label, addresses.id);
}

/** Locks the user's row, so that concurrent writes keep the limit and the single default. */
async function lockAddresses(tx: Transaction, userId: string): Promise<AddressRow[]> {
  await lockUser(tx, userId);
  return selectAddresses(tx, userId);
}

function requireAddress(rows: AddressRow[], addressId: string): AddressRow {
  return requireFound(
    rows.find(row => row.id === addressId),
    `addressId ${addressId}`,
  );
}

async function clearDefault(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(addresses)
    .set({ isDefault: false })
    .where(and(eq(addresses.userId, userId), eq(addresses.isDefault, true)));
}

export async function listAddresses(
  db: Queryable,
  userId: string,
  mallId: string | undefined,
): Promise<ListedAddress[]> {
  const mall = mallId ? await getMall(db, mallId) : null;
  const rows = await selectAddresses(db, userId);
  return rows.map(row => ({
    ...serializeAddress(row),
    distanceKm: mall && calculateRoadDistanceKm(mall, row),
  }));
}

export function createAddress(
  db: Database,
  userId: string,
  fields: AddressFields,
): Promise<Address> {
  return runTransaction(db, async tx => {
    const addressCount = (await lockAddresses(tx, userId)).length;
    if (addressCount >= MAX_ADDRESS_COUNT)
      throw new ApiError('ADDRESS_LIMIT_REACHED', `userId ${userId} has ${addressCount} addresses`);
    if (fields.isDefault) await clearDefault(tx, userId);
    const rows = await tx
      .insert(addresses)
      .values({ ...fields, userId, isDefault: fields.isDefault || addressCount === 0 })
      .returning();
    return serializeAddress(getOnlyRow(rows));
  });
}

export function updateAddress(
  db: Database,
  userId: string,
  { addressId, ...fields }: AddressFields & { addressId: string },
): Promise<Address> {
  return runTransaction(db, async tx => {
    const address = requireAddress(await lockAddresses(tx, userId), addressId);
    if (fields.isDefault) await clearDefault(tx, userId);
    const rows = await tx
      .update(addresses)
      .set({ ...fields, isDefault: fields.isDefault || address.isDefault })
      .where(eq(addresses.id, addressId))
      .returning();
    return serializeAddress(getOnlyRow(rows));
  });
}

export function deleteAddress(db: Database, userId: string, addressId: string): Promise<void> {
  return runTransaction(db, async tx => {
    const rows = await lockAddresses(tx, userId);
    const address = requireAddress(rows, addressId);
    await tx.delete(addresses).where(eq(addresses.id, addressId));
    const nextDefault = rows.find(row => row !== address);
    if (address.isDefault && nextDefault)
      await tx.update(addresses).set({ isDefault: true }).where(eq(addresses.id, nextDefault.id));
  });
}
