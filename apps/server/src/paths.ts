import { join } from 'node:path';

// In the build output, the bundle's directory is a sibling of each of these.
export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
export const PUBLIC_DIRECTORY = join(import.meta.dirname, '../public');
export const ADMIN_DIRECTORY = join(import.meta.dirname, '../admin');
