import { createMemorialRuntime, listStoredMemories, LOVED_ONE } from '@test/helpers/memorial';
import { createAlbum, createTextMemory } from '@test/helpers/memorial-records';

import { saveTextMemory } from './save-text-memory';

const album = createAlbum(LOVED_ONE.id);
const draft = createTextMemory(LOVED_ONE.id, { albumId: album.id });

describe('saveTextMemory', () => {
  it('stores one memory when called twice', async () => {
    const runtime = await createMemorialRuntime({ albums: [album] });

    await Promise.all([saveTextMemory(runtime, draft), saveTextMemory(runtime, draft)]);

    expect(await listStoredMemories(runtime, album.id)).toHaveLength(1);
  });

  it.each([
    ['its album was deleted', { albums: [] }],
    ['the subscription has lapsed', { albums: [album], billingMode: 'loaded' }],
  ])("stores the memory on the loved one's page if %s", async (_condition, options) => {
    const runtime = await createMemorialRuntime(options);

    await saveTextMemory(runtime, draft);

    expect(await listStoredMemories(runtime)).toMatchObject([{ text: 'Memory text' }]);
  });

  it('counts an emoji as one character', async () => {
    const runtime = await createMemorialRuntime();
    const text = '🌿'.repeat(5_000);

    await saveTextMemory(runtime, { ...draft, text });

    expect(await listStoredMemories(runtime)).toMatchObject([{ text }]);
  });

  it.each([
    ['Write a few words first.', ' \n '],
    ['This memory is 1 character over the limit of 5,000.', 'a'.repeat(5_001)],
  ])('refuses text with "%s"', async (expectedMessage, text) => {
    const runtime = await createMemorialRuntime();

    await expect(saveTextMemory(runtime, { ...draft, text })).rejects.toThrow(expectedMessage);
  });
});
