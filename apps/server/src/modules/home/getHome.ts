import type { ProductSummary } from '@pasyal/core/contracts/catalog';
import type { Home } from '@pasyal/core/contracts/home';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { notifications } from '../../db/schema/notifications';
import { requireFound } from '../../errors';
import { listProducts } from '../catalog/productSummaries';
import { listUpcomingEvents } from '../events/listEvents';
import { listFavoriteIds } from '../favorites/favorites';
import { serializeMall } from '../malls/malls';
import { findActiveOrder } from '../orders/findActiveOrder';
import { listFeaturedPromos } from '../promos/promos';
import { listFeaturedDeals } from '../promotions/deals';
import { listOpenRestaurants } from './listOpenRestaurants';

const BANNER_COUNT = 6;
const SALE_EVENT_COUNT = 4;
const POPULAR_PRODUCT_COUNT = 8;
/** More than POPULAR_PRODUCT_COUNT, because sold-out products are dropped after the query. */
const POPULAR_CANDIDATE_COUNT = 12;

const selectMallWithCounts = definePreparedQuery(db =>
  db
    .select({
      mall: malls,
      storeCount: db.$count(
        stores,
        and(
          eq(stores.mallId, sql.placeholder('mallId')),
          eq(stores.active, true),
          isNull(stores.archivedAt),
          sql`${stores.brandId} not in (select id from ${brands} where archived_at is not null)`,
        ),
      ),
      unreadNotificationCount: db.$count(
        notifications,
        and(eq(notifications.userId, sql.placeholder('userId')), isNull(notifications.readAt)),
      ),
    })
    .from(malls)
    .where(and(eq(malls.id, sql.placeholder('mallId')), isNull(malls.archivedAt)))
    .prepare('select_mall_with_counts'),
);

async function listPopularProducts(context: AppContext, mallId: string): Promise<ProductSummary[]> {
  const { items } = await listProducts(context, {
    mallId,
    sort: 'popular',
    limit: POPULAR_CANDIDATE_COUNT,
  });
  return items.filter(product => product.stock > 0).slice(0, POPULAR_PRODUCT_COUNT);
}

export async function getHome(context: AppContext, userId: string, mallId: string): Promise<Home> {
  const { db, clock } = context;
  const now = clock.now();
  const [
    [mallRow],
    promos,
    popularProducts,
    openRestaurants,
    deals,
    events,
    activeOrder,
    favoriteProductIds,
  ] = await Promise.all([
    selectMallWithCounts(db).execute({ mallId, userId }),
    listFeaturedPromos(context, mallId),
    listPopularProducts(context, mallId),
    listOpenRestaurants(context, mallId),
    listFeaturedDeals(db, { mallId, now }),
    listUpcomingEvents(db, { mallId, now }),
    findActiveOrder(db, userId),
    listFavoriteIds(db, userId),
  ]);
  const { mall, storeCount, unreadNotificationCount } = requireFound(mallRow, `mallId ${mallId}`);

  return {
    mall: serializeMall(mall),
    storeCount,
    unreadNotificationCount,
    banners: promos.filter(promo => promo.kind === 'banner').slice(0, BANNER_COUNT),
    saleEvents: promos.filter(promo => promo.kind === 'sale').slice(0, SALE_EVENT_COUNT),
    popularProducts,
    openRestaurants,
    deals,
    events,
    activeOrder,
    favoriteProductIds,
  };
}
