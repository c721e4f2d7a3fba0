import { createMemorialRuntime, LOVED_ONE, PAGE_LOCATION } from '@test/helpers/memorial';
import {
  createAlbum,
  createPhotoMemories,
  createVoiceMemory,
} from '@test/helpers/memorial-records';

import { listAlbumSummaries } from './album-repository';
import { listMemoryItemPage } from './memory-item-repository';

describe('listMemoryItemPage', () => {
  it('returns each item once when timestamps are equal', async () => {
    const memoryItems = createPhotoMemories(LOVED_ONE.id, 70, {
      createdAt: '2027-03-01T00:00:00.000Z',
    });
    const { database } = await createMemorialRuntime({ memoryItems });

    const firstPage = await listMemoryItemPage(database, PAGE_LOCATION);
    const secondPage = await listMemoryItemPage(database, PAGE_LOCATION, firstPage.at(-1));

    expect(secondPage).toHaveLength(10);
    expect(new Set([...firstPage, ...secondPage].map(({ id }) => id)).size).toBe(70);
  });

  it('seeks to the cursor in an index, without sorting', async () => {
    const { database } = await createMemorialRuntime();
    const explainingExecutor = {
      queryRows: (sql, parameters) => database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    };

    const plan = await listMemoryItemPage(explainingExecutor, PAGE_LOCATION, {
      createdAt: '',
      id: '',
    });

    expect(plan.map(({ detail }) => detail)).toEqual([
      'SEARCH memory_items USING INDEX memory_items_by_loved_one (loved_one_id=? AND album_id=? AND (created_at,id)<(?,?))',
    ]);
  });
});

describe('listAlbumSummaries', () => {
  it('counts every kind of memory and uses the three newest photos as the cover', async () => {
    const album = createAlbum(LOVED_ONE.id);
    const photos = createPhotoMemories(LOVED_ONE.id, 4, { albumId: album.id });
    const voice = createVoiceMemory(LOVED_ONE.id, { albumId: album.id });
    const { database } = await createMemorialRuntime({
      albums: [album],
      memoryItems: [voice, ...photos],
    });

    expect(await listAlbumSummaries(database, LOVED_ONE.id)).toEqual([
      {
        ...album,
        memoryCount: 5,
        coverPhotoPaths: photos.slice(0, 3).map(({ filePath }) => filePath),
      },
    ]);
  });
});
