import { inventoryEndpoints } from '@pasyal/core/contracts/inventory';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getInventoryItem, listInventoryItems, updateInventoryItem } from './inventoryItems';
import { getStaffStore, setStorePaused } from './staffStore';

export const inventoryRoutes: Route[] = [
  defineRoute(inventoryEndpoints.getStaffStore, ({ context, user }) =>
    getStaffStore(context.db, user.storeId),
  ),
  defineRoute(inventoryEndpoints.setStorePaused, ({ context, user, input }) =>
    setStorePaused(context.db, user.storeId, input.paused),
  ),
  defineRoute(inventoryEndpoints.listInventoryItems, ({ context, user, input }) =>
    listInventoryItems(context.db, user.storeId, input),
  ),
  defineRoute(inventoryEndpoints.getInventoryItem, ({ context, user, input }) =>
    getInventoryItem(context.db, user.storeId, input.variantId),
  ),
  defineRoute(inventoryEndpoints.updateInventoryItem, ({ context, user, input }) =>
    updateInventoryItem(context.db, user.storeId, input),
  ),
];
