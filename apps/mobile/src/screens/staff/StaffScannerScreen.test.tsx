import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

let store;
let camera;

beforeEach(async () => {
  store = await server.createStore();
  const user = await server.createUser({ role: 'staff', storeId: store.id });
  ({ camera } = await renderSignedInApp({ user, link: 'staff/scan' }));
  await screen.findByText('Point at the shopper’s QR code');
});

async function createPickup(status) {
  const { variant } = await server.createProduct(store);
  const order = await server.createOrder({ lines: [{ variantId: variant.id, qty: 2 }], status });
  return { orderId: order.id, pickupCode: order.subOrders[0].pickupCode };
}

async function createCouponClaim(code, couponOverrides = { brandId: store.brandId }) {
  const coupon = await server.createCoupon({
    discountPct: 30,
    maxDiscountCentavos: 15_000,
    ...couponOverrides,
  });
  const shopper = await server.createUser();
  await server.createUserCoupon({ userId: shopper.id, couponId: coupon.id, code });
}

function scanCode(code) {
  act(() => camera.scanCode(code));
}

async function typeCode(code) {
  await fillField('Pickup or coupon code', code);
  await pressButton('Look up code');
}

describe('a pickup code', () => {
  it('changes nothing before the confirmation', async () => {
    const { orderId, pickupCode } = await createPickup('ready');

    scanCode(pickupCode);
    await screen.findByText('2 items · Paid, nothing to collect');

    expect((await server.readOrder(orderId)).status).toBe('ready');
  });

  it('completes the order after the confirmation', async () => {
    const { orderId, pickupCode } = await createPickup('ready');

    scanCode(pickupCode);
    await pressButton('Confirm pickup');
    await screen.findByText('Pickup confirmed');

    expect((await server.readOrder(orderId)).status).toBe('completed');
  });

  it('offers no confirmation for an order that is not ready', async () => {
    scanCode((await createPickup('accepted')).pickupCode);
    await screen.findByText('Not ready yet');

    expect(screen.queryByRole('button', { name: 'Confirm pickup' })).toBeNull();
  });

  it('offers the confirmation after Mark ready', async () => {
    scanCode((await createPickup('accepted')).pickupCode);

    await pressButton('Mark ready');

    expect(await screen.findByRole('button', { name: 'Confirm pickup' })).toBeOnTheScreen();
  });

  it('is refused a second time', async () => {
    const { orderId, pickupCode } = await createPickup('ready');
    await server.advanceOrder(orderId, 'completed');

    scanCode(pickupCode);

    expect(await screen.findByText('Already picked up')).toBeOnTheScreen();
  });

  it('is refused when no order has it', async () => {
    await typeCode('000000');

    expect(
      await screen.findByText('No order at this store has that pickup code.'),
    ).toBeOnTheScreen();
  });
});

describe('a coupon code', () => {
  it('is found when typed in lower case with a space', async () => {
    await createCouponClaim('K7MP2Q9X');

    await typeCode('k7mp 2q9x');

    expect(await screen.findByText('Up to ₱150 off')).toBeOnTheScreen();
  });

  it('states the capped discount after the redemption', async () => {
    await createCouponClaim('K7MP2Q9X');

    scanCode('K7MP2Q9X');
    await pressButton('Redeem coupon');

    expect(await screen.findByText('Take 30% off the bill, up to ₱150.')).toBeOnTheScreen();
  });

  it('needs its own confirmation after an earlier redemption', async () => {
    await createCouponClaim('K7MP2Q9X');
    await createCouponClaim('B4TN8W3C');
    scanCode('K7MP2Q9X');
    await pressButton('Redeem coupon');
    await pressButton('Scan the next code');

    scanCode('B4TN8W3C');

    expect(await screen.findByRole('button', { name: 'Redeem coupon' })).toBeOnTheScreen();
  });

  it('is refused a second time', async () => {
    await createCouponClaim('K7MP2Q9X');
    scanCode('K7MP2Q9X');
    await pressButton('Redeem coupon');
    await pressButton('Scan the next code');

    await typeCode('K7MP2Q9X');

    expect(await screen.findByText(/^This coupon was already used/)).toBeOnTheScreen();
  });

  it("is refused at another brand's store", async () => {
    await createCouponClaim('K7MP2Q9X', { brandName: 'Hurno Pizza' });

    scanCode('K7MP2Q9X');

    expect(await screen.findByText('This coupon is for Hurno Pizza only.')).toBeOnTheScreen();
  });
});

it('explains a QR code that is neither kind', async () => {
  scanCode('https://example.com/menu');

  expect(
    await screen.findByText('A pickup code has 6 characters, and a coupon has 8'),
  ).toBeOnTheScreen();
});
