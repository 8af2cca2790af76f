import { beforeEach, describe, expect, it } from 'vitest';
import { createShopperClient, type TestClient } from '../../../test/clients';
import { getLatestCode } from '../../../test/helpers/controls';
import { createLoyaltyCard, createLoyaltyEntry } from '../../../test/helpers/loyalty';
import { createUser, updateUser } from '../../../test/helpers/users';
import { getTestContext } from '../../../test/testServer';
import { useTestServer } from '../../../test/useTestServer';

useTestServer();

const cardNumber = '4539578763621486';
const holderPhone = '+639181234567';

let client: TestClient;

beforeEach(async () => {
  client = await createShopperClient();
});

function requestLink(number = cardNumber) {
  return client.post('/loyalty/link').send({ cardNumber: number });
}

async function getLinkedCard() {
  return (await client.get('/loyalty/card')).body.card;
}

it('links a card number that is typed with spaces', async () => {
  await createLoyaltyCard({ cardNumber });

  await requestLink('4539 5787 6362 1486');

  expect(await getLinkedCard()).toMatchObject({ cardNumber: '4539578763621486' });
});

it('links without a code when the holder is the verified user', async () => {
  await createLoyaltyCard({
    cardNumber,
    holderPhone: client.user.authId,
    holderEmail: 'bea@example.com',
  });

  expect((await requestLink()).body).toEqual({ status: 'linked' });
});

it('accepts a repeated link of the same card', async () => {
  await createLoyaltyCard({ cardNumber, userId: client.user.id });

  expect((await requestLink()).body).toEqual({ status: 'linked' });
});

it.each(['4539578763621487', '453957876362148', ''])(
  'returns VALIDATION_FAILED for cardNumber "%s"',
  async number => {
    expect((await requestLink(number)).body.code).toBe('VALIDATION_FAILED');
  },
);

it('returns LOYALTY_CARD_UNKNOWN for a number that no card has', async () => {
  expect((await requestLink()).body.code).toBe('LOYALTY_CARD_UNKNOWN');
});

it('returns LOYALTY_CARD_IN_USE for the card of another user', async () => {
  await createLoyaltyCard({ cardNumber, userId: (await createUser()).id });

  expect((await requestLink()).body.code).toBe('LOYALTY_CARD_IN_USE');
});

it('returns LOYALTY_LINK_EXISTS for a second card', async () => {
  await createLoyaltyCard({ userId: client.user.id });
  await createLoyaltyCard({ cardNumber });

  expect((await requestLink()).body.code).toBe('LOYALTY_LINK_EXISTS');
});

it('links one of two users who submit a card concurrently', async () => {
  await createLoyaltyCard({ cardNumber });
  const otherClient = await createShopperClient();

  const responses = await Promise.all([
    requestLink(),
    otherClient.post('/loyalty/link').send({ cardNumber }),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});

it('refuses a correct number after 15 unknown ones', async () => {
  await createLoyaltyCard({ cardNumber });
  await Promise.all(Array.from({ length: 15 }, () => requestLink('5105105105105100')));

  expect((await requestLink()).body.code).toBe('RATE_LIMITED');
});

it('has no card after an unlink', async () => {
  await createLoyaltyCard({ userId: client.user.id });

  await client.delete('/loyalty/link');

  expect(await getLinkedCard()).toBeNull();
});

it('keeps the points of an unlinked card', async () => {
  const card = await createLoyaltyCard({ cardNumber, userId: client.user.id });
  await createLoyaltyEntry({ cardId: card.id, points: 120 });
  await client.delete('/loyalty/link');

  await requestLink();

  expect((await getLinkedCard()).pointsBalance).toBe(120);
});

it('sends the code by email when no SMS sender is configured', async () => {
  await createLoyaltyCard({ cardNumber, holderPhone, holderEmail: 'bea@example.com' });
  getTestContext().smsSender = undefined;

  expect((await requestLink()).body).toEqual({
    status: 'codeSent',
    maskedRecipient: 'b•••@e•••.com',
  });
});

describe('a card that names another holder', () => {
  beforeEach(async () => {
    await createLoyaltyCard({ cardNumber, holderPhone });
  });

  it('reveals only the last two digits of the recipient', async () => {
    expect((await requestLink()).body).toEqual({
      status: 'codeSent',
      maskedRecipient: '•••• ••• ••67',
    });
  });

  it('stays unlinked until the code is entered', async () => {
    await requestLink();

    expect(await getLinkedCard()).toBeNull();
  });

  it('requires the code when only the unverified contact number matches', async () => {
    await updateUser(client.user.id, { phone: holderPhone });

    expect((await requestLink()).body.status).toBe('codeSent');
  });

  it('links with the code that the holder received', async () => {
    await requestLink();

    await client
      .post('/loyalty/link/verify')
      .send({ cardNumber, code: getLatestCode(holderPhone) });

    expect(await getLinkedCard()).toMatchObject({ cardNumber: '4539578763621486' });
  });

  it('refuses the holder’s sign-in code', async () => {
    await client.post('/auth/code').send({ recipient: holderPhone });

    const response = await client
      .post('/loyalty/link/verify')
      .send({ cardNumber, code: getLatestCode(holderPhone) });

    expect(response.body.code).toBe('CODE_INVALID');
  });
});
