import {
  assertSizeLimit,
  type DocumentPicker,
  type PickDocumentOptions,
} from '@/infrastructure/files/document-picker';
import { getFileExtension } from '@/infrastructure/files/file-uri';
import { createStagingFileUri } from '@/infrastructure/files/temporary-files';

import type { FakeFileSystem } from './file-system.fake';

export class FakeDocumentPicker implements DocumentPicker {
  /** The file that the writer picks, or null to cancel. `sizeBytes` overrides its real size. */
  selection: { name: string; content: string | Uint8Array; sizeBytes?: number } | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickDocument({ maxSizeBytes }: PickDocumentOptions) {
    if (this.selection === null) return null;
    const bytes = Buffer.from(this.selection.content);
    const { name, sizeBytes = bytes.length } = this.selection;
    assertSizeLimit(sizeBytes, maxSizeBytes);
    const uri = await createStagingFileUri(this.fileSystem, getFileExtension(name));
    await this.fileSystem.writeBytes(uri, bytes);
    return { uri, name, sizeBytes };
  }
}
