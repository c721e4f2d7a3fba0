import type { LovedOne } from '@/domain/loved-one';

import type { SqlExecutor } from './sql-database';
import { type IdentifiedRow, insertRows, queryFirstRow, updateRow } from './sql-statements';

const LOVED_ONE_COLUMNS = `id, name, relationship, birth_date AS birthDate,
  death_date AS deathDate, cover_photo_path AS coverPhotoPath`;

function serializeLovedOne(lovedOne: LovedOne): IdentifiedRow {
  return {
    id: lovedOne.id,
    name: lovedOne.name,
    relationship: lovedOne.relationship,
    birth_date: lovedOne.birthDate,
    death_date: lovedOne.deathDate,
    cover_photo_path: lovedOne.coverPhotoPath,
  };
}

export function findLovedOne(executor: SqlExecutor, id: string): Promise<LovedOne | null> {
  return queryFirstRow(executor, `SELECT ${LOVED_ONE_COLUMNS} FROM loved_ones WHERE id = ?`, [id]);
}

/** Returns loved ones in insertion order. */
export function listLovedOnes(executor: SqlExecutor): Promise<LovedOne[]> {
  return executor.queryRows(`SELECT ${LOVED_ONE_COLUMNS} FROM loved_ones ORDER BY rowid`);
}

export function insertLovedOnes(
  executor: SqlExecutor,
  lovedOnes: readonly LovedOne[],
): Promise<void> {
  return insertRows(executor, 'loved_ones', lovedOnes.map(serializeLovedOne));
}

export function updateLovedOne(executor: SqlExecutor, lovedOne: LovedOne): Promise<void> {
  return updateRow(executor, 'loved_ones', serializeLovedOne(lovedOne));
}

/** Cascades to albums and memory items, and unlinks entries. */
export function deleteLovedOne(executor: SqlExecutor, id: string): Promise<void> {
  return executor.runStatement('DELETE FROM loved_ones WHERE id = ?', [id]);
}

export interface LovedOneSummary extends LovedOne {
  memoryCount: number;
}

export function listLovedOneSummaries(executor: SqlExecutor): Promise<LovedOneSummary[]> {
  return executor.queryRows(
    `SELECT ${LOVED_ONE_COLUMNS},
       (SELECT count(*) FROM memory_items WHERE loved_one_id = loved_ones.id) AS memoryCount
     FROM loved_ones ORDER BY rowid`,
  );
}
