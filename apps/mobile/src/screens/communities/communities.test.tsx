import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { server, useAppServer } from '../../../test/appServer';
import { renderSignedInApp } from '../../../test/renderApp';

let user;
let communityId;

useAppServer();

beforeEach(async () => {
  user = await server.createUser({ preferredMallId: (await server.createMall()).id });
  communityId = (await server.createCommunity({ name: 'Pet Parents' })).id;
});

it('reveals an exclusive post after joining', async () => {
  await server.createPost({ communityId, exclusive: true, body: 'Free nail trim' });
  await renderSignedInApp({ user, link: `communities/${communityId}` });

  await pressButton('Join to read');

  expect(await screen.findByText('Free nail trim')).toBeOnTheScreen();
});

it('hides an exclusive post after leaving', async () => {
  await server.createMembership({ userId: user.id, communityId });
  await server.createPost({ communityId, exclusive: true, body: 'Free nail trim' });
  await renderSignedInApp({ user, link: `communities/${communityId}` });
  await screen.findByText('Free nail trim');

  await pressButton('Joined, leave Pet Parents');
  await pressButton('Leave community');

  await screen.findByRole('button', { name: 'Join to read' });
  expect(screen.queryByText('Free nail trim')).toBeNull();
});

it('adds a community joined from Discover to the feed', async () => {
  await server.createPost({ communityId, body: 'The pet park is open' });
  await renderSignedInApp({ user, link: 'communities' });

  await pressButton('Discover communities');
  await pressButton('Join Pet Parents');
  await screen.findByText('1 member');
  await pressControl('radio', 'Feed');

  expect(await screen.findByText('The pet park is open')).toBeOnTheScreen();
});

it('opens an event from the community’s Events tab', async () => {
  const event = await server.createEvent({ title: 'Paws on Parade' });
  await server.createPost({ communityId, eventId: event.id });
  await renderSignedInApp({ user, link: `communities/${communityId}` });

  await pressControl('radio', 'Events');
  await pressButton(/Paws on Parade/);

  expect(await screen.findByRole('heading', { name: 'Paws on Parade' })).toBeOnTheScreen();
});

it('clears the Mall tab’s count of new posts after the community is opened', async () => {
  await server.createMembership({ userId: user.id, communityId });
  await server.advanceClock({ minutes: 1 });
  await server.createPost({ communityId, body: 'The pet park is open' });
  await renderSignedInApp({ user, link: 'mall' });

  await pressButton(/1 new post/);
  await screen.findByText('The pet park is open');
  await pressButton('Back');

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});
