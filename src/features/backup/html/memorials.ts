import type { MediaCopy, ReadableCopySource } from '@/application/backup/create-readable-copy';
import type { Album } from '@/domain/album';
import type { LovedOne } from '@/domain/loved-one';
import type { MemoryItem } from '@/domain/memory-item';
import { getFileExtension } from '@/infrastructure/files/file-uri';

/** A saved memory, a memory draft or an unsaved take. */
export type Memory = Pick<
  MemoryItem,
  'albumId' | 'kind' | 'filePath' | 'durationSec' | 'text' | 'caption'
>;

export interface Memorial {
  lovedOne: LovedOne;
  fileName: string;
  albums: Album[];
  memories: Memory[];
  unsavedMemories: Memory[];
  /** By media path. A file that the phone no longer has is absent. */
  mediaCopies: Map<string, MediaCopy>;
}

/** ASCII only: unzip tools and file systems disagree on other names, which would break the links. */
function createBaseName({ name }: LovedOne, index: number): string {
  const words = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return ['memorial', index + 1, ...(words ?? [])].join('-');
}

export function compareCreatedAt(
  first: { createdAt: string },
  second: { createdAt: string },
): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Numbers the files of each kind, as in `photo-001.jpg`. */
function nameMediaCopies(
  directoryName: string,
  files: readonly { kind: string; filePath: string | null }[],
  missingPaths: readonly string[],
): Map<string, MediaCopy> {
  const mediaCopies = new Map<string, MediaCopy>();
  const fileCounts: Record<string, number> = {};
  for (const { kind, filePath } of files) {
    if (filePath === null || missingPaths.includes(filePath)) continue;
    fileCounts[kind] = (fileCounts[kind] ?? 0) + 1;
    const fileNumber = String(fileCounts[kind]).padStart(3, '0');
    const fileName = `${kind}-${fileNumber}.${getFileExtension(filePath)}`;
    mediaCopies.set(filePath, { mediaPath: filePath, directoryName, fileName });
  }
  return mediaCopies;
}

export function listMemorials({ content, missingPaths }: ReadableCopySource): Memorial[] {
  return content.lovedOnes.map((lovedOne, index) => {
    const isOwned = ({ lovedOneId }: { lovedOneId: string }): boolean => lovedOneId === lovedOne.id;
    const baseName = createBaseName(lovedOne, index);
    const memories = content.memoryItems.filter(isOwned).sort(compareCreatedAt);
    const unsavedMemories = [
      ...content.memoryDrafts
        .filter(isOwned)
        .map((draft): Memory => ({ ...draft, kind: 'text', filePath: null, durationSec: null })),
      ...content.voiceTakes
        .filter(isOwned)
        .map((take): Memory => ({ ...take, kind: 'voice', text: '', caption: '' })),
    ];
    const cover = { kind: 'cover', filePath: lovedOne.coverPhotoPath };
    return {
      lovedOne,
      fileName: `${baseName}.html`,
      albums: content.albums.filter(isOwned).sort(compareCreatedAt),
      memories,
      unsavedMemories,
      mediaCopies: nameMediaCopies(
        baseName,
        [cover, ...memories, ...unsavedMemories],
        missingPaths,
      ),
    };
  });
}
