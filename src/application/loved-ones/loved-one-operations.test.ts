import { deleteMemory } from '@/application/memories/memory-operations';
import { findEntry } from '@/infrastructure/database/entry-repository';
import { listLovedOnes } from '@/infrastructure/database/loved-one-repository';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import {
  listMemoryDrafts,
  writeMemoryDraft,
} from '@/infrastructure/storage/memory-draft-repository';
import {
  createMemorialRuntime,
  failStatements,
  listMediaFileUris,
  LOVED_ONE,
} from '@test/helpers/memorial';
import { createPhotoMemory, createTextMemory } from '@test/helpers/memorial-records';
import { createEntry, createLovedOne } from '@test/helpers/records';

import { copyPhotoToCover } from './cover-photo';
import { removeLovedOne } from './remove-loved-one';
import { saveLovedOne } from './save-loved-one';

const photo = createPhotoMemory(LOVED_ONE.id);

describe('saveLovedOne', () => {
  it('updates the loved one that has the same id', async () => {
    const runtime = await createMemorialRuntime();

    await saveLovedOne(runtime, { ...LOVED_ONE, name: ' Mom ' });

    expect(await listLovedOnes(runtime.database)).toEqual([{ ...LOVED_ONE, name: 'Mom' }]);
  });

  it('accepts birth and death on the current date', async () => {
    const runtime = await createMemorialRuntime();
    const dates = { birthDate: '2027-03-15', deathDate: '2027-03-15' };

    await saveLovedOne(runtime, { ...LOVED_ONE, ...dates });

    expect(await listLovedOnes(runtime.database)).toMatchObject([dates]);
  });

  it.each([
    [{ name: ' ' }, 'Add a name'],
    [{ birthDate: '2027-03-16' }, 'in the future'],
    [{ deathDate: '2027-03-16' }, 'in the future'],
    [{ birthDate: '1951-03-04', deathDate: '1951-03-03' }, 'before the day they were born'],
  ])('refuses %j', async (fields, expectedMessage) => {
    const runtime = await createMemorialRuntime();

    await expect(saveLovedOne(runtime, { ...LOVED_ONE, ...fields })).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('copyPhotoToCover', () => {
  it('keeps the cover when the photo is deleted', async () => {
    const runtime = await createMemorialRuntime({ memoryItems: [photo] });

    await copyPhotoToCover(runtime, photo);
    await deleteMemory(runtime, photo);

    const [{ coverPhotoPath }] = await listLovedOnes(runtime.database);
    expect(listMediaFileUris(runtime)).toEqual([
      getMediaFileUri(runtime.fileSystem, coverPhotoPath),
    ]);
  });
});

describe('removeLovedOne', () => {
  it("deletes their cover and media, and no one else's", async () => {
    const otherLovedOne = createLovedOne();
    const otherPhoto = createPhotoMemory(otherLovedOne.id);
    const runtime = await createMemorialRuntime({
      lovedOnes: [LOVED_ONE, otherLovedOne],
      memoryItems: [photo, otherPhoto],
    });
    await copyPhotoToCover(runtime, photo);

    await removeLovedOne(runtime, LOVED_ONE.id);

    expect(listMediaFileUris(runtime)).toEqual([
      getMediaFileUri(runtime.fileSystem, otherPhoto.filePath),
    ]);
  });

  it('keeps their journal entries, unlinked', async () => {
    const entry = createEntry({ lovedOneId: LOVED_ONE.id });
    const runtime = await createMemorialRuntime({ entries: [entry] });

    await removeLovedOne(runtime, LOVED_ONE.id);

    expect(await findEntry(runtime.database, entry.id)).toEqual({ ...entry, lovedOneId: null });
  });

  it('deletes their unsaved written memories', async () => {
    const runtime = await createMemorialRuntime();
    await writeMemoryDraft(runtime.keyValueStore, createTextMemory(LOVED_ONE.id));

    await removeLovedOne(runtime, LOVED_ONE.id);

    expect(await listMemoryDrafts(runtime.keyValueStore, LOVED_ONE.id)).toEqual([]);
  });

  it('keeps every file when the row cannot be deleted', async () => {
    const runtime = await createMemorialRuntime({ memoryItems: [photo] });
    await failStatements(runtime, 'DELETE', 'loved_ones');

    await expect(removeLovedOne(runtime, LOVED_ONE.id)).rejects.toThrow('disk is full');

    expect(listMediaFileUris(runtime)).toHaveLength(1);
  });
});
