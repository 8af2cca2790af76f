import { getStaffStore } from '../../src/modules/inventory/staffStore';
import { listInventoryItems } from '../../src/modules/inventory/inventoryItems';
import { getTestContext } from '../testServer';

export async function isStorePaused(storeId: string) {
  return (await getStaffStore(getTestContext().db, storeId)).paused;
}

export async function readInventoryItems(storeId: string) {
  const request = { q: '', soldOutOnly: false, limit: 50 };
  return (await listInventoryItems(getTestContext().db, storeId, request)).items;
}
