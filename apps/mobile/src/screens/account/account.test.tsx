import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';
import { addCartItem, createShopper, orderCart, waitUntilCached } from '../../../test/shopping';

useAppServer();

const IDENTITY = { authId: '+639171234567', name: 'Test Shopper' };

async function openProfile() {
  return renderSignedInApp({ user: await createShopper(IDENTITY), link: 'profile' });
}

function getStoredText(services) {
  return [...services.storedItems].join();
}

describe('profile', () => {
  it('shows a saved name', async () => {
    await openProfile();
    await pressButton(/Edit profile/);

    await fillField('Full name', 'Renamed Shopper');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Edit profile: Renamed Shopper' }),
    ).toBeOnTheScreen();
  });

  it('counts only the coupons that can be used', async () => {
    const user = await createShopper();
    for (const overrides of [{}, { status: 'used', usedAt: new Date('2027-01-05') }]) {
      const coupon = await server.createCoupon();
      await server.createUserCoupon({ userId: user.id, couponId: coupon.id, ...overrides });
    }

    await renderSignedInApp({ user, link: 'profile' });

    expect(await screen.findByRole('button', { name: '1 Coupon' })).toBeOnTheScreen();
  });

  it('asks before discarding a typed name', async () => {
    await openProfile();
    await pressButton(/Edit profile/);
    await fillField('Full name', 'Renamed Shopper');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the chosen theme after a restart', async () => {
    const services = await openProfile();
    await pressControl('radio', 'Dark');
    await waitFor(() => expect(services.storedItems.get('persist:settings')).toContain('dark'));

    restartApp({ services, link: 'profile' });

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it("removes the user's data from the phone on sign-out", async () => {
    const services = await openProfile();
    await waitUntilCached(services, 'Test Shopper');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Send code' });
    await waitFor(() =>
      expect(getStoredText(services)).not.toMatch(/Test Shopper|9171234567|token/),
    );
  });

  it('lists a paid order in the payment history', async () => {
    const user = await createShopper();
    await addCartItem(user);
    await orderCart(user, { mode: 'pickup' });

    await renderSignedInApp({ user, link: 'payments' });

    expect(await screen.findByRole('button', { name: /^Order / })).toHaveTextContent(/₱100\.00/);
  });

  it("opens a link to the user's data", async () => {
    const openUrl = jest.mocked(Linking.openURL).mockClear();
    await openProfile();
    await pressButton('Download my data');

    await pressButton('Download');

    await waitFor(() => expect(openUrl).toHaveBeenCalled());
    expect((await axios.get(openUrl.mock.lastCall[0])).data.account.name).toBe('Test Shopper');
  });
});

describe('deletion', () => {
  it('signs out after the confirmation', async () => {
    await openProfile();
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Yes, delete my account');

    expect(await screen.findByText('Your account will be deleted')).toBeOnTheScreen();
  });

  it('lets a returning user keep the account', async () => {
    await renderSignedInApp({
      user: await createShopper({ ...IDENTITY, deletionRequestedAt: new Date('2027-01-01') }),
    });

    await pressButton('Keep my account');

    await screen.findByRole('tab', { name: 'Home' });
    expect((await server.getUserByAuthId(IDENTITY.authId)).deletionRequestedAt).toBeNull();
  });
});
