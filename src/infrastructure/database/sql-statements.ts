import type { SqlExecutor, SqlValue } from './sql-database';

/** Values by column name. */
export type IdentifiedRow = Record<string, SqlValue> & { id: string };

const ROWS_PER_INSERT = 100;

export async function queryFirstRow<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> {
  const [row] = await executor.queryRows<Row>(sql, parameters);
  return row ?? null;
}

/** `source` is the SQL after FROM, such as `entries WHERE stage = ?`. */
export async function countRows(
  executor: SqlExecutor,
  source: string,
  parameters?: SqlValue[],
): Promise<number> {
  const sql = `SELECT count(*) AS rowCount FROM ${source}`;
  return (await queryFirstRow<{ rowCount: number }>(executor, sql, parameters))?.rowCount ?? 0;
}

/** Inserts `rows` in batches. Their keys are column names, in the same order in every row. */
export async function insertRows(
  executor: SqlExecutor,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    const batch = rows.slice(index, index + ROWS_PER_INSERT);
    await executor.runStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => Object.values(row)),
    );
  }
}

/** Sets the given columns of the row whose primary key is `id`. */
export function updateRow(
  executor: SqlExecutor,
  table: string,
  { id, ...columns }: IdentifiedRow,
): Promise<void> {
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  return executor.runStatement(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    id,
  ]);
}

/** Call after a deletion: `secure_delete` does not clear the old page images in the WAL file. */
export async function truncateWriteAheadLog(executor: SqlExecutor): Promise<void> {
  // The deletion is already committed, and a later checkpoint completes a failed one.
  await executor.executeScript('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}
