import type { SeedContext } from './SeedContext';

export async function seedOrders(_context: SeedContext): Promise<void> {}
