import { resolveMemoryLocation } from '@/application/memories/resolve-memory-location';
import type { Runtime } from '@/application/runtime/runtime';
import { type MemoryItem, memoryItemSchema } from '@/domain/memory-item';
import {
  findMemoryItem,
  insertMemoryItems,
} from '@/infrastructure/database/memory-item-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { assertFileExists } from '@/infrastructure/files/file-system';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { getCurrentTimestamp } from '@/infrastructure/platform/clock';

type VoiceMemoryFields = Omit<MemoryItem, 'kind' | 'text' | 'createdAt'> & { filePath: string };

/** Does nothing if `fields.id` exists. Rejects with `NotFound` if the file is missing. */
export async function insertVoiceMemory(
  { clock, fileSystem }: Runtime,
  transaction: SqlExecutor,
  fields: VoiceMemoryFields,
): Promise<void> {
  await assertFileExists(fileSystem, getMediaFileUri(fileSystem, fields.filePath));
  if (await findMemoryItem(transaction, fields.id)) return;
  const item = memoryItemSchema.parse({
    ...fields,
    ...(await resolveMemoryLocation(transaction, fields)),
    kind: 'voice',
    text: '',
    createdAt: getCurrentTimestamp(clock),
  });
  await insertMemoryItems(transaction, [item]);
}
