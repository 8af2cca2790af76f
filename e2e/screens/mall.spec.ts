import { test } from '../support/demoTest';

test('Mall tab', async ({ phone, shopper }) => {
  await phone.captureStates('mall', { user: shopper, link: 'mall', text: 'Paws on Parade' });
  await phone.captureAtSize('mall-full', { height: 1_200 });
});

test('Mall tab of a new user who has paid for parking', async ({ phone, server }) => {
  const mall = await server.getMallByName('Pasyal Cebu');
  const user = await server.createUser({ preferredMallId: mall.id });
  // Every seeded event is over by then, and the mall is closed.
  await server.setClock('2027-03-01T22:10:00+08:00');
  const ticket = await server.createParkingTicket({ mallId: mall.id });
  await server.payParkingTicket(ticket, { userId: user.id });

  await phone.openApp({ user, link: 'mall' });
  await phone.waitForText('No events here yet');
  await phone.captureScreen('mall-empty');
});
