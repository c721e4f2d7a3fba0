import type { Services } from '@/application/runtime/services';
import { AppError } from '@/domain/app-error';
import { getJournalDirectoryUri } from '@/infrastructure/files/media-files';
import { deleteTemporaryFiles } from '@/infrastructure/files/temporary-files';
import type { KeyValueStore } from '@/infrastructure/storage/key-value-store';
import { SETTINGS_KEY } from '@/infrastructure/storage/settings-repository';

const ERASE_PENDING_KEY = 'erase-pending';

/** The lock setting outlasts all content, and the pending flag outlasts everything. */
const LAST_DELETED_KEYS = [SETTINGS_KEY, ERASE_PENDING_KEY];

export function markErasePending(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItem(ERASE_PENDING_KEY, 'true');
}

export async function isErasePending(keyValueStore: KeyValueStore): Promise<boolean> {
  return (await keyValueStore.getItem(ERASE_PENDING_KEY)) === 'true';
}

async function deleteAllKeys(keyValueStore: KeyValueStore): Promise<void> {
  const storedKeys = await keyValueStore.getAllKeys();
  const otherKeys = storedKeys.filter((key) => !LAST_DELETED_KEYS.includes(key));
  for (const key of [...otherKeys, ...LAST_DELETED_KEYS]) await keyValueStore.removeItem(key);
}

/**
 * Deletes the whole journal directory and every key, so a new feature's data needs no step here.
 * Startup calls it before the database opens. Each step can be repeated.
 */
export async function eraseStoredData(services: Services): Promise<void> {
  const { fileSystem, keyValueStore, reminderScheduler, widgetStore } = services;
  try {
    await fileSystem.deleteDirectory(getJournalDirectoryUri(fileSystem));
    await deleteTemporaryFiles(fileSystem);
    await reminderScheduler.clearNotifications();
    await widgetStore.clearPrompts();
    await deleteAllKeys(keyValueStore);
  } catch (error) {
    throw new AppError('EraseIncomplete', 'A step of eraseStoredData failed', { cause: error });
  }
}
