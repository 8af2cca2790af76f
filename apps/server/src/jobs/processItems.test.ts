import { expect, it } from 'vitest';
import { createLogger } from '../logger';
import { processItems } from './processItems';

const ITEMS = [{ id: 'first' }, { id: 'second' }, { id: 'third' }];

async function processWithFirstItemFailing() {
  const processedIds: string[] = [];
  const logEntries: object[] = [];
  const logger = createLogger('info', { write: line => logEntries.push(JSON.parse(line)) });
  async function processItem({ id }: { id: string }) {
    if (id === 'first') throw new Error('first item failed');
    processedIds.push(id);
  }
  await processItems(ITEMS, processItem, { logger, concurrency: 1, failureMessage: 'item failed' });
  return { processedIds, logEntries };
}

it('continues after a failing item', async () => {
  expect((await processWithFirstItemFailing()).processedIds).toEqual(['second', 'third']);
});

it('logs the ID of a failing item', async () => {
  expect((await processWithFirstItemFailing()).logEntries).toMatchObject([
    { id: 'first', msg: 'item failed' },
  ]);
});
