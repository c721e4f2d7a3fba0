import {
  listMemoryDrafts,
  writeMemoryDraft,
} from '@/infrastructure/storage/memory-draft-repository';
import {
  createMemorialRuntime,
  failStatements,
  listMediaFileUris,
  listStoredMemories,
  LOVED_ONE,
} from '@test/helpers/memorial';
import {
  createAlbum,
  createPhotoMemory,
  createTextMemory,
  createVoiceMemory,
} from '@test/helpers/memorial-records';
import { createLovedOne } from '@test/helpers/records';

import { saveAlbum } from './album-operations';
import { deleteMemory, editMemory, shareMemory } from './memory-operations';

const photo = createPhotoMemory(LOVED_ONE.id);

describe('without Premium', () => {
  it.each([
    ['editMemory', (runtime) => editMemory(runtime, { id: photo.id, caption: 'Changed' })],
    ['saveAlbum', (runtime) => saveAlbum(runtime, createAlbum(LOVED_ONE.id))],
  ])('%s is refused', async (_name, runOperation) => {
    const runtime = await createMemorialRuntime({ billingMode: 'loaded', memoryItems: [photo] });

    await expect(runOperation(runtime)).rejects.toMatchObject({ code: 'PremiumRequired' });
  });
});

describe('editMemory', () => {
  it("does not move a memory into another loved one's album", async () => {
    const otherLovedOne = createLovedOne();
    const album = createAlbum(otherLovedOne.id);
    const runtime = await createMemorialRuntime({
      lovedOnes: [LOVED_ONE, otherLovedOne],
      albums: [album],
      memoryItems: [photo],
    });

    await editMemory(runtime, { id: photo.id, albumId: album.id });

    expect(await listStoredMemories(runtime)).toEqual([photo]);
  });
});

describe('deleteMemory', () => {
  it('deletes the row and the file on any plan', async () => {
    const runtime = await createMemorialRuntime({ billingMode: 'loaded', memoryItems: [photo] });

    await deleteMemory(runtime, photo);

    expect(await listStoredMemories(runtime)).toEqual([]);
    expect(listMediaFileUris(runtime)).toEqual([]);
  });

  it('keeps the file when the row cannot be deleted', async () => {
    const runtime = await createMemorialRuntime({ memoryItems: [photo] });
    await failStatements(runtime, 'DELETE', 'memory_items');

    await expect(deleteMemory(runtime, photo)).rejects.toThrow('disk is full');

    expect(listMediaFileUris(runtime)).toHaveLength(1);
  });

  it("deletes a written memory's draft", async () => {
    const memory = createTextMemory(LOVED_ONE.id);
    const runtime = await createMemorialRuntime({ memoryItems: [memory] });
    await writeMemoryDraft(runtime.keyValueStore, { ...memory, text: 'Edited' });

    await deleteMemory(runtime, memory);

    expect(await listMemoryDrafts(runtime.keyValueStore, LOVED_ONE.id)).toEqual([]);
  });
});

describe('shareMemory', () => {
  it.each([
    ['Photo 2027-03-15.jpg', 'image/jpeg', photo],
    ['Voice note 2027-03-15.m4a', 'audio/mp4', createVoiceMemory(LOVED_ONE.id)],
  ])('shares "%s" as %s on any plan', async (name, mimeType, item) => {
    const runtime = await createMemorialRuntime({ billingMode: 'loaded', memoryItems: [item] });

    await shareMemory(runtime, item);

    expect(runtime.fileExporter.sharedFiles).toMatchObject([{ name, mimeType }]);
  });
});
