import type { ExportedFile, FileExporter } from '@/infrastructure/files/file-exporter';
import { assertFileExists } from '@/infrastructure/files/file-system';

import type { BrowserFileSystem } from './browser-file-system';

/** Sharing and saving both download the file. */
export function createBrowserFileExporter(fileSystem: BrowserFileSystem): FileExporter {
  async function downloadFile({ uri, name, mimeType }: ExportedFile): Promise<void> {
    await assertFileExists(fileSystem, uri);
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([fileSystem.readBlob(uri)], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  }

  return {
    shareFile: downloadFile,
    async saveFile(file, { signal, onProgress } = {}) {
      if (signal?.aborted) return 'cancelled';
      await downloadFile(file);
      onProgress?.(1);
      return 'saved';
    },
  };
}
