import type { Runtime } from '@/application/runtime/runtime';
import { updateSettings } from '@/application/settings/settings';
import {
  clearPendingDeletions,
  countPendingDeletions,
  insertPendingDeletions,
  listUnreferencedDeletions,
  type PendingDeletion,
} from '@/infrastructure/database/pending-deletion-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { truncateWriteAheadLog } from '@/infrastructure/database/sql-statements';
import { deleteMediaFile } from '@/infrastructure/files/media-files';

/** The files are deleted only if `transaction` commits. A null path is skipped. */
export function scheduleFileDeletions(
  transaction: SqlExecutor,
  mediaPaths: readonly (string | null)[],
): Promise<void> {
  return insertPendingDeletions(
    transaction,
    mediaPaths.filter((path) => path !== null).map((target) => ({ kind: 'media-file', target })),
  );
}

/** The current value of `key`, if it has one, is deleted only if `transaction` commits. */
export async function scheduleValueDeletion(
  { keyValueStore }: Runtime,
  transaction: SqlExecutor,
  key: string,
): Promise<void> {
  const expectedValue = await keyValueStore.getItem(key);
  if (expectedValue === null) return;
  await insertPendingDeletions(transaction, [{ kind: 'stored-value', target: key, expectedValue }]);
}

async function deleteTarget(
  runtime: Runtime,
  { kind, target, expectedValue }: PendingDeletion,
): Promise<void> {
  const { fileSystem, keyValueStore } = runtime;
  switch (kind) {
    case 'media-file':
      return deleteMediaFile(fileSystem, target);
    case 'stored-value':
      if ((await keyValueStore.getItem(target)) !== expectedValue) return;
      return keyValueStore.removeItem(target);
    case 'anniversary-reminder':
      return updateSettings(runtime, ({ anniversaryReminders: reminders }) => ({
        anniversaryReminders: reminders.filter(({ lovedOneId }) => lovedOneId !== target),
      }));
  }
}

/**
 * Deletes only what a committed row names, so an empty database or a failed read deletes nothing.
 * If one deletion fails, the others still run, every row remains and the call rejects.
 */
export async function runPendingDeletions(runtime: Runtime): Promise<void> {
  if ((await countPendingDeletions(runtime.database)) === 0) return;
  // The transaction keeps a file from gaining a reference between its check and its deletion.
  await runtime.database.runTransaction(async (transaction) => {
    const deletions = await listUnreferencedDeletions(transaction);
    const results = await Promise.allSettled(
      deletions.map((deletion) => deleteTarget(runtime, deletion)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    await clearPendingDeletions(transaction);
  });
}

/** Call after a deletion commits. Never rejects: the next launch repeats what fails. */
export async function purgeDeletedContent(runtime: Runtime): Promise<void> {
  await runPendingDeletions(runtime).catch(() => undefined);
  await truncateWriteAheadLog(runtime.database);
}
