import { addressEndpoints } from '@pasyal/core/contracts/addresses';
import { defineRoute, type Route } from '../../http/defineRoute';
import { createAddress, deleteAddress, listAddresses, updateAddress } from './addresses';

export const addressRoutes: Route[] = [
  defineRoute(addressEndpoints.listAddresses, ({ context, user, input }) =>
    listAddresses(context.db, user.id, input.mallId),
  ),
  defineRoute(addressEndpoints.createAddress, ({ context, user, input }) =>
    createAddress(context.db, user.id, input),
  ),
  defineRoute(addressEndpoints.updateAddress, ({ context, user, input }) =>
    updateAddress(context.db, user.id, input),
  ),
  defineRoute(addressEndpoints.deleteAddress, ({ context, user, input }) =>
    deleteAddress(context.db, user.id, input.addressId),
  ),
];
