import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

export interface MediaStorage {
  /** Served at `/media`. Every server process must see the same directory. */
  directory: string;
  saveFile(fileName: string, content: Buffer): Promise<void>;
}

export function createDirectoryMediaStorage(mediaDirectory: string): MediaStorage {
  const directory = resolve(mediaDirectory);
  return {
    directory,
    async saveFile(fileName, content) {
      // Clients cache media forever, so a partly written file must never be served.
      const temporaryPath = join(directory, `.${randomUUID()}`);
      await mkdir(directory, { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, join(directory, fileName));
    },
  };
}
