import { deleteAlbum, insertAlbums } from '@/infrastructure/database/album-repository';
import { deleteMediaFile, getMediaFileUri } from '@/infrastructure/files/media-files';
import { writeVoiceTake } from '@/infrastructure/storage/voice-take-repository';
import { createAlbum } from '@test/helpers/memorial-records';
import { createLovedOne } from '@test/helpers/records';
import {
  createVoiceRuntime,
  listPageItems,
  LOVED_ONE,
  recordTake,
  refuseMemoryInserts,
} from '@test/helpers/voice';

import { discardUnsavedTake, listUnsavedTakes, saveTake } from './unsaved-takes';

function expectOnlyFile({ fileSystem }, take) {
  expect(fileSystem.listFileUris()).toEqual([getMediaFileUri(fileSystem, take.filePath)]);
}

async function recordAlbumTake(runtime) {
  const album = createAlbum(LOVED_ONE.id);
  await insertAlbums(runtime.database, [album]);
  return recordTake(runtime, 5, { lovedOneId: LOVED_ONE.id, albumId: album.id });
}

describe('saveTake', () => {
  it('keeps the chosen take and discards the others', async () => {
    const runtime = await createVoiceRuntime();
    const firstTake = await recordTake(runtime, 5);
    await recordTake(runtime, 8);

    await saveTake(runtime, firstTake);

    expect(await listPageItems(runtime)).toMatchObject([{ kind: 'voice', durationSec: 5 }]);
    expect(await listUnsavedTakes(runtime, LOVED_ONE.id)).toEqual([]);
    expectOnlyFile(runtime, firstTake);
  });

  it('saves once after a double tap', async () => {
    const runtime = await createVoiceRuntime();
    const take = await recordTake(runtime, 5);

    await Promise.all([saveTake(runtime, take), saveTake(runtime, take)]);

    expect(await listPageItems(runtime)).toHaveLength(1);
  });

  it('saves to the album in which the take was recorded', async () => {
    const runtime = await createVoiceRuntime();
    const take = await recordAlbumTake(runtime);

    await saveTake(runtime, take);

    expect(await runtime.sqlConnection.queryRows('SELECT album_id FROM memory_items')).toEqual([
      { album_id: take.albumId },
    ]);
  });

  it('saves to the page when that album was deleted', async () => {
    const runtime = await createVoiceRuntime();
    const take = await recordAlbumTake(runtime);
    await deleteAlbum(runtime.database, take.albumId);

    await saveTake(runtime, take);

    expect(await listPageItems(runtime)).toMatchObject([{ id: take.id, albumId: null }]);
  });

  it.each([
    ['active entitlement', (runtime) => runtime.entitlementStore.setState({ isPremium: false })],
    ['disk is full', refuseMemoryInserts],
  ])('keeps the take after the failure "%s"', async (expectedMessage, arrangeFailure) => {
    const runtime = await createVoiceRuntime();
    const take = await recordTake(runtime, 5);
    await arrangeFailure(runtime);

    await expect(saveTake(runtime, take)).rejects.toThrow(expectedMessage);

    expect(await listUnsavedTakes(runtime, LOVED_ONE.id)).toEqual([take]);
    expectOnlyFile(runtime, take);
  });

  it('keeps the other takes when the chosen file is missing', async () => {
    const runtime = await createVoiceRuntime();
    const firstTake = await recordTake(runtime, 5);
    const secondTake = await recordTake(runtime, 8);
    await deleteMediaFile(runtime.fileSystem, secondTake.filePath);

    await expect(saveTake(runtime, secondTake)).rejects.toMatchObject({ code: 'NotFound' });

    expectOnlyFile(runtime, firstTake);
  });
});

describe('discardUnsavedTake', () => {
  it('deletes that take only', async () => {
    const otherLovedOne = createLovedOne();
    const runtime = await createVoiceRuntime({ lovedOnes: [LOVED_ONE, otherLovedOne] });
    const take = await recordTake(runtime, 5);
    const otherTake = await recordTake(runtime, 8, { lovedOneId: otherLovedOne.id, albumId: null });

    await discardUnsavedTake(runtime, take);

    expect(await listUnsavedTakes(runtime, LOVED_ONE.id)).toEqual([]);
    expect(await listUnsavedTakes(runtime, otherLovedOne.id)).toEqual([otherTake]);
    expectOnlyFile(runtime, otherTake);
  });

  it('keeps the file of a saved take whose record outlived a crash', async () => {
    const runtime = await createVoiceRuntime();
    const take = await recordTake(runtime, 5);
    await saveTake(runtime, take);
    await writeVoiceTake(runtime.keyValueStore, take);

    await discardUnsavedTake(runtime, take);

    expectOnlyFile(runtime, take);
  });
});
