import { getIssueMessage } from '@pasyal/core/contracts/admin/getIssueMessage';
import { MAX_IMPORT_ERROR_COUNT } from '@pasyal/core/contracts/admin/imports';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { z } from 'zod';
import { normalizeLineBreaks } from './cells/textCells';

const ID_COUNTER_LENGTH = 6;

/** Keyed by the fields of `IMPORT_COLUMNS`. */
export type FieldValues = Record<string, unknown>;

export interface ParsedRow<Values> {
  rowNumber: number;
  /** Lacks each field that keeps its current value or has an unreadable cell. */
  values: Partial<Values>;
}

export interface PlannedChange<Target = FieldValues> {
  rowNumber: number;
  /** The record after the import. */
  target: Target;
  /** The current values of the fields that change, or null for a new record. */
  previous: Partial<Target> | null;
}

interface RowError {
  rowNumber: number;
  field: string | null;
  message: string;
}

function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'string' || typeof second !== 'string')
    return isDeepStrictEqual(first, second);
  return normalizeLineBreaks(first) === normalizeLineBreaks(second);
}

/** Collects what a file would change and what is wrong with it. */
export class ImportPlan<Target extends FieldValues = FieldValues> {
  readonly changes: PlannedChange<Target>[] = [];
  readonly errorsByCell = new Map<string, RowError>();
  readonly notices: string[] = [];
  unchangedCount = 0;
  private readonly idPrefix = randomUUID().slice(0, -ID_COUNTER_LENGTH);
  private idCount = 0;

  /** Returns consecutive UUIDs, so that inserting them touches few pages of each index. */
  createId(): string {
    return this.idPrefix + (this.idCount++).toString(16).padStart(ID_COUNTER_LENGTH, '0');
  }

  /** Keeps only the first error of a cell, because later ones follow from it. */
  addError(rowNumber: number, field: string | null, message: string): void {
    const key = `${rowNumber}:${field}`;
    if (this.errorsByCell.size < MAX_IMPORT_ERROR_COUNT && !this.errorsByCell.has(key))
      this.errorsByCell.set(key, { rowNumber, field, message });
  }

  /** Returns the output of `schema`, or records its issues and returns undefined. */
  validateRow<Schema extends z.ZodType>(
    rowNumber: number,
    schema: Schema,
    values: object,
  ): z.output<Schema> | undefined {
    const { data, error } = schema.safeParse(values, { error: getIssueMessage });
    for (const { path, message } of error?.issues ?? [])
      this.addError(rowNumber, String(path[0]), message);
    return data;
  }

  /** Returns the first row with each key, and records an error at `field` of the others. */
  removeDuplicates<Row extends { rowNumber: number }>(
    rows: Row[],
    field: string,
    getKey: (row: Row) => string,
  ): Row[] {
    const firstRows = new Map<string, Row>();
    for (const row of rows) {
      const key = getKey(row);
      const firstRow = firstRows.get(key);
      if (firstRow)
        this.addError(
          row.rowNumber,
          field,
          `Already in row ${firstRow.rowNumber}. Keep one of the two rows`,
        );
      else firstRows.set(key, row);
    }
    return [...firstRows.values()];
  }

  /** `current` is the record as it is now, or undefined if the row creates it. */
  addTarget(rowNumber: number, target: Target, current: Partial<Target> | undefined): void {
    if (!current) {
      this.changes.push({ rowNumber, target, previous: null });
      return;
    }
    const changedEntries = Object.entries(current).filter(
      ([field, value]) => !isSameValue(value, target[field]),
    );
    if (changedEntries.length === 0) this.unchangedCount++;
    else
      this.changes.push({
        rowNumber,
        target,
        previous: Object.fromEntries(changedEntries) as Partial<Target>,
      });
  }
}

export function changesAnyField<Target>(
  { previous }: PlannedChange<Target>,
  fields: readonly (keyof Target)[],
): boolean {
  return previous !== null && fields.some(field => field in previous);
}

/** Returns the targets as the argument of `json_to_recordset`. */
export function serializeTargets(changes: PlannedChange[]): string {
  return JSON.stringify(changes.map(change => change.target));
}
