import { fileURLToPath } from 'node:url';

// The build output has the same layout: the bundle's directory is a sibling of this one.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
