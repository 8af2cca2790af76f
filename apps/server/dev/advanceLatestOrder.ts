import type { AppContext } from '../src/context';

export function advanceLatestOrder(
  _context: AppContext,
): Promise<{ message: string; orderId?: string }> {
  return Promise.resolve({ message: 'No order to advance' });
}
