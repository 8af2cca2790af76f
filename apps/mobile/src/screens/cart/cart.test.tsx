import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';
import { addCartItem, createShopper, fillAddressFields, openCart } from '../../../test/shopping';

useAppServer();

it('saves the last of several rapid quantity changes', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper, { name: 'Sisig' });
  await openCart(shopper);

  for (const action of ['Increase', 'Increase', 'Increase', 'Decrease'])
    fireEvent.press(screen.getByLabelText(`${action} Sisig`));

  expect(await screen.findByLabelText('Subtotal: ₱300.00')).toBeOnTheScreen();
});

it('rolls back a quantity that the server refuses', async () => {
  const shopper = await createShopper();
  const { storeId } = await addCartItem(shopper, { name: 'Sisig' });
  await openCart(shopper);
  await server.updateStore(storeId, { paused: true });

  await pressButton('Increase Sisig');
  expect(screen.getByText('₱200')).toBeOnTheScreen();

  await screen.findByText('This store isn’t taking orders right now.');
  expect(screen.getByText('₱100')).toBeOnTheScreen();
});

it("removes a paused store's lines after confirmation", async () => {
  const shopper = await createShopper();
  const { storeId } = await addCartItem(shopper, { brandName: 'Hurno' });
  await addCartItem(shopper);
  await server.updateStore(storeId, { paused: true });
  await openCart(shopper);

  await pressButton('Remove all from Hurno');
  await pressButton('Remove items');

  expect(await screen.findByLabelText('Subtotal: ₱100.00')).toBeOnTheScreen();
});

it('saves a note on a line', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper);
  await openCart(shopper);

  await pressButton(/Add a note/);
  await fillField('Your note', 'No chili');
  await pressButton('Save note');

  expect(await screen.findByText('No chili')).toBeOnTheScreen();
});

it('prices the delivery for another address', async () => {
  const shopper = await createShopper();
  const { id: userId, mall } = shopper;
  await server.createAddress({ userId, mall, distanceKm: 8, label: 'Work', isDefault: false });
  await addCartItem(shopper);
  await openCart(shopper);

  await pressButton('Change address');
  await pressControl('radio', /Work · 8.0 km/);

  expect(await screen.findByLabelText('Delivery fee: ₱109.00')).toBeOnTheScreen();
});

it('prices the delivery after a first address is added from the cart', async () => {
  const shopper = await createShopper({ distanceKm: null });
  await addCartItem(shopper);
  await renderSignedInApp({ user: shopper, link: 'cart' });

  await pressButton('Add address');
  await fillAddressFields();
  await pressButton('Use my location');
  await screen.findByText('Your rider will come here');
  await pressButton('Save address');

  expect(await screen.findByLabelText('Delivery fee: ₱59.00')).toBeOnTheScreen();
});

it('offers pickup for an address beyond the delivery range', async () => {
  const shopper = await createShopper({ distanceKm: 31 });
  await addCartItem(shopper);

  await openCart(shopper);

  expect(screen.getByText('Pasyal Bay City delivers up to 30 km.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick up today instead' })).toBeEnabled();
});

it('flags a line whose price has changed', async () => {
  const shopper = await createShopper();
  const { variant } = await addCartItem(shopper);
  await server.updateVariant(variant.id, { priceCentavos: 12_000 });

  await openCart(shopper);

  expect(screen.getByText('Price changed from ₱100 to ₱120')).toBeOnTheScreen();
});

it('flags a store that has closed', async () => {
  const shopper = await createShopper();
  const { storeId } = await addCartItem(shopper);
  await server.updateStore(storeId, { openTime: '17:00', closeTime: '23:00' });

  await openCart(shopper);

  expect(screen.getByText('Closed until 5:00 PM')).toBeOnTheScreen();
});

it('opens the product of a line with its variant selected', async () => {
  const shopper = await createShopper();
  const store = await server.createStore({ mallId: shopper.mall.id });
  const product = await server.createProduct(store, { name: 'Milk tea' });
  const variant = await server.createVariant(product, { name: 'Large', sortIndex: 1 });
  await server.fillCart({ userId: shopper.id, lines: [{ variantId: variant.id }] });
  await openCart(shopper);

  await pressButton('View Milk tea');

  expect(await screen.findByRole('radio', { name: /Large/ })).toBeChecked();
});

it('switches a next-day meal to pickup in one tap', async () => {
  const shopper = await createShopper({ distanceKm: 12 });
  await addCartItem(shopper, { category: 'food' });
  await openCart(shopper);

  await pressButton('Pick up today instead');

  expect(await screen.findByLabelText('Pickup: Free')).toBeOnTheScreen();
});

it('disables Checkout while a line is sold out', async () => {
  const shopper = await createShopper();
  const { variant } = await addCartItem(shopper);
  await server.updateVariant(variant.id, { stock: 0 });

  await openCart(shopper);

  expect(screen.getByText('Sold out')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

it('lowers a quantity above the stock to the stock in one tap', async () => {
  const shopper = await createShopper();
  const { variant } = await addCartItem(shopper, { name: 'Sisig', qty: 5 });
  await server.updateVariant(variant.id, { stock: 2 });
  await openCart(shopper);

  await pressButton('Decrease Sisig');

  expect(await screen.findByLabelText('Subtotal: ₱200.00')).toBeOnTheScreen();
});

it('applies a code from the voucher field', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper, { qty: 4 });
  await server.createVoucher({ code: 'HELLO50', discountCentavos: 5_000 });
  await openCart(shopper);

  await fillField('Voucher code', 'hello50');
  await pressButton('Add');

  expect(await screen.findByLabelText('Voucher: −₱50.00')).toBeOnTheScreen();
});

it('says why a voucher no longer applies', async () => {
  const shopper = await createShopper();
  await addCartItem(shopper, { name: 'Sisig', qty: 2 });
  const { id: voucherId } = await server.createVoucher({ code: 'HELLO50', minSpend: 15_000 });
  await server.createUserVoucher({ userId: shopper.id, voucherId });
  await server.fillCart({ userId: shopper.id, lines: [], voucherId });
  await openCart(shopper);

  await pressButton('Decrease Sisig');

  expect(await screen.findByRole('button', { name: /HELLO50 doesn’t apply/ })).toHaveTextContent(
    /Add ₱50 more/,
  );
});

describe('switching mall with a filled cart', () => {
  async function chooseOtherMall() {
    const shopper = await createShopper();
    await addCartItem(shopper, { qty: 2 });
    await server.createMall({ name: 'Pasyal Makati' });
    await renderSignedInApp({ user: shopper, link: 'malls' });
    await pressControl('radio', /Pasyal Makati/);
    await pressButton('Shop at Pasyal Makati');
    await screen.findByText(/Your cart has 2 items from Pasyal Bay City/);
    return shopper;
  }

  it('keeps the cart until the shopper confirms', async () => {
    const shopper = await chooseOtherMall();

    expect((await server.readCart(shopper.id)).itemCount).toBe(2);
  });

  it('clears the cart after confirmation', async () => {
    await chooseOtherMall();

    await pressButton('Clear cart and switch');

    await screen.findByRole('button', { name: 'Pasyal Makati, switch mall' });
    expect(screen.getByRole('button', { name: 'Cart, 0 items' })).toBeOnTheScreen();
  });
});
