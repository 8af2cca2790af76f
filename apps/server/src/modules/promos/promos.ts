import type { InputOf } from '@pasyal/core/contracts/endpoint';
import type { Page } from '@pasyal/core/contracts/fields';
import type { PromoDetail, promoEndpoints, PromoSummary } from '@pasyal/core/contracts/promos';
import { and, eq, gt, isNull, lte, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { buildJsonArray, selectJson } from '../../db/json';
import { createPage, matchLaterThanCursor } from '../../db/pagination';
import { malls } from '../../db/schema/malls';
import { promos } from '../../db/schema/promos';
import { requireFound } from '../../errors';

/** A banner or sale is listed this many days before it starts. News is listed from its start. */
const ANNOUNCEMENT_DAYS = 14;
const EXCERPT_LENGTH = 160;

const summaryColumns = {
  id: promos.id,
  mallId: promos.mallId,
  mallName: malls.name,
  kind: promos.kind,
  title: promos.title,
  excerpt: sql<string>`left(${promos.body}, ${EXCERPT_LENGTH})`,
  imageUrl: promos.imageUrl,
  color: promos.color,
  startsAt: promos.startsAt,
  endsAt: promos.endsAt,
};

const listedFrom = sql`${promos.startsAt} - make_interval(
  days => case when ${promos.kind} = 'news' then 0 else ${ANNOUNCEMENT_DAYS} end)`;

const isListed = and(
  lte(listedFrom, sql.placeholder('now')),
  gt(promos.endsAt, sql.placeholder('now')),
  isNull(malls.archivedAt),
);

function matchMall(mallId: Placeholder | string): SQL | undefined {
  return or(isNull(promos.mallId), eq(promos.mallId, mallId));
}

function serializePeriod(promo: {
  startsAt: Date;
  endsAt: Date;
}): Pick<PromoSummary, 'startsAt' | 'endsAt'> {
  return { startsAt: promo.startsAt.toISOString(), endsAt: promo.endsAt.toISOString() };
}

/** A mall's promos of `kind`, ending soonest first. Placeholders: `mallId`, `now`. */
export function buildFeaturedPromosJson(
  kind: PromoSummary['kind'],
  limit: number,
): SQL<PromoSummary[]> {
  return buildJsonArray(
    selectJson(summaryColumns)
      .from(promos)
      .leftJoin(malls, eq(malls.id, promos.mallId))
      .where(and(isListed, matchMall(sql.placeholder('mallId')), eq(promos.kind, kind)))
      .orderBy(promos.endsAt, promos.id)
      .limit(limit),
  );
}

export async function listPromos(
  { db, clock }: AppContext,
  { mallId, kind, cursor, limit }: InputOf<typeof promoEndpoints.listPromos>,
): Promise<Page<PromoSummary>> {
  const rows = await db
    .select(summaryColumns)
    .from(promos)
    .leftJoin(malls, eq(malls.id, promos.mallId))
    .where(
      and(
        isListed,
        mallId ? matchMall(mallId) : undefined,
        kind ? eq(promos.kind, kind) : undefined,
        matchLaterThanCursor(cursor, promos.endsAt, promos.id),
      ),
    )
    .orderBy(promos.endsAt, promos.id)
    .limit(limit + 1)
    .execute({ now: clock.now() });
  const summaries = rows.map(row => ({ ...row, ...serializePeriod(row) }));
  return createPage(summaries, limit, promo => [promo.endsAt, promo.id]);
}

export async function getPromo(db: Queryable, promoId: string): Promise<PromoDetail> {
  const [row] = await db
    .select({
      ...summaryColumns,
      body: promos.body,
      terms: promos.terms,
      permitNumber: promos.permitNumber,
      hasBrands: sql<boolean>`cardinality(${promos.brandIds}) > 0`,
    })
    .from(promos)
    .leftJoin(malls, eq(malls.id, promos.mallId))
    .where(and(eq(promos.id, promoId), isNull(malls.archivedAt)));
  const promo = requireFound(row, `promoId ${promoId}`);
  return { ...promo, ...serializePeriod(promo) };
}
