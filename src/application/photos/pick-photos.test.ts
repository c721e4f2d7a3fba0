import { getErrorCode } from '@/domain/app-error';
import { findLovedOne } from '@/infrastructure/database/loved-one-repository';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import {
  createMemorialRuntime,
  failStatements,
  listMediaFileUris,
  listStoredMemories,
  LOVED_ONE,
  PAGE_LOCATION,
} from '@test/helpers/memorial';
import { createAlbum } from '@test/helpers/memorial-records';

import { pickAndImportPhotos, recoverPendingPick } from './pick-photos';

const PAGE_TARGET = { ...PAGE_LOCATION, isCover: false };
const COVER_TARGET = { ...PAGE_LOCATION, isCover: true };

function pickPhotos(runtime, names, options = {}) {
  runtime.photoLibrary.selectedNames = names;
  return pickAndImportPhotos(runtime, { target: PAGE_TARGET, ...options });
}

function readMediaFile({ fileSystem }, mediaPath) {
  return fileSystem.readTextFile(getMediaFileUri(fileSystem, mediaPath));
}

async function readStoredPhotos(runtime, albumId) {
  const items = await listStoredMemories(runtime, albumId);
  return Promise.all(items.map(({ filePath }) => readMediaFile(runtime, filePath)));
}

describe('pickAndImportPhotos', () => {
  it('stores the re-encoded photos in the order of the selection', async () => {
    const runtime = await createMemorialRuntime();

    await pickPhotos(runtime, ['a', 'b', 'c']);

    expect(await readStoredPhotos(runtime)).toEqual(['encoded a', 'encoded b', 'encoded c']);
  });

  it("deletes the picker's copies, which hold the location", async () => {
    const runtime = await createMemorialRuntime();

    await pickPhotos(runtime, ['a', 'corrupt']);

    expect(runtime.fileSystem.listFileUris(runtime.fileSystem.cacheDirectoryUri)).toEqual([]);
  });

  it('leaves no file when the row cannot be written', async () => {
    const runtime = await createMemorialRuntime();
    await failStatements(runtime, 'INSERT', 'memory_items');

    const { error } = await pickPhotos(runtime, ['a']);

    expect(getErrorCode(error)).toBe('StorageFull');
    expect(runtime.fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps the photos that were stored before space ran out', async () => {
    const runtime = await createMemorialRuntime();
    jest
      .spyOn(runtime.fileSystem, 'getFreeBytes')
      .mockResolvedValueOnce(1e9)
      .mockResolvedValue(1e6);

    const result = await pickPhotos(runtime, ['a', 'b']);

    expect(result).toMatchObject({ importedCount: 1, error: { code: 'StorageFull' } });
    expect(await readStoredPhotos(runtime)).toEqual(['encoded a']);
  });

  it('stops after the current photo when aborted', async () => {
    const runtime = await createMemorialRuntime();
    const controller = new AbortController();

    await pickPhotos(runtime, ['a', 'b'], {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await readStoredPhotos(runtime)).toEqual(['encoded a']);
  });

  it('refuses photo memories without Premium', async () => {
    const runtime = await createMemorialRuntime({ billingMode: 'loaded' });

    await expect(pickPhotos(runtime, ['a'])).rejects.toMatchObject({ code: 'PremiumRequired' });
  });

  it('sets a cover without Premium', async () => {
    const runtime = await createMemorialRuntime({ billingMode: 'loaded' });

    await pickPhotos(runtime, ['a'], { target: COVER_TARGET });

    const { coverPhotoPath } = await findLovedOne(runtime.database, LOVED_ONE.id);
    expect(await readMediaFile(runtime, coverPhotoPath)).toBe('encoded a');
  });

  it('deletes the file of a replaced cover', async () => {
    const runtime = await createMemorialRuntime();

    await pickPhotos(runtime, ['a'], { target: COVER_TARGET });
    await pickPhotos(runtime, ['b'], { target: COVER_TARGET });

    expect(listMediaFileUris(runtime)).toHaveLength(1);
  });
});

describe('recoverPendingPick', () => {
  it('imports an interrupted pick into the album that it was for', async () => {
    const album = createAlbum(LOVED_ONE.id);
    const runtime = await createMemorialRuntime({ albums: [album] });
    jest.spyOn(runtime.photoLibrary, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    void pickAndImportPhotos(runtime, { target: { ...PAGE_TARGET, albumId: album.id } });
    runtime.photoLibrary.pendingNames = ['a'];

    await recoverPendingPick(runtime);

    expect(await readStoredPhotos(runtime, album.id)).toEqual(['encoded a']);
  });

  it('finds nothing after a completed pick', async () => {
    const runtime = await createMemorialRuntime();
    await pickPhotos(runtime, ['a']);

    expect(await recoverPendingPick(runtime)).toBeNull();
  });
});
