import type { ListedMall, Mall } from '@pasyal/core/contracts/malls';
import { calculateRoadDistanceKm, type Coordinates } from '@pasyal/core/rules/distance';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { malls, type MallRow } from '../../db/schema/malls';
import { requireFound } from '../../errors';

export function serializeMall(mall: MallRow): Mall {
  const {
    id,
    name,
    city,
    region,
    lat,
    lng,
    fullService,
    parkingEnabled,
    openTime,
    closeTime,
    deskPhone,
    imageUrl,
  } = mall;
  return {
    id,
    name,
    city,
    region,
    lat,
    lng,
    fullService,
    parkingEnabled,
    openTime,
    closeTime,
    deskPhone,
    imageUrl,
  };
}

/** Throws NOT_FOUND if `mallId` is unknown or archived. */
export async function getMall(db: Queryable, mallId: string): Promise<MallRow> {
  const [mall] = await db
    .select()
    .from(malls)
    .where(and(eq(malls.id, mallId), isNull(malls.archivedAt)));
  return requireFound(mall, `mallId ${mallId}`);
}

export async function listMalls(
  db: Queryable,
  { lat, lng }: Partial<Coordinates>,
): Promise<ListedMall[]> {
  const rows = await db.select().from(malls).where(isNull(malls.archivedAt)).orderBy(malls.name);
  if (lat === undefined || lng === undefined)
    return rows.map(mall => ({ ...serializeMall(mall), distanceKm: null }));
  return rows
    .map(mall => ({
      ...serializeMall(mall),
      distanceKm: calculateRoadDistanceKm(mall, { lat, lng }),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
