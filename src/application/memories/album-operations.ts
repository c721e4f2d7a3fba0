import { getCurrentPlanAccess } from '@/application/plan/plan-access';
import type { Runtime } from '@/application/runtime/runtime';
import { type Album, albumSchema } from '@/domain/album';
import { assertFeatureUnlocked } from '@/domain/plan-access';
import {
  deleteAlbum,
  findAlbum,
  insertAlbums,
  updateAlbum,
} from '@/infrastructure/database/album-repository';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';

/** Creates the album, or renames the one that has its id. */
export async function saveAlbum(runtime: Runtime, input: Omit<Album, 'createdAt'>): Promise<void> {
  assertFeatureUnlocked(getCurrentPlanAccess(runtime), 'media');
  const album = albumSchema.parse({ ...input, createdAt: getCurrentTimestamp(runtime.clock) });
  await runtime.database.runTransaction(async (transaction) => {
    const savedAlbum = await findAlbum(transaction, album.id);
    if (savedAlbum) await updateAlbum(transaction, { ...savedAlbum, title: album.title });
    else await insertAlbums(transaction, [album]);
  });
}

/** The album's memories move to the loved one's page. */
export async function removeAlbum({ database }: Runtime, id: string): Promise<void> {
  await deleteAlbum(database, id);
  await truncateWriteAheadLog(database);
}
