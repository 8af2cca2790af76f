import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

useAppServer();

const cardNumber = '4539578763621486';

let user;

beforeEach(async () => {
  const mall = await server.createMall({ fullService: false });
  user = await server.createUser({ preferredMallId: mall.id });
});

async function submitCardNumber(text) {
  await renderSignedInApp({ user, link: 'loyalty' });
  await fillField('Card number', text);
  await pressButton('Link card');
}

it('shows the balance of a card after it is linked', async () => {
  const card = await server.createLoyaltyCard({ cardNumber });
  await server.createLoyaltyEntry({ cardId: card.id, points: 2_480 });

  await submitCardNumber('4539 5787 6362 1486');

  expect(await screen.findByLabelText('2,480 points')).toBeOnTheScreen();
});

it('reports a wrong check digit beside the field', async () => {
  await submitCardNumber('4539578763621487');

  expect(
    await screen.findByText('That number doesn’t look right. Check each digit'),
  ).toBeOnTheScreen();
});

it('links the card of another holder with their one-time code', async () => {
  await server.createLoyaltyCard({ cardNumber, holderPhone: '+639181234567' });
  await submitCardNumber(cardNumber);
  await screen.findByText('•••• ••• ••67');

  await fillField('6-digit code', await server.getLatestCode('+639181234567'));

  expect(
    await screen.findByRole('img', { name: 'QR code for 4539 5787 6362 1486' }),
  ).toBeOnTheScreen();
});

it('asks for the sent code when the same card is submitted again at once', async () => {
  await server.createLoyaltyCard({ cardNumber, holderPhone: '+639181234567' });
  await submitCardNumber(cardNumber);
  await pressButton(/^Edit/);

  await pressButton('Link card');

  expect(await screen.findByText('•••• ••• ••67')).toBeOnTheScreen();
});

it('asks before Back discards a typed card number', async () => {
  await renderSignedInApp({ user, link: 'loyalty' });
  await fillField('Card number', '4539 5787');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the link form after an unlink is confirmed', async () => {
  await server.createLoyaltyCard({ userId: user.id });
  await renderSignedInApp({ user, link: 'loyalty' });

  await pressButton('Unlink card');
  await pressButton('Yes, unlink it');

  expect(await screen.findByLabelText('Card number')).toBeOnTheScreen();
});

it('shows a debit in the history with a minus sign', async () => {
  const card = await server.createLoyaltyCard({ userId: user.id });
  await server.createLoyaltyEntry({ cardId: card.id, points: 500 });
  await server.createLoyaltyEntry({ cardId: card.id, points: -300 });

  await renderSignedInApp({ user, link: 'loyalty/history' });

  expect(await screen.findByText('−300')).toBeOnTheScreen();
});

it('lists member offers for a member', async () => {
  await server.createLoyaltyCard({ userId: user.id });
  await server.createMemberOffer({ title: 'Free upsize' });

  await renderSignedInApp({ user, link: 'loyalty/offers' });

  expect(await screen.findByText('Free upsize')).toBeOnTheScreen();
});

it('asks for a card instead of the member offers', async () => {
  await renderSignedInApp({ user, link: 'loyalty/offers' });

  expect(await screen.findByRole('button', { name: 'Link your card' })).toBeOnTheScreen();
});
