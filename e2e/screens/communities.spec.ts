import { test } from '../support/demoTest';
import { NARROW_SIZE } from '../support/Phone';

test('communities of a member', async ({ phone, shopper }) => {
  await phone.captureStates('communities', {
    user: shopper,
    link: 'communities',
    text: 'Free nail trim',
  });
  await phone.pressControl('radio', 'Joined');
  await phone.waitForText('1 new post');
  await phone.captureScreen('communities-joined');
  await phone.pressControl('radio', 'Discover');
  await phone.waitForText('Gamers’ Guild');
  await phone.captureScreen('communities-discover');
  await phone.captureAtSize('communities-discover-narrow', NARROW_SIZE);
});

test('community of a member', async ({ phone, server, mall }) => {
  const user = await server.createUser({ preferredMallId: mall.id });
  const community = await server.getCommunityByName('Pet Parents');
  await server.createMembership({ userId: user.id, communityId: community.id });

  await phone.captureStates('community', {
    user,
    link: `communities/${community.id}`,
    text: 'Free nail trim',
  });
  await phone.pressControl('radio', 'Events');
  await phone.captureScreen('community-events');
  await phone.pressButton('Joined, leave Pet Parents');
  await phone.captureScreen('community-leave');
  await phone.pressButton('Leave community');
  await phone.waitForText('No public events');
  await phone.captureScreen('community-empty');
  await phone.pressControl('radio', 'Posts');
  await phone.waitForText('Join to read');
  await phone.captureScreen('community-locked');
});

test('communities of a new user', async ({ phone, server, mall }) => {
  await phone.openApp({
    user: await server.createUser({ preferredMallId: mall.id }),
    link: 'communities',
  });
  await phone.waitForText('Your feed is quiet');
  await phone.captureScreen('communities-empty');
  await phone.pressControl('radio', 'Joined');
  await phone.waitForText('You haven’t joined any yet');
  await phone.captureScreen('communities-joined-empty');
});
