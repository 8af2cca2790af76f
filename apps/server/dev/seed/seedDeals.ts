import type { SeedContext } from './SeedContext';

export async function seedDeals(_context: SeedContext): Promise<void> {}
