import type { Album } from '@/domain/album';

import type { SqlExecutor } from './sql-database';
import { type IdentifiedRow, insertRows, queryFirstRow, updateRow } from './sql-statements';

export const ALBUM_COLUMNS = 'id, loved_one_id AS lovedOneId, title, created_at AS createdAt';

const COVER_PHOTO_COUNT = 3;

export interface AlbumSummary extends Album {
  memoryCount: number;
  /** The media paths of the newest photos, at most `COVER_PHOTO_COUNT`. */
  coverPhotoPaths: string[];
}

function serializeAlbum(album: Album): IdentifiedRow {
  return {
    id: album.id,
    loved_one_id: album.lovedOneId,
    title: album.title,
    created_at: album.createdAt,
  };
}

export function findAlbum(executor: SqlExecutor, id: string): Promise<Album | null> {
  return queryFirstRow(executor, `SELECT ${ALBUM_COLUMNS} FROM albums WHERE id = ?`, [id]);
}

/** Returns the loved one's albums, newest first. */
export async function listAlbumSummaries(
  executor: SqlExecutor,
  lovedOneId: string,
): Promise<AlbumSummary[]> {
  const rows = await executor.queryRows<Album & { memoryCount: number; coverJson: string }>(
    `SELECT ${ALBUM_COLUMNS},
       (SELECT count(*) FROM memory_items WHERE album_id = albums.id) AS memoryCount,
       (SELECT json_group_array(file_path) FROM (
          SELECT file_path FROM memory_items WHERE album_id = albums.id AND kind = 'photo'
          ORDER BY created_at DESC, id DESC LIMIT ${COVER_PHOTO_COUNT})) AS coverJson
     FROM albums WHERE loved_one_id = ? ORDER BY created_at DESC`,
    [lovedOneId],
  );
  return rows.map(({ coverJson, ...album }) => ({
    ...album,
    coverPhotoPaths: JSON.parse(coverJson) as string[],
  }));
}

export function insertAlbums(executor: SqlExecutor, albums: readonly Album[]): Promise<void> {
  return insertRows(executor, 'albums', albums.map(serializeAlbum));
}

export function updateAlbum(executor: SqlExecutor, album: Album): Promise<void> {
  return updateRow(executor, 'albums', serializeAlbum(album));
}

/** The album's memory items remain, with a null `albumId`. */
export function deleteAlbum(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM albums WHERE id = ?', [id]);
}
