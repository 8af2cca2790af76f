import { beforeEach, expect, it } from 'vitest';
import { createWorkbook } from '../../../../test/createWorkbook';
import { createLoyaltyCard, createLoyaltyEntry } from '../../../../test/helpers/loyalty';
import { createImportClient } from '../../../../test/importFixtures';
import { createOrderFixture } from '../../../../test/orderFixtures';
import { useTestServer } from '../../../../test/useTestServer';

useTestServer();

const CARD_NUMBER = '7000000000000013';

let client;

beforeEach(async () => {
  client = await createImportClient('loyaltyCards');
});

async function createCardWithPoints(points) {
  const card = await createLoyaltyCard({
    cardNumber: CARD_NUMBER,
    holderName: '=Ana',
    holderPhone: '+639171234567',
  });
  await createLoyaltyEntry({ cardId: card.id, points, createdAt: new Date('2027-01-01') });
  return card;
}

async function listEntries(card) {
  return (await client.admin.get(`/admin/loyalty-cards/${card.id}/entries`)).body.items;
}

it('creates a card with normalized contact details', async () => {
  await client.importFile([
    'Card number,Name,Mobile,Email',
    '7000 0000 0000 0013,Ana,9171234567,Ana@Example.com',
  ]);

  expect(await client.listRecords('loyalty-cards')).toMatchObject([
    {
      cardNumber: CARD_NUMBER,
      holderPhone: '+639171234567',
      holderEmail: 'ana@example.com',
      pointsBalance: 0,
    },
  ]);
});

it('records the points of a new card in its ledger', async () => {
  await client.importFile(['Card number,Points', `${CARD_NUMBER},"1,250"`]);

  const [card] = await client.listRecords('loyalty-cards');
  expect(await listEntries(card)).toMatchObject([
    { points: 1_250, description: 'Opening balance' },
  ]);
});

it('records the difference to a current balance in the ledger', async () => {
  const card = await createCardWithPoints(100);

  await client.importFile(['Card number,Points', `${CARD_NUMBER},70`]);

  expect(await listEntries(card)).toMatchObject([{ points: 100 }, { points: -30 }]);
});

it('adds no ledger entry when only the holder changes', async () => {
  const card = await createCardWithPoints(100);

  await client.importFile(['Card number,Name,Points', `${CARD_NUMBER},Maria,100`]);

  expect(await listEntries(card)).toHaveLength(1);
});

it('keeps the points that an order earns after the preview', async () => {
  const card = await createCardWithPoints(100);
  const { order } = await createOrderFixture();
  const preview = await client.previewFile(['Card number,Points', `${CARD_NUMBER},150`]);
  await createLoyaltyEntry({ cardId: card.id, points: 5, subOrderId: order.subOrders[0].id });

  await client.confirmImport(preview.id);

  expect(await client.listRecords('loyalty-cards')).toMatchObject([{ pointsBalance: 155 }]);
});

it('is outdated by an adjustment after the preview', async () => {
  const card = await createCardWithPoints(100);
  const preview = await client.previewFile(['Card number,Points', `${CARD_NUMBER},0`]);
  await createLoyaltyEntry({ cardId: card.id, points: -60 });

  expect((await client.confirmImport(preview.id)).status).toBe('outdated');
});

it('exports numbers in forms that a spreadsheet keeps as text', async () => {
  await createCardWithPoints(100);

  expect((await client.exportFile())[1]).toBe(
    `7000 0000 0000 0013,"'=Ana",0917 123 4567,,100,100\r`,
  );
});

it('changes nothing when it imports an export after points were earned', async () => {
  const card = await createCardWithPoints(100);
  const lines = await client.exportFile();
  await createLoyaltyEntry({ cardId: card.id, points: 5 });

  expect(await client.previewFile(lines)).toMatchObject({
    errors: [],
    updateCount: 0,
    unchangedCount: 1,
  });
});

it('names the cause of a rounded card number in a workbook', async () => {
  const { errors } = await client.previewFile(
    await createWorkbook([['Card number'], [7000000000000010]]),
  );

  expect(errors).toMatchObject([
    { rowNumber: 2, value: '7000000000000010', message: expect.stringContaining('only 15 digits') },
  ]);
});

it.each([
  ['7000000000000014,0', 'Card number', 'That number doesn’t look right. Check each digit'],
  ['700000000013,0', 'Card number', 'Enter all 16 digits of the card number'],
  [`${CARD_NUMBER},-1`, 'Points', 'Enter 0 or more'],
  [`${CARD_NUMBER},1000001`, 'Points', 'Change a balance by 1,000,000 points or fewer'],
])('refuses the row %s', async (row, column, message) => {
  const { errors } = await client.previewFile(['Card number,Points', row]);

  expect(errors).toMatchObject([{ rowNumber: 2, column, message }]);
});
