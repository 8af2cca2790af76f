import type { Home } from '@pasyal/core/contracts/home';
import { getLocalTime } from '@pasyal/core/rules/manilaTime';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { brands, stores } from '../../db/schema/catalog';
import { malls } from '../../db/schema/malls';
import { notifications } from '../../db/schema/notifications';
import { requireFound } from '../../errors';
import { listProducts } from '../catalog/listProducts';
import { serializeStore } from '../catalog/storeSummaries';
import { upcomingEventsJson } from '../events/listEvents';
import { favoriteIdsJson } from '../favorites/favorites';
import { serializeMall } from '../malls/malls';
import { newestActiveOrderJson, serializeActiveOrder } from '../orders/activeOrders';
import { buildFeaturedPromosJson } from '../promos/promos';
import { buildFeaturedDealsJson } from '../promotions/deals';
import { openRestaurantsJson } from './openRestaurants';

const BANNER_COUNT = 6;
const SALE_EVENT_COUNT = 4;
const POPULAR_PRODUCT_COUNT = 8;

const selectHome = definePreparedQuery(db =>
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
      banners: buildFeaturedPromosJson('banner', BANNER_COUNT),
      saleEvents: buildFeaturedPromosJson('sale', SALE_EVENT_COUNT),
      openRestaurants: openRestaurantsJson,
      deals: buildFeaturedDealsJson(sql.placeholder('mallId')),
      events: upcomingEventsJson,
      activeOrders: newestActiveOrderJson,
      favoriteProductIds: favoriteIdsJson,
    })
    .from(malls)
    .where(and(eq(malls.id, sql.placeholder('mallId')), isNull(malls.archivedAt)))
    .prepare('select_home'),
);

export async function getHome(context: AppContext, userId: string, mallId: string): Promise<Home> {
  const now = context.clock.now();
  const [[row], popularProducts] = await Promise.all([
    selectHome(context.db).execute({ mallId, userId, now, localTime: getLocalTime(now) }),
    listProducts(context, { mallId, inStock: true, sort: 'popular', limit: POPULAR_PRODUCT_COUNT }),
  ]);
  const { mall, openRestaurants, activeOrders, ...sections } = requireFound(
    row,
    `mallId ${mallId}`,
  );

  return {
    mall: serializeMall(mall),
    popularProducts: popularProducts.items,
    openRestaurants: openRestaurants.map(store => serializeStore(store, now)),
    activeOrder: activeOrders[0] ? serializeActiveOrder(activeOrders[0]) : null,
    ...sections,
  };
}
