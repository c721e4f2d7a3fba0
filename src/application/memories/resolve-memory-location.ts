import { AppError } from '@/domain/app-error';
import type { MemoryLocation } from '@/domain/memory-item';
import { findAlbum } from '@/infrastructure/database/album-repository';
import { findLovedOne } from '@/infrastructure/database/loved-one-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';

/**
 * Falls back to the loved one's page if `albumId` was deleted or is another loved one's.
 * Rejects with `NotFound` if `lovedOneId` was deleted.
 */
export async function resolveMemoryLocation(
  executor: SqlExecutor,
  { lovedOneId, albumId }: MemoryLocation,
): Promise<MemoryLocation> {
  if (!(await findLovedOne(executor, lovedOneId))) {
    throw new AppError('NotFound', `No loved one has id ${lovedOneId}`);
  }
  const album = albumId ? await findAlbum(executor, albumId) : null;
  return { lovedOneId, albumId: album?.lovedOneId === lovedOneId ? albumId : null };
}
