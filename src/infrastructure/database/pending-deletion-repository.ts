import type { SqlExecutor } from './sql-database';
import { countRows, insertRows } from './sql-statements';

export interface PendingDeletion {
  kind: 'media-file' | 'stored-value' | 'anniversary-reminder';
  /** A media path, a key of the key-value store or a loved one's id, according to `kind`. */
  target: string;
  /** A `stored-value` is deleted only while it equals this, so a later edit is kept. */
  expectedValue?: string | null;
}

export function insertPendingDeletions(
  executor: SqlExecutor,
  deletions: readonly PendingDeletion[],
): Promise<void> {
  const rows = deletions.map(({ kind, target, expectedValue = null }) => ({
    kind,
    target,
    expected_value: expectedValue,
  }));
  return insertRows(executor, 'pending_deletions', rows);
}

export function countPendingDeletions(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'pending_deletions');
}

/** Omits each media file that a memory item or a cover references. */
export function listUnreferencedDeletions(executor: SqlExecutor): Promise<PendingDeletion[]> {
  return executor.queryRows(
    `SELECT kind, target, expected_value AS expectedValue FROM pending_deletions
     WHERE target NOT IN (
       SELECT file_path FROM memory_items WHERE file_path IS NOT NULL
       UNION ALL SELECT cover_photo_path FROM loved_ones WHERE cover_photo_path IS NOT NULL)`,
  );
}

export function cancelPendingDeletion(executor: SqlExecutor, target: string): Promise<void> {
  return executor.runStatement('DELETE FROM pending_deletions WHERE target = ?', [target]);
}

export function clearPendingDeletions(executor: SqlExecutor): Promise<void> {
  return executor.runStatement('DELETE FROM pending_deletions');
}
