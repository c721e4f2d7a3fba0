import type { Runtime } from '@/application/runtime/runtime';
import { sumSizeBytes } from '@/domain/backup/backup-format';
import type { JournalContent } from '@/domain/backup/journal-records';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Html } from '@/domain/html';
import { assertFreeSpace } from '@/infrastructure/files/file-system';
import { appendUriPath } from '@/infrastructure/files/file-uri';
import { getMediaFileUri } from '@/infrastructure/files/media-files';
import { runInStagingDirectory } from '@/infrastructure/files/temporary-files';
import { getCurrentDate } from '@/infrastructure/platform/clock';
import { scaleProgress, type TaskOptions } from '@/shared/async/task-options';

import { findMediaFiles, readJournalRecords } from './read-journal-records';
import { authorizeExport, type JournalExport, stageArchive } from './staged-archive';
import { mapWithProgress } from './task-steps';

export interface ReadableCopySource {
  content: JournalContent;
  missingPaths: readonly string[];
  currentDate: CalendarDate;
}

export interface MediaCopy {
  mediaPath: string;
  directoryName: string;
  fileName: string;
}

export interface ReadableCopyFiles {
  pages: { fileName: string; page: Html }[];
  mediaCopies: MediaCopy[];
}

/** Writes an unencrypted archive of the files that `renderFiles` describes. */
export async function createReadableCopy(
  runtime: Runtime,
  renderFiles: (source: ReadableCopySource) => ReadableCopyFiles,
  options: TaskOptions = {},
): Promise<JournalExport> {
  const { clock, fileSystem } = runtime;
  await authorizeExport(runtime, 'Make a readable copy');
  const content = await readJournalRecords(runtime);
  const { mediaFiles, missingPaths } = await findMediaFiles(runtime, content);
  const currentDate = getCurrentDate(clock);
  const { pages, mediaCopies } = renderFiles({ content, missingPaths, currentDate });

  return runInStagingDirectory(fileSystem, async (directoryUri) => {
    let pageBytes = 0;
    for (const { fileName, page } of pages) {
      const uri = appendUriPath(directoryUri, fileName);
      await fileSystem.writeTextFile(uri, page.markup);
      pageBytes += (await fileSystem.getFileSize(uri)) ?? 0;
    }
    // Media is copied under its readable name, and then again into the archive.
    await assertFreeSpace(fileSystem, pageBytes + 2 * sumSizeBytes(mediaFiles));

    await mapWithProgress(clock, mediaCopies, scaleProgress(options, 0.1, 0.5), async (copy) => {
      const parentUri = appendUriPath(directoryUri, copy.directoryName);
      await fileSystem.createDirectory(parentUri);
      const sourceUri = getMediaFileUri(fileSystem, copy.mediaPath);
      await fileSystem.copyFile(sourceUri, appendUriPath(parentUri, copy.fileName));
    });
    const archive = await stageArchive(runtime, 'Rosemary journal', {
      ...scaleProgress(options, 0.5, 1),
      sourceUris: [directoryUri],
    });
    return { archive, missingFileCount: missingPaths.length };
  });
}
