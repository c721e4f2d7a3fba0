import { randomUUID } from 'expo-crypto';

import { MEDIA_DIRECTORY } from '@/domain/media-path';
import type { MemoryItem } from '@/domain/memory-item';
import { insertAlbums } from '@/infrastructure/database/album-repository';
import { insertMemoryItems } from '@/infrastructure/database/memory-item-repository';
import type { SqlExecutor } from '@/infrastructure/database/sql-database';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import type { Clock } from '@/infrastructure/platform/clock';
import type { BrowserFileSystem } from '@dev/stand-ins/browser-file-system';

import { PICTURE_NAMES, type PictureName, renderSamplePicture } from './pictures/sample-pictures';
import { createSampleAudio } from './sample-audio';
import { MARGARET_ID } from './sample-loved-ones';
import { SAMPLE_COLLECTIONS, type SampleCollection, type SampleMemory } from './sample-memories';

const MEMORY_INTERVAL_MS = 2 * 86_400_000;

function generatePhotoCollection(photoCount: number): SampleCollection {
  const memories = Array.from({ length: photoCount }, () => ({
    picture: PICTURE_NAMES[Math.floor(Math.random() * PICTURE_NAMES.length)],
  }));
  return { lovedOneId: MARGARET_ID, memories };
}

/** Inserts the sample albums and memories, then `generatedPhotoCount` older photos on one page. */
export async function insertSampleMemories(
  executor: SqlExecutor,
  { clock, fileSystem }: { clock: Clock; fileSystem: BrowserFileSystem },
  generatedPhotoCount: number,
): Promise<void> {
  const pictures: Partial<Record<PictureName, Promise<Blob>>> = {};
  let epochMs = clock.getEpochMs();

  function getEarlierTimestamp(): string {
    epochMs -= MEMORY_INTERVAL_MS;
    return new Date(epochMs).toISOString();
  }

  async function writeMediaFile(blob: Blob, extension: string): Promise<string> {
    const mediaPath = `${MEDIA_DIRECTORY}/${randomUUID()}.${extension}`;
    await fileSystem.writeBlob(getMediaFileUri(fileSystem, mediaPath), blob);
    return mediaPath;
  }

  async function storeMedia({
    picture,
    durationSec,
  }: SampleMemory): Promise<Pick<MemoryItem, 'kind' | 'filePath'>> {
    if (picture) {
      const blob = await (pictures[picture] ??= renderSamplePicture(picture));
      return { kind: 'photo', filePath: await writeMediaFile(blob, 'jpg') };
    }
    if (!durationSec) return { kind: 'text', filePath: null };
    return { kind: 'voice', filePath: await writeMediaFile(createSampleAudio(durationSec), 'wav') };
  }

  await fileSystem.createDirectory(getMediaFileUri(fileSystem, MEDIA_DIRECTORY));
  const collections = [...SAMPLE_COLLECTIONS, generatePhotoCollection(generatedPhotoCount)];
  for (const { lovedOneId, albumTitle, memories } of collections) {
    const album = albumTitle
      ? { id: randomUUID(), lovedOneId, title: albumTitle, createdAt: getEarlierTimestamp() }
      : null;
    if (album) await insertAlbums(executor, [album]);
    const items = memories.map(async (memory) => ({
      id: randomUUID(),
      lovedOneId,
      albumId: album?.id ?? null,
      durationSec: memory.durationSec ?? null,
      text: memory.text ?? '',
      caption: memory.caption ?? '',
      createdAt: getEarlierTimestamp(),
      ...(await storeMedia(memory)),
    }));
    await insertMemoryItems(executor, await Promise.all(items));
  }
}
