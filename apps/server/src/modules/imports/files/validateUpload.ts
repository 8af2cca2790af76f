import { MAX_UNZIPPED_WORKBOOK_BYTES } from '@pasyal/core/contracts/admin/imports';
import { unzipSync } from 'fflate';
import { isUtf8 } from 'node:buffer';
import { extname } from 'node:path';
import type { ImportRow } from '../../../db/schema/imports';
import { ApiError } from '../../../errors';

const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt'];
const MAX_ZIP_ENTRY_COUNT = 10_000;

/** Reads only the ZIP directory. The reader later inflates no entry beyond its declared size. */
function getUnzippedSize(content: Buffer): number {
  let byteCount = 0;
  let entryCount = 0;
  try {
    unzipSync(content, {
      filter({ originalSize, size }) {
        if (++entryCount > MAX_ZIP_ENTRY_COUNT)
          throw new Error(`entryCount exceeds ${MAX_ZIP_ENTRY_COUNT}`);
        byteCount += Math.max(originalSize, size);
        return false;
      },
    });
  } catch (error) {
    throw new ApiError('IMPORT_WORKBOOK_INVALID', 'file is not a ZIP archive', undefined, {
      cause: error,
    });
  }
  return byteCount;
}

/** Returns the file's format. Throws for the faults that show without parsing the file. */
export function validateUpload(fileName: string, content: Buffer): ImportRow['format'] {
  const extension = extname(fileName).toLowerCase();
  if (extension === '.xlsx') {
    const maxBytes = MAX_UNZIPPED_WORKBOOK_BYTES;
    if (getUnzippedSize(content) > maxBytes)
      throw new ApiError('IMPORT_WORKBOOK_TOO_LARGE', `unzipped size exceeds ${maxBytes} bytes`, {
        maxBytes,
      });
    return 'xlsx';
  }

  if (!TEXT_EXTENSIONS.includes(extension))
    throw new ApiError('IMPORT_FORMAT_UNSUPPORTED', `extension "${extension}" is not supported`);
  if (!isUtf8(content) || content.includes(0))
    throw new ApiError('IMPORT_NOT_UTF8', 'file is not UTF-8 text');
  return 'csv';
}
