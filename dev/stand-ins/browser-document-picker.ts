import { assertSizeLimit, type DocumentPicker } from '@/infrastructure/files/document-picker';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';

import type { BrowserFileSystem } from './browser-file-system';

/** Opens the browser's file dialog. Resolves with no files if it is cancelled. */
export function selectFiles(mimeTypes: string[], { multiple = false } = {}): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = multiple;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserDocumentPicker(fileSystem: BrowserFileSystem): DocumentPicker {
  return {
    async pickDocument({ mimeTypes, maxSizeBytes }) {
      const [file] = await selectFiles(mimeTypes);
      if (!file) return null;
      assertSizeLimit(file.size, maxSizeBytes);
      const uri = await createStagingFileUri(fileSystem, getFileExtension(file.name));
      // Copy the bytes: a File only refers to the original, which can be deleted later.
      await fileSystem.writeBlob(uri, new Blob([await file.arrayBuffer()], { type: file.type }));
      return { uri, name: file.name, sizeBytes: file.size };
    },
  };
}
