import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../../db/database';
import { importChunks } from '../../../db/schema/imports';

/** Bounds the time for which encoding one statement blocks the event loop. */
const MAX_CHUNK_BYTES = 1024 * 1024;

export type FileContent = Iterable<Buffer> | AsyncIterable<Buffer>;

export async function saveFile(
  tx: Transaction,
  importId: string,
  file: FileContent,
): Promise<void> {
  let chunkIndex = 0;
  for await (const buffer of file) {
    for (let offset = 0; offset < buffer.length; offset += MAX_CHUNK_BYTES) {
      const content = buffer.subarray(offset, offset + MAX_CHUNK_BYTES);
      await tx.insert(importChunks).values({ importId, chunkIndex: chunkIndex++, content });
    }
  }
}

export async function loadFile(db: Queryable, importId: string): Promise<Buffer> {
  const chunks = await db
    .select({ content: importChunks.content })
    .from(importChunks)
    .where(eq(importChunks.importId, importId))
    .orderBy(importChunks.chunkIndex);
  return Buffer.concat(chunks.map(chunk => chunk.content));
}

export async function deleteFile(tx: Transaction, importId: string): Promise<void> {
  await tx.delete(importChunks).where(eq(importChunks.importId, importId));
}
