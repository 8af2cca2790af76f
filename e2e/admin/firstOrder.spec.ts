import { expect } from '@playwright/test';
import {
  addBrand,
  addCoupon,
  addEvent,
  addMall,
  addPost,
  addProduct,
  addStaffMember,
  addStore,
  BRAND_NAME,
  MALL_NAME,
  PRODUCT_NAME,
  STAFF_AUTH_ID,
} from '../support/adminRecords';
import { submitRiderForm } from '../support/adminOrders';
import { test } from '../support/adminTest';
import { Phone } from '../support/Phone';

test('a mall goes from an empty database to its first delivered order', async ({
  admin,
  phone,
  server,
  context,
}) => {
  test.slow();

  await test.step('the admin creates the records', async () => {
    await admin.signIn();
    await addMall(admin);
    await expect(admin.getRow(MALL_NAME)).toContainText('Full service');
    await addBrand(admin);
    await addStore(admin);
    await expect(admin.getRow(BRAND_NAME)).toContainText('10:00 AM to 9:00 PM');
    await addProduct(admin);
    await expect(admin.getRow(PRODUCT_NAME)).toContainText('₱249.50');
    await expect(admin.getRow(PRODUCT_NAME).locator('img')).toHaveAttribute('src', /^\/media\//);
    await addCoupon(admin);
    await expect(admin.getRow('20% off your meal')).toContainText('Jan 31, 2027');
    await addEvent(admin);
    await expect(admin.getRow('Noodle Festival')).toContainText('Saturday, 3:00 PM');
    await addPost(admin);
    await expect(admin.getRow('Come hungry!')).toContainText('Food Trippers');
    await addStaffMember(admin);
    await admin.clickLink('Audit log');
    await expect(admin.getRow('Created')).toHaveCount(9);
    await admin.clickLink('Dispatch');
    await admin.waitForText('No deliveries right now');
  });

  const mall = await server.getMallByName(MALL_NAME);
  const shopper = await server.createUser({ preferredMallId: mall.id });
  await server.createAddress({ userId: shopper.id, mall, distanceKm: 5 });

  await test.step('a shopper orders the product', async () => {
    await phone.openApp({ user: shopper });
    await phone.pressButton(`Add ${PRODUCT_NAME} to cart`);
    await phone.pressButton('Cart, 1 item');
    await phone.pressButton('Checkout');
    await phone.pressControl('radio', /^Cash on delivery/);
    await phone.pressButton('Place order · ₱328.50');
    await phone.pressButton('View order');
    await expect(admin.getByRole('region', 'Being prepared')).toContainText(
      'Cash to collect ₱328.50',
    );
  });

  await test.step('the new staff member prepares it', async () => {
    const staffPhone = new Phone(await context.newPage(), server, phone.apiUrl);
    await staffPhone.openApp({ user: await server.getUserByAuthId(STAFF_AUTH_ID) });
    await staffPhone.pressButton(/^Accept, order/);
    await staffPhone.pressControl('radio', /^Preparing/);
    await staffPhone.pressButton(/^Mark ready, order/);
    await expect(admin.getByRole('region', 'Ready for a rider')).toContainText(BRAND_NAME);
  });

  await test.step('the admin dispatches and completes it', async () => {
    const [{ deliveryCode }] = await server.readUserOrders(shopper.id);
    await admin.clickButton('Hand to rider');
    await submitRiderForm(admin);
    await expect(phone.getByRole('heading', 'On the way')).toBeVisible();
    await admin.clickButton('Complete delivery');
    await admin.fillFields({ 'Delivery code': deliveryCode });
    await admin.clickDialogButton('Complete delivery');
    await expect(phone.getByRole('heading', 'Delivered')).toBeVisible();
  });

  await test.step('the overview counts the sale', async () => {
    await admin.clickLink('Overview');
    await expect(admin.getByRole('group', 'Net sales')).toHaveText('Net sales₱328.50');
    await expect(admin.getRow(BRAND_NAME)).toContainText('Completed');
  });
});
