import { syncNotifications } from '@/application/reminder/reminder-operations';
import type { Runtime } from '@/application/runtime/runtime';
import { createLovedOneInputSchema, type LovedOne } from '@/domain/loved-one';
import {
  findLovedOne,
  insertLovedOnes,
  updateLovedOne,
} from '@/infrastructure/database/loved-one-repository';
import { getCurrentDate } from '@/infrastructure/platform/clock';

/** Inserts or updates by id, so a repeated call adds nothing. Only `setCoverPhoto` changes a cover. */
export async function saveLovedOne(runtime: Runtime, input: LovedOne): Promise<void> {
  const { clock, database } = runtime;
  const lovedOne = createLovedOneInputSchema(getCurrentDate(clock)).parse(input);
  await database.runTransaction(async (transaction) => {
    const savedLovedOne = await findLovedOne(transaction, lovedOne.id);
    if (!savedLovedOne) return insertLovedOnes(transaction, [lovedOne]);
    return updateLovedOne(transaction, {
      ...lovedOne,
      coverPhotoPath: savedLovedOne.coverPhotoPath,
    });
  });
  // The save is committed, and the next return to the foreground repeats a failed sync.
  await syncNotifications(runtime).catch(() => undefined);
}
