import { extname, join } from 'node:path';

// In the build output, the bundle's directory is a sibling of each of these.
export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
export const PUBLIC_DIRECTORY = join(import.meta.dirname, '../public');
export const ADMIN_DIRECTORY = join(import.meta.dirname, '../admin');

/** A TypeScript file in the source, and a bundle of its own in the build output. */
export const IMPORT_PROCESS_PATH = join(
  import.meta.dirname,
  `importProcess${extname(import.meta.filename)}`,
);
