import { formatInteger } from '@pasyal/core/rules/text';

interface Counts {
  /** The number in the file, if it gives one. */
  entered: number | undefined;
  /** The number at the time of the export, if the file is one. */
  exported: number | undefined;
  /** Undefined for a new record. */
  current: number | undefined;
}

/**
 * Returns the count to import for stock or points, which orders change after an export. A number
 * that nobody edited keeps the current count. `conflict` is a message for the operator.
 */
export function resolveCount(
  { entered, exported, current }: Counts,
  exportedLabel: string,
): { count: number | undefined; conflict?: string } {
  if (current === undefined) return { count: entered };
  if (entered === undefined || entered === exported) return { count: current };
  if (exported === undefined || exported === current || entered === current)
    return { count: entered };
  return {
    count: current,
    conflict: `Went from ${formatInteger(exported)} to ${formatInteger(current)} after the export. Check your number, then empty this row’s “${exportedLabel}”`,
  };
}
