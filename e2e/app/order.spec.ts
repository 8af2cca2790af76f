import { expect } from '@playwright/test';
import { Phone } from '../support/Phone';
import { test } from '../support/test';

const MEALS = [
  { brandName: 'Kusina Luntian', name: 'Kare-kare rice bowl', priceCentavos: 21_900 },
  { brandName: 'Tsaa Tambayan', name: 'Brown sugar milk tea', priceCentavos: 14_500 },
];

test('a shopper follows meals from two restaurants from sign-in to delivery', async ({
  phone,
  server,
  context,
}) => {
  const mall = await server.createMall({ name: 'Pasyal Bay City' });
  const shopper = await server.createUser({ authId: '+639171234567' });
  await server.createAddress({ userId: shopper.id, mall, distanceKm: 5 });
  const restaurants = [];
  for (const { brandName, name, priceCentavos } of MEALS) {
    const store = await server.createStore({ mallId: mall.id, brandName });
    await server.createProduct(store, { name, variant: { priceCentavos } });
    const staff = await server.createUser({ role: 'staff', storeId: store.id });
    restaurants.push({ brandName, staff });
  }

  await test.step('sign in', async () => {
    await phone.openApp();
    await phone.fillField('Mobile number', '917 123 4567');
    await phone.pressButton('Send code');
    await phone.waitForText('Enter your code');
    await phone.fillField('6-digit code', await server.getLatestCode());
    await phone.pressButton('Shop at Pasyal Bay City');
  });

  await test.step('fill one cart from both restaurants', async () => {
    for (const { name } of MEALS) await phone.pressButton(`Add ${name} to cart`);
    await phone.pressButton('Cart, 2 items');
    await expect(phone.getByRole('group', 'One delivery fee, 2 stores: ₱79.00')).toBeVisible();
  });

  await test.step('pay on the payment page', async () => {
    await phone.pressButton('Checkout');
    await phone.pressButton('Place order · ₱443.00');
    await phone.submitPaymentPage('Approve payment');
    await phone.pressButton('View order');
  });

  for (const { brandName, staff } of restaurants) {
    await test.step(`${brandName} accepts its sub-order`, async () => {
      const staffPhone = new Phone(await context.newPage(), server, phone.apiUrl);
      await staffPhone.openApp({ user: staff });
      await staffPhone.pressButton(/^Accept, order/);
      await expect(
        phone.getByRole('group', brandName).getByLabel('Accepted: 12:00 PM'),
      ).toBeVisible();
    });
  }

  await test.step('the mall delivers the order', async () => {
    const [order] = await server.readUserOrders(shopper.id);
    await server.advanceOrder(order.id, 'out_for_delivery');
    await expect(phone.getByRole('heading', 'On the way')).toBeVisible();
    await server.advanceOrder(order.id, 'completed');
    await expect(phone.getByRole('heading', 'Delivered')).toBeVisible();
  });
});
