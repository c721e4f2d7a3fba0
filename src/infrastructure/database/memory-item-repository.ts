import type { MemoryItem, MemoryKind, MemoryLocation, PhotoItem } from '@/domain/memory-item';

import type { SqlExecutor } from './sql-database';
import {
  countRows,
  type IdentifiedRow,
  insertRows,
  queryFirstRow,
  updateRow,
} from './sql-statements';

export const MEMORY_ITEM_COLUMNS = `id, loved_one_id AS lovedOneId, album_id AS albumId, kind,
  file_path AS filePath, duration_sec AS durationSec, created_at AS createdAt, caption, text`;

export const MEMORY_PAGE_SIZE = 60;

const LOCATION_CONDITION = 'loved_one_id = ? AND album_id IS ?';
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

export type MemoryCursor = Pick<MemoryItem, 'createdAt' | 'id'>;
export type MemoryCounts = Record<MemoryKind, number>;

function serializeMemoryItem(item: MemoryItem): IdentifiedRow {
  return {
    id: item.id,
    loved_one_id: item.lovedOneId,
    album_id: item.albumId,
    kind: item.kind,
    file_path: item.filePath,
    duration_sec: item.durationSec,
    created_at: item.createdAt,
    caption: item.caption,
    text: item.text,
  };
}

export function findMemoryItem(executor: SqlExecutor, id: string): Promise<MemoryItem | null> {
  const sql = `SELECT ${MEMORY_ITEM_COLUMNS} FROM memory_items WHERE id = ?`;
  return queryFirstRow(executor, sql, [id]);
}

/** Returns up to `MEMORY_PAGE_SIZE` items that are older than `cursor`, newest first. */
export function listMemoryItemPage(
  executor: SqlExecutor,
  { lovedOneId, albumId }: MemoryLocation,
  cursor: MemoryCursor | null = null,
): Promise<MemoryItem[]> {
  return executor.queryRows(
    `SELECT ${MEMORY_ITEM_COLUMNS} FROM memory_items
     WHERE ${LOCATION_CONDITION} ${cursor ? 'AND (created_at, id) < (?, ?)' : ''}
     ${NEWEST_FIRST} LIMIT ${MEMORY_PAGE_SIZE}`,
    [lovedOneId, albumId, ...(cursor ? [cursor.createdAt, cursor.id] : [])],
  );
}

/** Returns every photo in the order of `listMemoryItemPage`. */
export function listPhotoItems(
  executor: SqlExecutor,
  { lovedOneId, albumId }: MemoryLocation,
): Promise<PhotoItem[]> {
  return executor.queryRows(
    `SELECT ${MEMORY_ITEM_COLUMNS} FROM memory_items
     WHERE ${LOCATION_CONDITION} AND kind = 'photo' ${NEWEST_FIRST}`,
    [lovedOneId, albumId],
  );
}

export function countMemoryItems(
  executor: SqlExecutor,
  { lovedOneId, albumId }: MemoryLocation,
): Promise<number> {
  return countRows(executor, `memory_items WHERE ${LOCATION_CONDITION}`, [lovedOneId, albumId]);
}

/** Counts the loved one's items, including those in albums. */
export async function countMemoryItemsByKind(
  executor: SqlExecutor,
  lovedOneId: string,
): Promise<MemoryCounts> {
  const rows = await executor.queryRows<{ kind: MemoryKind; itemCount: number }>(
    'SELECT kind, count(*) AS itemCount FROM memory_items WHERE loved_one_id = ? GROUP BY kind',
    [lovedOneId],
  );
  const counts = { photo: 0, voice: 0, text: 0 };
  for (const { kind, itemCount } of rows) counts[kind] = itemCount;
  return counts;
}

export async function listMemoryFilePaths(
  executor: SqlExecutor,
  lovedOneId: string,
): Promise<string[]> {
  const rows = await executor.queryRows<{ filePath: string }>(
    'SELECT file_path AS filePath FROM memory_items WHERE loved_one_id = ? AND file_path IS NOT NULL',
    [lovedOneId],
  );
  return rows.map((row) => row.filePath);
}

export function insertMemoryItems(
  executor: SqlExecutor,
  items: readonly MemoryItem[],
): Promise<void> {
  return insertRows(executor, 'memory_items', items.map(serializeMemoryItem));
}

export function updateMemoryItem(executor: SqlExecutor, item: MemoryItem): Promise<void> {
  return updateRow(executor, 'memory_items', serializeMemoryItem(item));
}

export function deleteMemoryItem(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM memory_items WHERE id = ?', [id]);
}
