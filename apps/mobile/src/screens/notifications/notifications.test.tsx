import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';
import { addCartItem, createShopper, orderCart } from '../../../test/shopping';

useAppServer();

it('opens the order of a notification that arrives live', async () => {
  const user = await createShopper();
  await addCartItem(user, { name: 'Chicken inasal' });
  const order = await orderCart(user);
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
  const user = await createShopper();
  await renderSignedInApp({ user, link: 'notifications/settings' });

  await pressControl('switch', /Parking/);

  await waitFor(async () =>
    expect((await server.getUserByAuthId(user.authId)).mutedTopics).toEqual(['parking']),
  );
});
