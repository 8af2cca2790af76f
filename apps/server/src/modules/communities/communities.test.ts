import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createShopperClient, type TestClient } from '../../../test/clients';
import { createCommunity, createPost } from '../../../test/helpers/communities';
import { advanceClock } from '../../../test/helpers/controls';
import { createEvent } from '../../../test/helpers/events';
import { useTestServer } from '../../../test/useTestServer';

const IMAGE_URL = `/media/${'a'.repeat(32)}.webp`;

let client: TestClient;
let communityId: string;

useTestServer();

beforeEach(async () => {
  client = await createShopperClient();
  communityId = (await createCommunity({ name: 'Pet Parents' })).id;
});

function joinCommunity(member = client) {
  return member.put(`/communities/${communityId}/membership`);
}

async function getBody(path: string, query = {}) {
  return (await client.get(path).query(query)).body;
}

describe('membership', () => {
  it('counts a user who joins twice once', async () => {
    await joinCommunity();
    await joinCommunity();

    expect(await getBody(`/communities/${communityId}`)).toMatchObject({
      isMember: true,
      memberCount: 1,
    });
  });

  it('does not extend to another user', async () => {
    await joinCommunity(await createShopperClient());

    expect(await getBody(`/communities/${communityId}`)).toMatchObject({
      isMember: false,
      memberCount: 1,
    });
  });

  it('does not extend to another community', async () => {
    await createCommunity({ name: 'Home Bakers' });

    await joinCommunity();

    expect((await getBody('/communities')).items).toMatchObject([
      { name: 'Home Bakers', isMember: false, memberCount: 0 },
      { name: 'Pet Parents', isMember: true, memberCount: 1 },
    ]);
  });

  it('ends when the member leaves', async () => {
    await joinCommunity();

    await client.delete(`/communities/${communityId}/membership`);

    expect(await getBody('/me/communities')).toEqual([]);
  });

  it('subtracts a member who leaves twice once', async () => {
    await joinCommunity(await createShopperClient());
    await joinCommunity();

    await client.delete(`/communities/${communityId}/membership`);
    await client.delete(`/communities/${communityId}/membership`);

    expect((await getBody(`/communities/${communityId}`)).memberCount).toBe(1);
  });

  it('counts each of five simultaneous joins', async () => {
    const members = await Promise.all(Array.from({ length: 5 }, () => createShopperClient()));

    await Promise.all(members.map(member => joinCommunity(member)));

    expect((await getBody(`/communities/${communityId}`)).memberCount).toBe(5);
  });

  it('returns NOT_FOUND for an unknown community', async () => {
    const response = await client.put(`/communities/${randomUUID()}/membership`);

    expect(response.body.code).toBe('NOT_FOUND');
  });
});

describe('an exclusive post', () => {
  beforeEach(async () => {
    const { id: eventId } = await createEvent({ title: 'Paws on Parade' });
    await createPost({
      communityId,
      exclusive: true,
      body: 'Free nail trim',
      imageUrl: IMAGE_URL,
      eventId,
    });
    await joinCommunity(await createShopperClient());
  });

  it('is listed without its content for a non-member', async () => {
    expect((await getBody(`/communities/${communityId}/posts`)).items).toEqual([
      {
        id: expect.any(String),
        community: { id: communityId, name: 'Pet Parents', iconUrl: null },
        createdAt: '2027-01-08T04:00:00.000Z',
        exclusive: true,
        content: null,
      },
    ]);
  });

  it('is listed with its content for a member', async () => {
    await joinCommunity();

    expect((await getBody(`/communities/${communityId}/posts`)).items).toMatchObject([
      {
        content: {
          body: 'Free nail trim',
          imageUrl: IMAGE_URL,
          event: { title: 'Paws on Parade' },
        },
      },
    ]);
  });

  it('keeps its event out of a non-member’s event list', async () => {
    expect((await getBody(`/communities/${communityId}/events`)).items).toEqual([]);
  });

  it('adds its event to a member’s event list', async () => {
    await joinCommunity();

    expect((await getBody(`/communities/${communityId}/events`)).items).toMatchObject([
      { title: 'Paws on Parade' },
    ]);
  });
});

it('shows a public post to a non-member', async () => {
  await createPost({ communityId, body: 'The pet park is open' });

  const { items } = await getBody(`/communities/${communityId}/posts`);

  expect(items[0].content).toEqual({ body: 'The pet park is open', imageUrl: null, event: null });
});

it('pages communities by name', async () => {
  await createCommunity({ name: 'Home Bakers' });
  const { nextCursor } = await getBody('/communities', { limit: 1 });

  const secondPage = await getBody('/communities', { limit: 1, cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ name: 'Pet Parents' }], nextCursor: null });
});

it('pages posts of the same instant without repeating one', async () => {
  for (const body of ['A', 'B', 'C']) await createPost({ communityId, body });
  const path = `/communities/${communityId}/posts`;

  const firstPage = await getBody(path, { limit: 2 });
  const secondPage = await getBody(path, { limit: 2, cursor: firstPage.nextCursor });

  const bodies = [...firstPage.items, ...secondPage.items].map(post => post.content.body);
  expect(bodies.toSorted()).toEqual(['A', 'B', 'C']);
});

describe('the feed', () => {
  it('merges the joined communities, newest first', async () => {
    const otherCommunity = await createCommunity();
    await joinCommunity();
    await client.put(`/communities/${otherCommunity.id}/membership`);
    await createPost({ communityId, body: 'Jan 1', createdAt: new Date('2027-01-01') });
    await createPost({ communityId, body: 'Jan 3', createdAt: new Date('2027-01-03') });
    await createPost({
      communityId: otherCommunity.id,
      body: 'Jan 2',
      createdAt: new Date('2027-01-02'),
    });

    const { items } = await getBody('/me/feed');

    expect(items.map(post => post.content.body)).toEqual(['Jan 3', 'Jan 2', 'Jan 1']);
  });

  it('omits a community that the user has not joined', async () => {
    await createPost({ communityId });

    expect((await getBody('/me/feed')).items).toEqual([]);
  });
});

describe('newPostCount', () => {
  beforeEach(async () => {
    await createPost({ communityId });
    await joinCommunity();
    advanceClock({ minutes: 1 });
    await createPost({ communityId });
  });

  it('counts only posts made after joining', async () => {
    expect(await getBody('/me/communities')).toMatchObject([{ newPostCount: 1 }]);
  });

  it('is 0 once the community is read', async () => {
    await client.post(`/communities/${communityId}/read`);

    expect(await getBody('/me/communities')).toMatchObject([{ newPostCount: 0 }]);
  });
});
