import type { FileSystem } from '@/infrastructure/files/file-system';
import { deleteMediaFile } from '@/infrastructure/files/media-files';

/** Runs `writeRow` for the new file at `mediaPath`, and deletes the file if that fails. */
export async function commitMediaFile(
  fileSystem: FileSystem,
  mediaPath: string,
  writeRow: () => Promise<void>,
): Promise<void> {
  try {
    await writeRow();
  } catch (error) {
    await deleteMediaFile(fileSystem, mediaPath);
    throw error;
  }
}
