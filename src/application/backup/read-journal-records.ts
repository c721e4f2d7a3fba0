import type { Runtime } from '@/application/runtime/runtime';
import { getSettings } from '@/application/settings/settings';
import {
  countUnsavedRecords,
  type JournalContent,
  type JournalRecords,
  listMediaPaths,
  preferencesSchema,
  type RecordCounts,
} from '@/domain/backup/journal-records';
import { countSavedRecords, readSavedRecords } from '@/infrastructure/database/backup-repository';
import { listLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { readUnsavedRecords } from '@/infrastructure/storage/unsaved-records-repository';

/** Reads the whole journal, whatever the plan hides. */
export async function readJournalRecords(runtime: Runtime): Promise<JournalRecords> {
  const savedRecords = await runtime.database.runTransaction(readSavedRecords);
  const lovedOneIds = savedRecords.lovedOnes.map(({ id }) => id);
  const unsavedRecords = await readUnsavedRecords(runtime.keyValueStore, lovedOneIds);
  return {
    ...savedRecords,
    ...unsavedRecords,
    voiceTakes: [...unsavedRecords.voiceTakes, ...runtime.recordingStore.getState().unwrittenTakes],
    preferences: preferencesSchema.parse(getSettings(runtime)),
  };
}

export async function readRecordCounts({
  database,
  keyValueStore,
}: Runtime): Promise<RecordCounts> {
  const lovedOneIds = (await listLovedOnes(database)).map(({ id }) => id);
  return {
    ...(await countSavedRecords(database)),
    draft: countUnsavedRecords(await readUnsavedRecords(keyValueStore, lovedOneIds)),
  };
}

export interface MediaFile {
  mediaPath: string;
  uri: string;
  sizeBytes: number;
}

/** Splits the media that `content` references into the files that exist and those that do not. */
export async function findMediaFiles(
  { fileSystem }: Runtime,
  content: JournalContent,
): Promise<{ mediaFiles: MediaFile[]; missingPaths: string[] }> {
  const mediaFiles: MediaFile[] = [];
  const missingPaths: string[] = [];
  for (const mediaPath of listMediaPaths(content)) {
    const uri = getMediaFileUri(fileSystem, mediaPath);
    const sizeBytes = await fileSystem.getFileSize(uri);
    if (sizeBytes === null) missingPaths.push(mediaPath);
    else mediaFiles.push({ mediaPath, uri, sizeBytes });
  }
  return { mediaFiles, missingPaths };
}
