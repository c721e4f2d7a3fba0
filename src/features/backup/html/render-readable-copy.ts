import type {
  ReadableCopyFiles,
  ReadableCopySource,
} from '@/application/backup/create-readable-copy';
import { JOURNAL_PAGE_FILE_NAME } from '@/domain/backup/backup-format';

import { renderJournalPage } from './journal-page';
import { renderMemorialPage } from './memorial-page';
import { listMemorials } from './memorials';

export function renderReadableCopy(source: ReadableCopySource): ReadableCopyFiles {
  const memorials = listMemorials(source);
  return {
    pages: [
      { fileName: JOURNAL_PAGE_FILE_NAME, page: renderJournalPage(source, memorials) },
      ...memorials.map((memorial) => ({
        fileName: memorial.fileName,
        page: renderMemorialPage(memorial, source.currentDate),
      })),
    ],
    mediaCopies: memorials.flatMap(({ mediaCopies }) => [...mediaCopies.values()]),
  };
}
