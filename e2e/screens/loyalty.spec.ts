import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

test('loyalty card', async ({ phone, shopper }) => {
  await phone.captureStates('loyalty', {
    user: shopper,
    link: 'loyalty',
    text: 'Sariwa Grocer, in store',
  });
  await phone.captureAtSize('loyalty-full', { height: 1_400 });
  await phone.pressButton('Unlink card');
  await phone.captureScreen('loyalty-unlink');
});

test('points history', async ({ phone, shopper }) => {
  await phone.captureStates('loyalty-history', {
    user: shopper,
    link: 'loyalty/history',
    text: 'Birthday bonus',
  });
});

test('member offers', async ({ phone, shopper }) => {
  await phone.captureStates('member-offers', {
    user: shopper,
    link: 'loyalty/offers',
    text: 'Free upsize',
  });
});

test('linking a card', async ({ phone, server, mall }) => {
  const card = await server.createLoyaltyCard({
    holderName: 'Bea Santos',
    holderPhone: '+639181234567',
  });
  const user = await server.createUser({ preferredMallId: mall.id });
  await phone.openApp({ user, link: 'loyalty/offers' });
  await phone.waitForText('For Pasyal Rewards members');
  await phone.captureScreen('member-offers-unlinked');
  await phone.pressButton('Link your card');
  await phone.waitForText('Why link your card');
  await phone.captureScreen('loyalty-link-default');
  await phone.fillField('Card number', '7279000100001234');
  await phone.pressButton('Link card');
  await phone.captureAtSize('loyalty-link-invalid', NARROW_SIZE);
  await phone.fillField('Card number', card.cardNumber);
  await phone.pressButton('Link card');
  await phone.waitForText('Confirm it’s your card');
  await phone.captureScreen('loyalty-link-code');
  await phone.fillField('6-digit code', await server.getLatestCode());
  await phone.waitForText('Bea Santos');
  await phone.captureScreen('loyalty-empty');
  await phone.openApp({ user, link: 'loyalty/history' });
  await phone.waitForText('No points yet');
  await phone.captureScreen('loyalty-history-empty');
});
