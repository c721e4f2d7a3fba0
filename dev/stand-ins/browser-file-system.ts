import { md5 } from '@noble/hashes/legacy';
import { bytesToHex } from '@noble/hashes/utils';

import { type BlobStore, openBlobStore } from './browser-blob-store';
import { MemoryFileSystem } from './memory-file-system';

const FREE_BYTES = 64 * 1024 ** 3;

/** Mirrors the directory tree in memory, because `getLoadableUri` is synchronous. */
export class BrowserFileSystem extends MemoryFileSystem<Blob> {
  private readonly objectUrls = new Map<string, string>();

  constructor(
    private readonly store: BlobStore,
    storedEntries: [string, Blob | null][],
    /** Assignable, so that sample data can be written before storage becomes full. */
    public isStorageFull: boolean,
  ) {
    super();
    for (const [uri, blob] of storedEntries) this.entries.set(uri, blob);
  }

  readBlob(uri: string): Blob {
    return this.readContent(uri);
  }

  /** Fails where a native write does: without a parent directory or free space. */
  async writeBlob(uri: string, blob: Blob): Promise<void> {
    await this.writeContent(uri, blob);
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return new Uint8Array(await this.readBlob(uri).arrayBuffer());
  }

  async writeBytes(uri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    await this.writeBlob(uri, new Blob([bytes]));
  }

  async readFileHeader(uri: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(await this.readBlob(uri).slice(0, byteCount).arrayBuffer());
  }

  async readTextFile(uri: string): Promise<string> {
    return this.readBlob(uri).text();
  }

  async writeTextFile(uri: string, text: string): Promise<void> {
    await this.writeBlob(uri, new Blob([text]));
  }

  async computeMd5(uri: string): Promise<string> {
    return bytesToHex(md5(await this.readBytes(uri)));
  }

  async getFreeBytes(): Promise<number> {
    return this.isStorageFull ? 0 : FREE_BYTES;
  }

  getLoadableUri(uri: string): string {
    // A missing file gets an empty Blob, which fails to decode without logging a network error.
    const objectUrl =
      this.objectUrls.get(uri) ?? URL.createObjectURL(this.entries.get(uri) ?? new Blob());
    this.objectUrls.set(uri, objectUrl);
    return objectUrl;
  }

  protected getContentSize(blob: Blob): number {
    return blob.size;
  }

  protected override async setEntry(uri: string, blob: Blob | null): Promise<void> {
    await this.store.setEntry(uri, blob);
    this.revokeObjectUrl(uri);
    await super.setEntry(uri, blob);
  }

  protected override async deleteEntries(uris: string[]): Promise<void> {
    await this.store.deleteEntries(uris);
    for (const uri of uris) this.revokeObjectUrl(uri);
    await super.deleteEntries(uris);
  }

  private revokeObjectUrl(uri: string): void {
    const objectUrl = this.objectUrls.get(uri);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrls.delete(uri);
  }
}

export async function createBrowserFileSystem({
  isStorageFull,
}: {
  isStorageFull: boolean;
}): Promise<BrowserFileSystem> {
  const store = await openBlobStore();
  return new BrowserFileSystem(store, await store.readEntries(), isStorageFull);
}
