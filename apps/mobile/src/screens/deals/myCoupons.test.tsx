import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { createTestServices, renderSignedInApp } from '../../../test/renderApp';

useAppServer();

let store;
let user;

beforeEach(async () => {
  store = await server.createStore({ brandName: 'Kusina Luntian' });
  user = await server.createUser({ preferredMallId: store.mallId });
});

/** Gives the user a 20% Kusina Luntian coupon with the code X9PD3R7H. */
async function createClaim(overrides = {}) {
  const coupon = await server.createCoupon({ brandId: store.brandId, discountPct: 20 });
  return server.createUserCoupon({
    userId: user.id,
    couponId: coupon.id,
    code: 'X9PD3R7H',
    ...overrides,
  });
}

describe('My coupons & vouchers', () => {
  it('copies a code without its spaces', async () => {
    await createClaim();
    const { clipboard } = await renderSignedInApp({ user, link: 'coupons' });

    await pressButton('Copy code X9PD3R7H');

    expect(clipboard.copyText).toHaveBeenCalledWith('X9PD3R7H');
  });

  it('shows a QR code while offline', async () => {
    await createClaim();
    const { network } = await renderSignedInApp({ user, link: 'coupons' });
    await screen.findByText('X9PD 3R7H');
    network.setConnected(false);

    await pressButton('Show QR code: Kusina Luntian');

    expect(await screen.findByRole('img', { name: 'QR code for X9PD 3R7H' })).toBeOnTheScreen();
  });

  it('replaces an open QR code when staff redeem the coupon', async () => {
    const { code } = await createClaim();
    const staff = await server.createUser({ role: 'staff', storeId: store.id });
    const headers = { Authorization: `Bearer ${await server.createToken(staff)}` };
    const services = createTestServices();
    const connectedEvent = new Promise(resolve => services.pushChannel.onMessage(resolve));
    await renderSignedInApp({ user, services, link: 'coupons' });
    await pressButton('Show QR code: Kusina Luntian');
    await connectedEvent;

    await axios.post(`${services.apiUrl}/staff/coupon-redemptions`, { code }, { headers });

    expect(await screen.findByText('You’ve used this coupon')).toBeOnTheScreen();
  });

  it('lists a used coupon under Used', async () => {
    await createClaim({ status: 'used', usedAt: new Date('2027-01-05T12:00:00+08:00') });
    await renderSignedInApp({ user, link: 'coupons' });
    await screen.findByText('No coupons yet');

    await pressControl('radio', 'Used');

    expect(await screen.findByText('Used Jan 5')).toBeOnTheScreen();
  });

  it('lists a coupon that is past validTo under Expired', async () => {
    await createClaim();
    await server.setClock('2027-02-01T00:00:05+08:00');
    await renderSignedInApp({ user, link: 'coupons' });

    await pressControl('radio', 'Expired');

    expect(await screen.findByText('Expired Jan 31')).toBeOnTheScreen();
  });

  it('adds a voucher by its code', async () => {
    await server.createVoucher({ code: 'HELLO50' });
    await renderSignedInApp({ user, link: 'coupons' });

    await fillField('Voucher code', 'hello 50');
    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Copy code HELLO50' })).toBeOnTheScreen();
  });

  it('asks before Back discards a typed code', async () => {
    await renderSignedInApp({ user, link: 'coupons' });
    await fillField('Voucher code', 'PAYDAY');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps an unknown code in the field', async () => {
    await renderSignedInApp({ user, link: 'coupons' });

    await fillField('Voucher code', 'HELLO5');
    await pressButton('Add');

    await screen.findByText('We couldn’t find that voucher. Check the code.');
    expect(screen.getByLabelText('Voucher code')).toHaveDisplayValue('HELLO5');
  });
});

describe('the discount picker of a ₱380 cart', () => {
  async function openPicker(selection = {}) {
    const { variant } = await server.createProduct(store, { variant: { priceCentavos: 38_000 } });
    await server.fillCart({
      userId: user.id,
      lines: [{ variantId: variant.id }],
      mode: 'pickup',
      ...selection,
    });
    await renderSignedInApp({ user, link: 'cart' });
    await pressButton(/voucher|20% off/i);
  }

  it('applies the selected coupon', async () => {
    await createClaim();
    await openPicker();

    await pressControl('checkbox', /Saves ₱76/);

    expect(await screen.findByLabelText('You save: ₱76.00')).toBeOnTheScreen();
  });

  it('removes a coupon that is selected again', async () => {
    await openPicker({ userCouponId: (await createClaim()).id });

    await pressControl('checkbox', /Saves ₱76/);

    await screen.findByRole('checkbox', { checked: false });
    expect((await server.readCart(user.id)).coupon).toBeNull();
  });

  it('applies a typed voucher code', async () => {
    await server.createVoucher({ code: 'HELLO50', discountCentavos: 5_000 });
    await openPicker();

    await fillField('Voucher code', 'hello50');
    await pressButton('Add');

    expect(await screen.findByLabelText('You save: ₱50.00')).toBeOnTheScreen();
  });

  it('disables a voucher with the amount missing from its minimum spend', async () => {
    const voucher = await server.createVoucher({ minSpend: 50_000 });
    await server.createUserVoucher({ userId: user.id, voucherId: voucher.id });

    await openPicker();

    expect(await screen.findByRole('checkbox', { name: /Add ₱120 more/ })).toBeDisabled();
  });
});
