import type { Logger } from 'pino';

interface ProcessOptions {
  logger: Logger;
  /** The number of items in progress at once. */
  concurrency: number;
  failureMessage: string;
}

/** Calls `processItem` for each of `items`. A failure is logged and does not stop the others. */
export async function processItems<Item extends { id: string }>(
  items: Item[],
  processItem: (item: Item) => Promise<void>,
  { logger, concurrency, failureMessage }: ProcessOptions,
): Promise<void> {
  const sharedIterator = items.values();
  async function runWorker(): Promise<void> {
    for (const item of sharedIterator) {
      try {
        await processItem(item);
      } catch (error) {
        logger.error({ error, id: item.id }, failureMessage);
      }
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
