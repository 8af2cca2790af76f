import { cartEndpoints } from '@pasyal/core/contracts/carts';
import { defineRoute, type Route } from '../../http/defineRoute';
import { clearCart, setCartLine, updateCart } from './editCart';
import { listDiscountOptions } from './listDiscountOptions';
import { getCart } from './priceCart';

export const cartRoutes: Route[] = [
  defineRoute(cartEndpoints.getCart, ({ context, user }) => getCart(context, user.id)),
  defineRoute(cartEndpoints.setCartLine, ({ context, user, input }) =>
    setCartLine(context, user.id, input),
  ),
  defineRoute(cartEndpoints.updateCart, ({ context, user, input }) =>
    updateCart(context, user.id, input),
  ),
  defineRoute(cartEndpoints.clearCart, ({ context, user }) => clearCart(context, user.id)),
  defineRoute(cartEndpoints.listDiscountOptions, ({ context, user }) =>
    listDiscountOptions(context, user.id),
  ),
];
