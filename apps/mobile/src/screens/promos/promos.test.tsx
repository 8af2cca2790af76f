import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

let mall;
let user;

beforeEach(async () => {
  mall = await server.createMall({ name: 'Pasyal Bay City' });
  user = await server.createUser({ preferredMallId: mall.id });
});

it('lists the promos of the mall chosen in the filter', async () => {
  const otherMall = await server.createMall({ name: 'Pasyal Makati' });
  await server.createPromo({ mallId: otherMall.id, title: 'Midnight Sale' });
  await renderSignedInApp({ user, link: 'promos' });
  await screen.findByText('No promos at this mall yet');

  await pressButton('Pasyal Bay City');
  await pressControl('radio', /Pasyal Makati/);

  expect(await screen.findByText('Midnight Sale')).toBeOnTheScreen();
});

it('shows the permit number of a promo', async () => {
  const promo = await server.createPromo({ permitNumber: 'FTEB-104233' });

  await renderSignedInApp({ user, link: `promos/${promo.id}` });

  expect(await screen.findByText('Promo permit no. FTEB-104233')).toBeOnTheScreen();
});

it('lists only the products of participating brands', async () => {
  const store = await server.createStore({ mallId: mall.id });
  await server.createProduct(store, { name: 'Sisig' });
  await server.createProduct(await server.createStore({ mallId: mall.id }), { name: 'Halo-halo' });
  const promo = await server.createPromo({ brandIds: [store.brandId] });

  await renderSignedInApp({ user, link: `promos/${promo.id}` });
  await screen.findByText('Sisig');

  expect(screen.queryByText('Halo-halo')).toBeNull();
});

it('says that a past promo has ended', async () => {
  const promo = await server.createPromo({ endsAt: new Date('2027-01-05T00:00:00+08:00') });

  await renderSignedInApp({ user, link: `promos/${promo.id}` });

  expect(await screen.findByText('This promo has ended')).toBeOnTheScreen();
});
