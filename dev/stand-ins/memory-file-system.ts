import { AppError } from '@/domain/app-error';
import type { DirectoryEntry, FileSystem } from '@/infrastructure/files/file-system';
import { getJournalDirectoryUri } from '@/infrastructure/files/media-files';

export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

/**
 * The directory tree and the device's failure rules, shared by the preview and the tests.
 * A subclass chooses the `Content` type of a file.
 */
export abstract class MemoryFileSystem<Content> implements FileSystem {
  documentDirectoryUri = 'file:///app/Documents';
  readonly cacheDirectoryUri = 'file:///app/Caches';
  readonly systemTemporaryDirectoryUri = 'file:///app/tmp';

  /** Deletes the stand-in database, which on a phone is a file in the journal directory. */
  onJournalDirectoryDeleted?: () => Promise<void>;

  /** Maps a URI to the content of a file, or to null for a directory. */
  protected entries = new Map<string, Content | null>([
    [this.documentDirectoryUri, null],
    [this.cacheDirectoryUri, null],
    [this.systemTemporaryDirectoryUri, null],
  ]);

  abstract readFileHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  abstract readTextFile(uri: string): Promise<string>;
  abstract writeTextFile(uri: string, text: string): Promise<void>;
  abstract computeMd5(uri: string): Promise<string>;
  abstract getFreeBytes(): Promise<number>;
  abstract getLoadableUri(uri: string): string;
  protected abstract getContentSize(content: Content): number;

  async createDirectory(uri: string): Promise<void> {
    if (this.isDirectory(uri)) return;
    if (!uri.startsWith('file:///')) throw new Error('uri is outside the app directories');
    if (this.entries.has(uri)) throw new Error(`A file exists at uri ${uri}`);
    await this.assertFreeSpace(0);
    await this.createDirectory(getParentUri(uri));
    await this.setEntry(uri, null);
  }

  async listDirectory(directoryUri: string): Promise<DirectoryEntry[]> {
    return [...this.entries.keys()]
      .filter((uri) => getParentUri(uri) === directoryUri)
      .map((uri) => ({
        name: decodeURIComponent(uri.slice(directoryUri.length + 1)),
        uri,
        isDirectory: this.isDirectory(uri),
      }));
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    if (directoryUri === getJournalDirectoryUri(this)) await this.onJournalDirectoryDeleted?.();
    if (!this.isDirectory(directoryUri)) return;
    const childUris = [...this.entries.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
    await this.deleteEntries([...childUris, directoryUri]);
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertUnused(destinationUri);
    await this.writeContent(destinationUri, this.readContent(sourceUri));
  }

  /** A rename needs no free space. */
  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.assertUnused(destinationUri);
    this.assertWritable(destinationUri);
    await this.setEntry(destinationUri, this.readContent(sourceUri));
    await this.deleteEntries([sourceUri]);
  }

  async deleteFile(uri: string): Promise<void> {
    if (this.entries.get(uri)) await this.deleteEntries([uri]);
  }

  async getFileSize(uri: string): Promise<number | null> {
    const content = this.entries.get(uri);
    return content ? this.getContentSize(content) : null;
  }

  protected readContent(uri: string): Content {
    const content = this.entries.get(uri);
    if (!content) throw new Error(`No file exists at uri ${uri}`);
    return content;
  }

  protected async writeContent(uri: string, content: Content): Promise<void> {
    await this.assertFreeSpace(this.getContentSize(content));
    this.assertWritable(uri);
    await this.setEntry(uri, content);
  }

  protected async setEntry(uri: string, content: Content | null): Promise<void> {
    this.entries.set(uri, content);
  }

  protected async deleteEntries(uris: string[]): Promise<void> {
    for (const uri of uris) this.entries.delete(uri);
  }

  private isDirectory(uri: string): boolean {
    return this.entries.get(uri) === null;
  }

  private assertUnused(uri: string): void {
    if (this.entries.has(uri)) throw new Error(`destinationUri already exists: ${uri}`);
  }

  private assertWritable(uri: string): void {
    if (this.isDirectory(uri)) throw new Error(`A directory exists at uri ${uri}`);
    if (!this.isDirectory(getParentUri(uri))) throw new Error(`No parent directory for uri ${uri}`);
  }

  private async assertFreeSpace(requiredBytes: number): Promise<void> {
    const freeBytes = await this.getFreeBytes();
    if (freeBytes === 0 || requiredBytes > freeBytes) {
      const message = `Writing ${requiredBytes} bytes failed with ${freeBytes} bytes free`;
      throw new AppError('StorageFull', message);
    }
  }
}
