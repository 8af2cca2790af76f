import type { ImportColumns } from '@pasyal/core/contracts/admin/importColumns';
import type { Queryable, Transaction } from '../../db/database';
import type { CellTypes } from './cells/CellType';
import type { FieldValues, ImportPlan, ParsedRow, PlannedChange } from './ImportPlan';

export interface ExportFilter {
  mallId?: string;
  storeId?: string;
}

/** One kind of import. `Values` has a field for each column, and `Target` adds the IDs to write. */
export interface Importer<
  Values extends FieldValues = FieldValues,
  Target extends FieldValues = FieldValues,
> {
  columns: ImportColumns;
  cellTypes: CellTypes<Values>;
  describeTarget(target: Target): { label: string; detail: string };
  /** Yields the current records in batches, and holds no connection between them. */
  exportRecords(db: Queryable, filter: ExportFilter): AsyncIterable<Values[]>;
  /** Compares `rows` with the current records, and writes nothing. */
  planChanges(db: Queryable, rows: ParsedRow<Values>[], plan: ImportPlan<Target>): Promise<void>;
  /** Locks the records of one batch. Throws OutdatedPlanError if one has changed since the plan. */
  lockBatch(tx: Transaction, changes: PlannedChange<Target>[]): Promise<void>;
  /** Writes one batch in the import's transaction, after every batch has been locked. */
  writeBatch(tx: Transaction, changes: PlannedChange<Target>[], now: Date): Promise<void>;
  /**
   * Updates rows that checkouts lock too, in a short transaction after the import has committed.
   * No state of the records may make it fail.
   */
  finishBatch?(tx: Transaction, changes: PlannedChange<Target>[]): Promise<void>;
}
