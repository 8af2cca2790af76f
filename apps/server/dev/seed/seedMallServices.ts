import type { SeedContext } from './SeedContext';

export async function seedMallServices(_context: SeedContext): Promise<void> {}
