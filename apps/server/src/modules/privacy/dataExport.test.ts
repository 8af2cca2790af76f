import { describe, expect, it } from 'vitest';
import { createShopperClient, createSignedOutClient } from '../../../test/clients';
import { advanceClock } from '../../../test/helpers/controls';
import { createShopperWithHistory } from '../../../test/privacyFixtures';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

describe('data export', () => {
  async function createLink(client) {
    return (await client.post('/me/data-export-links')).body.url;
  }

  it("downloads the user's data without a bearer token", async () => {
    const url = await createLink(await createShopperWithHistory());

    const { body } = await createSignedOutClient().get(url);

    expect(body).toMatchObject({
      account: { name: 'Personal Name' },
      addresses: [{ line: 'Personal St' }],
      orderLines: [{ note: 'Personal note' }, { note: 'Personal note' }],
      loyaltyCards: expect.arrayContaining([
        expect.objectContaining({ holderName: 'Personal Holder' }),
      ]),
      eventRegistrations: [{ name: 'Personal Guest' }],
    });
  });

  it('refuses a link after 5 minutes', async () => {
    const url = await createLink(await createShopperClient());
    advanceClock({ minutes: 5.1 });

    expect((await createSignedOutClient().get(url)).status).toBe(401);
  });

  it("refuses a link whose userId is replaced with another user's", async () => {
    const [client, otherClient] = [await createShopperClient(), await createShopperClient()];
    const url = (await createLink(client)).replace(client.user.id, otherClient.user.id);

    expect((await createSignedOutClient().get(url)).status).toBe(401);
  });
});
