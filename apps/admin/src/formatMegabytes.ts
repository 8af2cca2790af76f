const BYTES_PER_MEGABYTE = 1024 * 1024;

export function formatMegabytes(byteCount: number): string {
  return `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
