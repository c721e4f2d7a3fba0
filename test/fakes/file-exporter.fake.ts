import type {
  ExportedFile,
  FileExporter,
  SaveFileOptions,
  SaveFileResult,
} from '@/infrastructure/files/file-exporter';
import { assertFileExists } from '@/infrastructure/files/file-system';

import type { FakeFileSystem } from './file-system.fake';

type ReceivedFile = ExportedFile & { bytes: Uint8Array };

export class FakeFileExporter implements FileExporter {
  readonly sharedFiles: ReceivedFile[] = [];
  readonly savedFiles: ReceivedFile[] = [];
  /** The writer closes the directory picker. */
  isSaveCancelled = false;
  /** Both methods reject with this error while it is set. */
  error: Error | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(file: ExportedFile) {
    this.sharedFiles.push(await this.receiveFile(file));
  }

  async saveFile(file: ExportedFile, options: SaveFileOptions = {}): Promise<SaveFileResult> {
    const receivedFile = await this.receiveFile(file);
    if (this.isSaveCancelled || options.signal?.aborted) return 'cancelled';
    options.onProgress?.(1);
    this.savedFiles.push(receivedFile);
    return 'saved';
  }

  private async receiveFile(file: ExportedFile) {
    if (this.error) throw this.error;
    await assertFileExists(this.fileSystem, file.uri);
    return { ...file, bytes: this.fileSystem.readBytes(file.uri) };
  }
}
