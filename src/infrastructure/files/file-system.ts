import { AppError } from '@/domain/app-error';

/** A file system refuses writes before its reported free space reaches zero. */
export const RESERVED_BYTES = 10 * 1024 * 1024;

export interface DirectoryEntry {
  name: string;
  uri: string;
  isDirectory: boolean;
}

/**
 * File operations on the app's own `file://` URIs. Build a URI with `appendUriPath`; a directory URI has
 * no trailing slash. A write needs its parent directory to exist, and rejects with `StorageFull`
 * when space runs out.
 */
export interface FileSystem {
  /** Changes with an iOS update, so no URI under it may be persisted. */
  readonly documentDirectoryUri: string;
  readonly cacheDirectoryUri: string;
  /** The `tmp` directory, in which iOS pickers leave copies. Null on Android. */
  readonly systemTemporaryDirectoryUri: string | null;

  /** Creates missing parents too. An existing directory is left unchanged. */
  createDirectory(uri: string): Promise<void>;
  /** Lists the direct children in no defined order. A missing directory has none. */
  listDirectory(uri: string): Promise<DirectoryEntry[]>;
  /** Deletes recursively. A missing directory is not an error. */
  deleteDirectory(uri: string): Promise<void>;

  /** Rejects if `destinationUri` exists. A failure leaves no partial file. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Renames atomically. Rejects if `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;

  /** Returns the size in bytes, or null if no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the first `byteCount` bytes, or all bytes of a shorter file. */
  readFileHeader(uri: string, byteCount: number): Promise<Uint8Array>;
  readTextFile(uri: string): Promise<string>;
  /** Creates or replaces a UTF-8 file. The write is not atomic. */
  writeTextFile(uri: string, text: string): Promise<void>;
  /** Returns lowercase hex. MD5 detects corruption, not tampering. */
  computeMd5(uri: string): Promise<string>;
  getFreeBytes(): Promise<number>;

  /** Returns a URI for expo-image or expo-audio. For a missing file, loading that URI fails. */
  getLoadableUri(uri: string): string;
}

export async function assertFileExists(fileSystem: FileSystem, uri: string): Promise<void> {
  const sizeBytes = await fileSystem.getFileSize(uri);
  if (sizeBytes === null) throw new AppError('NotFound', `No file exists at uri ${uri}`);
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new AppError(
      'StorageFull',
      `requiredBytes is ${requiredBytes} with ${freeBytes} bytes free`,
    );
  }
}
