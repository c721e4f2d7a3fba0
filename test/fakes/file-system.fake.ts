import { createHash } from 'node:crypto';

import { getParentUri, MemoryFileSystem } from '@dev/stand-ins/memory-file-system';

export class FakeFileSystem extends MemoryFileSystem<Uint8Array> {
  /** Fails copies, writes and new directories. Moves and deletions still succeed. */
  isFull = false;
  /** A larger write fails. Writes do not reduce this value. */
  freeBytes = 64 * 1024 ** 3;

  async readFileHeader(uri: string, byteCount: number) {
    return this.readContent(uri).slice(0, byteCount);
  }

  async readTextFile(uri: string) {
    return Buffer.from(this.readContent(uri)).toString();
  }

  async writeTextFile(uri: string, text: string) {
    await this.writeBytes(uri, Buffer.from(text));
  }

  async computeMd5(uri: string) {
    return createHash('md5').update(this.readContent(uri)).digest('hex');
  }

  async getFreeBytes() {
    return this.isFull ? 0 : this.freeBytes;
  }

  getLoadableUri(uri: string) {
    return uri;
  }

  readBytes(uri: string) {
    return this.readContent(uri).slice();
  }

  /** Fails where a native write does: without a parent directory or free space. */
  async writeBytes(uri: string, bytes: Uint8Array) {
    await this.writeContent(uri, new Uint8Array(bytes));
  }

  /** Arranges a file and its parent directories regardless of free space, and returns `uri`. */
  seedFile(uri: string, content: string | Uint8Array = 'content') {
    let parentUri = getParentUri(uri);
    while (parentUri.startsWith('file:///') && !this.entries.has(parentUri)) {
      this.entries.set(parentUri, null);
      parentUri = getParentUri(parentUri);
    }
    this.entries.set(uri, new Uint8Array(Buffer.from(content)));
    return uri;
  }

  /** Lists the files under `directoryUri` recursively, or all files without it. */
  listFileUris(directoryUri?: string) {
    const prefix = directoryUri ? `${directoryUri}/` : '';
    return [...this.entries.keys()]
      .filter((uri) => this.entries.get(uri) && uri.startsWith(prefix))
      .sort();
  }

  /** Changes the path of the document directory and keeps its files, as an iOS update does. */
  moveDocumentDirectory(newUri = 'file:///updated-app/Documents') {
    this.entries = new Map(
      [...this.entries].map(([uri, content]) => [
        uri.replace(this.documentDirectoryUri, newUri),
        content,
      ]),
    );
    this.documentDirectoryUri = newUri;
  }

  protected getContentSize(content: Uint8Array) {
    return content.length;
  }
}
