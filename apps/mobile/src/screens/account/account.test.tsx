import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { fillField, pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp, restartApp } from '../../../test/renderApp';

useAppServer();

async function createShopper(overrides = {}) {
  const mall = await server.createMall();
  return server.createUser({
    authId: '+639171234567',
    name: 'Test Shopper',
    preferredMallId: mall.id,
    ...overrides,
  });
}

async function createPaidOrder(user) {
  const product = await server.createProduct(
    await server.createStore({ mallId: user.preferredMallId }),
    { name: 'Chicken inasal' },
  );
  return server.createOrder({ userId: user.id, lines: [{ variantId: product.variant.id }] });
}

async function openProfile() {
  return renderSignedInApp({ user: await createShopper(), link: 'profile' });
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
    await waitFor(() => expect(services.storedItems.get('persist:api')).toContain('Test Shopper'));

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByRole('button', { name: 'Send code' });
    await waitFor(() =>
      expect(getStoredText(services)).not.toMatch(/Test Shopper|9171234567|token/),
    );
  });

  it('lists a paid order in the payment history', async () => {
    const user = await createShopper();
    await createPaidOrder(user);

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
      user: await createShopper({ deletionRequestedAt: new Date('2027-01-01') }),
    });

    await pressButton('Keep my account');

    await screen.findByRole('tab', { name: 'Home' });
    expect((await server.getUserByAuthId('+639171234567')).deletionRequestedAt).toBeNull();
  });
});

describe('notifications', () => {
  it('opens the order of a notification that arrives live', async () => {
    const user = await createShopper();
    const order = await createPaidOrder(user);
    await renderSignedInApp({ user, link: 'notifications' });
    await screen.findByRole('heading', { name: 'Notifications' });

    await server.createNotification(user.id, { title: 'Order update', link: `orders/${order.id}` });
    await pressButton(/Order update/);

    expect((await screen.findAllByText(/Chicken inasal/))[0]).toBeOnTheScreen();
  });

  it('marks all as read', async () => {
    const user = await createShopper();
    await server.createNotification(user.id);
    await renderSignedInApp({ user, link: 'notifications' });
    await screen.findByText('New');

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByText('New')).not.toBeOnTheScreen());
  });

  it('shows a muted topic as off', async () => {
    await renderSignedInApp({
      user: await createShopper({ mutedTopics: ['rewards'] }),
      link: 'notifications/settings',
    });

    expect(await screen.findByRole('switch', { name: /Rewards/ })).not.toBeChecked();
  });

  it('saves a topic that is switched off', async () => {
    await renderSignedInApp({ user: await createShopper(), link: 'notifications/settings' });

    await pressControl('switch', /Parking/);

    await waitFor(async () =>
      expect((await server.getUserByAuthId('+639171234567')).mutedTopics).toEqual(['parking']),
    );
  });
});
