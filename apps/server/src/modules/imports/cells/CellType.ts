/** A CSV file yields only strings. Strings are trimmed, and an empty cell is `''`. */
export type Cell = string | number | boolean | Date;

/** Why a cell cannot be read. It is not an Error, because a file can have a million of them. */
export class InvalidCell {
  /** `message` is in the operator's words. */
  constructor(readonly message: string) {}
}

/** Converts between a column's cells and a field's values. The contract's schemas hold the rules. */
export interface CellType<Value> {
  /** `cell` is not empty. */
  parseCell(cell: Cell): Value | InvalidCell;
  /** The value of an empty cell. Without it, an empty cell keeps the record's current value. */
  emptyValue?: Value;
  /** Returns the cell for an export. */
  formatCell(value: NonNullable<Value>): string | number;
  /** Returns the text for a preview, if that differs from `formatCell`. */
  formatPreview?(value: NonNullable<Value>): string;
}

export type CellTypes<Values> = { [Field in keyof Values]: CellType<Values[Field]> };
