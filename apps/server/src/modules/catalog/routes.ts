import { catalogEndpoints } from '@pasyal/core/contracts/catalog';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getProduct } from './getProduct';
import { getStore } from './getStore';
import { listInstallmentPlans } from './installmentPlans';
import { listStores } from './listStores';
import { listProducts } from './listProducts';

export const catalogRoutes: Route[] = [
  defineRoute(catalogEndpoints.listStores, ({ context, input }) => listStores(context, input)),
  defineRoute(catalogEndpoints.getStore, ({ context, input }) => getStore(context, input.storeId)),
  defineRoute(catalogEndpoints.listProducts, ({ context, input }) => listProducts(context, input)),
  defineRoute(catalogEndpoints.getProduct, ({ context, input }) =>
    getProduct(context, input.productId),
  ),
  defineRoute(catalogEndpoints.listInstallmentPlans, ({ context }) =>
    listInstallmentPlans(context.db),
  ),
];
