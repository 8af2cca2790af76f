import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from './actions';
import { server } from './appServer';
import { createTestServices, renderSignedInApp } from './renderApp';

/** Creates Pasyal Bay City and a shopper there, with an address unless `distanceKm` is null. */
export async function createShopper({ distanceKm = 5, ...userOverrides } = {}) {
  const mall = await server.createMall({ name: 'Pasyal Bay City' });
  const user = await server.createUser({ preferredMallId: mall.id, ...userOverrides });
  if (distanceKm !== null) await server.createAddress({ userId: user.id, mall, distanceKm });
  return { ...user, mall };
}

/** Creates a product in a new store of the shopper's mall, and adds it to their cart. */
export async function addCartItem(
  shopper,
  { brandName = undefined, category = 'food', qty = 1, ...productOverrides } = {},
) {
  const store = await server.createStore({ mallId: shopper.mall.id, brandName, category });
  const product = await server.createProduct(store, productOverrides);
  await server.fillCart({ userId: shopper.id, lines: [{ variantId: product.variant.id, qty }] });
  return product;
}

/** Places and pays an order for the shopper's cart. `options` are those of `server.createOrder`. */
export function orderCart(shopper, options = {}) {
  return server.createOrder({ userId: shopper.id, lines: [], mode: 'delivery', ...options });
}

export async function openCart(shopper) {
  const services = await renderSignedInApp({ user: shopper, link: 'cart' });
  await screen.findByRole('button', { name: 'Checkout' });
  return services;
}

export async function openCheckout(shopper) {
  const services = await openCart(shopper);
  await pressButton('Checkout');
  await screen.findByRole('heading', { name: 'Checkout' });
  return services;
}

export async function openOrder(shopper, order, services = createTestServices()) {
  await renderSignedInApp({ user: shopper, services, link: `orders/${order.id}` });
  await screen.findByRole('button', { name: 'Receipt' });
}

/** Waits until the stored response cache contains `text`. */
export function waitUntilCached(services, text) {
  return waitFor(() => expect(services.storedItems.get('persist:api')).toContain(text));
}

export async function fillAddressFields() {
  await fillField('House number and street', '7 Narra St');
  await fillField('Barangay', 'Poblacion');
  await fillField('City', 'Makati');
}
