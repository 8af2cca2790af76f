import type { CsvRow } from '../csv/sendCsv';
import type { Importer } from './Importer';
import type { FieldValues } from './ImportPlan';

/** Converts records to the header and the rows that `importer` reads back. */
export function formatRecords(
  { columns, cellTypes }: Importer,
  recordBatches: AsyncIterable<FieldValues[]>,
): { header: string[]; batches: AsyncIterable<CsvRow[]> } {
  const fields = Object.keys(columns);

  function formatRecord(record: FieldValues): CsvRow {
    return fields.map(field => {
      const value = record[field] ?? null;
      return value === null ? null : (cellTypes[field]?.formatCell(value) ?? null);
    });
  }

  async function* formatBatches(): AsyncGenerator<CsvRow[]> {
    for await (const records of recordBatches) yield records.map(formatRecord);
  }

  return { header: Object.values(columns).map(column => column.label), batches: formatBatches() };
}
