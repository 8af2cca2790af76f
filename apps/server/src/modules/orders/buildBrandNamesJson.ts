import { and, eq, type SQL } from 'drizzle-orm';
import { queryBuilder } from '../../db/database';
import { buildJsonArray } from '../../db/json';
import { brands, stores } from '../../db/schema/catalog';
import { orders, subOrders } from '../../db/schema/orders';

/** The brand of each sub-order that meets `condition`, for a query on `orders`. */
export function buildBrandNamesJson(condition?: SQL): SQL<string[]> {
  return buildJsonArray(
    queryBuilder
      .select({ item: brands.name })
      .from(subOrders)
      .innerJoin(stores, eq(stores.id, subOrders.storeId))
      .innerJoin(brands, eq(brands.id, stores.brandId))
      .where(and(eq(subOrders.orderId, orders.id), condition))
      .orderBy(subOrders.sortIndex),
  );
}
