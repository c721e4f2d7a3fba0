import { purgeDeletedContent } from '@/application/memories/purge-deleted-content';
import type { Runtime } from '@/application/runtime/runtime';
import { createLovedOneInputSchema, type LovedOne } from '@/domain/loved-one';
import {
  findLovedOne,
  insertLovedOnes,
  updateLovedOne,
} from '@/infrastructure/database/loved-one-repository';
import { getCurrentDate } from '@/infrastructure/platform/clock';

/** Inserts or updates by id, so a repeated call adds nothing. Deletes a replaced cover photo. */
export async function saveLovedOne(runtime: Runtime, input: LovedOne): Promise<void> {
  const lovedOne = createLovedOneInputSchema(getCurrentDate(runtime.clock)).parse(input);
  const previousCoverPath = await runtime.database.runTransaction(async (transaction) => {
    const savedLovedOne = await findLovedOne(transaction, lovedOne.id);
    if (savedLovedOne) await updateLovedOne(transaction, lovedOne);
    else await insertLovedOnes(transaction, [lovedOne]);
    return savedLovedOne?.coverPhotoPath;
  });
  if (previousCoverPath && previousCoverPath !== lovedOne.coverPhotoPath) {
    await purgeDeletedContent(runtime, [previousCoverPath]);
  }
}
