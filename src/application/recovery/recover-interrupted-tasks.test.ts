import { saveJournalEntry } from '@/application/entries/save-journal-entry';
import { deleteMemory } from '@/application/memories/memory-operations';
import { startRuntime } from '@/application/runtime/start-runtime';
import { startRecording, stopRecording } from '@/application/voice/recording-operations';
import { discardUnsavedTake, listUnsavedTakes } from '@/application/voice/unsaved-takes';
import { listDrafts, writeDraft } from '@/infrastructure/storage/draft-repository';
import { getVoiceTakeKey } from '@/infrastructure/storage/voice-take-repository';
import { exportBackupBytes, restoreBackupBytes } from '@test/helpers/backup-journal';
import {
  createMemorialRuntime,
  listMediaFileUris,
  LOVED_ONE,
  PAGE_LOCATION,
} from '@test/helpers/memorial';
import { createPhotoMemory } from '@test/helpers/memorial-records';
import { createDraft } from '@test/helpers/records';
import { fillStorage } from '@test/helpers/seeded-services';
import { recordTake } from '@test/helpers/voice';

const photo = createPhotoMemory(LOVED_ONE.id);

function relaunchApp(runtime) {
  return startRuntime(runtime, jest.fn());
}

function failNextCall(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('I/O error'));
}

it('keeps every file when the database comes up empty', async () => {
  const runtime = await createMemorialRuntime({ memoryItems: [photo] });
  await runtime.sqlConnection.deleteDatabase();

  await relaunchApp(runtime);

  expect(listMediaFileUris(runtime)).toHaveLength(1);
});

it('keeps the file of a take whose record is corrupt', async () => {
  const runtime = await createMemorialRuntime();
  const take = await recordTake(runtime, 5, PAGE_LOCATION);
  await runtime.keyValueStore.setItem(getVoiceTakeKey(take.id), '{');

  await relaunchApp(runtime);

  expect(listMediaFileUris(runtime)).toHaveLength(1);
});

it('keeps a file that another memory references', async () => {
  const otherPhoto = createPhotoMemory(LOVED_ONE.id, { filePath: photo.filePath });
  const runtime = await createMemorialRuntime({ memoryItems: [photo, otherPhoto] });
  await deleteMemory(runtime, photo);

  await relaunchApp(runtime);

  expect(listMediaFileUris(runtime)).toHaveLength(1);
});

it('keeps a draft that was edited after its deletion failed', async () => {
  const draft = createDraft();
  const runtime = await createMemorialRuntime({ drafts: [draft] });
  failNextCall(runtime.keyValueStore, 'removeItem');
  await saveJournalEntry(runtime, draft);
  await writeDraft(runtime.keyValueStore, { ...draft, body: 'Edited' });

  await relaunchApp(runtime);

  expect(await listDrafts(runtime.keyValueStore)).toMatchObject([{ body: 'Edited' }]);
});

it('keeps a take that was restored after its deletion failed', async () => {
  const runtime = await createMemorialRuntime();
  const take = await recordTake(runtime, 5, PAGE_LOCATION);
  const backupBytes = await exportBackupBytes(runtime);
  failNextCall(runtime.fileSystem, 'deleteFile');
  await discardUnsavedTake(runtime, take);
  await restoreBackupBytes(runtime, backupBytes);

  await relaunchApp(runtime);

  expect(listMediaFileUris(runtime)).toHaveLength(1);
});

it('offers a take that was stopped with storage full', async () => {
  const runtime = await createMemorialRuntime();
  await startRecording(runtime, PAGE_LOCATION);
  runtime.clock.advanceTime(5_000);
  await fillStorage(runtime);
  await expect(stopRecording(runtime)).rejects.toThrow('disk is full');

  const nextRuntime = await relaunchApp(runtime);

  expect(await listUnsavedTakes(nextRuntime, LOVED_ONE.id)).toMatchObject([{ durationSec: 5 }]);
});
