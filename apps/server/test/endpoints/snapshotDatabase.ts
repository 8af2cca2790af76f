import { deleteAllRows, getTestContext, listTableNames } from '../testServer';

/** Reads every row, and returns the function that restores the database to those rows. */
export async function snapshotDatabase() {
  const pool = getTestContext().db.$client;
  const columns = (await listTableNames()).map(
    name => `(select json_agg(table_row)::text from "${name}" as table_row) as "${name}"`,
  );
  const { rows } = await pool.query(`select ${columns.join(', ')}`);
  const tables = Object.entries(rows[0]).filter(([, rowsJson]) => rowsJson !== null);
  const insertions = tables.map(
    ([name], index) => `"restored_${name}" as (
      insert into "${name}" overriding system value
      select * from json_populate_recordset(null::"${name}", $${index + 1}))`,
  );

  return async () => {
    await deleteAllRows();
    await pool.query(
      `with ${insertions.join(', ')} select`,
      tables.map(([, rowsJson]) => rowsJson),
    );
  };
}
