import type { TaskOptions } from '@/shared/async/task-options';

export interface ArchiveEntry {
  /** Unvalidated: it can be absolute, or contain `..` or backslashes. */
  path: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface CreateArchiveOptions extends TaskOptions {
  /** A file goes to the archive's root under its own name, as do the children of a directory. */
  sourceUris: string[];
  /** Encrypts every file with AES-256. File names and sizes stay readable. */
  password?: string;
}

export interface ExtractArchiveOptions extends TaskOptions {
  outputDirectoryUri: string;
  /** Must be omitted for an archive that is not encrypted. */
  password?: string;
  /** Extracts only this entry. */
  entryPath?: string;
}

/**
 * Reads and writes ZIP files on disk, one call at a time. A call rejects with `Cancelled`,
 * `StorageFull` or, when reading, `DamagedBackup`. The caller deletes any partial output.
 */
export interface Archiver {
  /** `archiveUri` must not exist. */
  createArchive(archiveUri: string, options: CreateArchiveOptions): Promise<void>;
  /** Needs no password and extracts nothing. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /**
   * Skips symbolic links. Rejects with `UnsafeArchivePath` or `WrongPassword`; iOS reports a
   * damaged encrypted entry as `WrongPassword` too.
   */
  extractArchive(archiveUri: string, options: ExtractArchiveOptions): Promise<void>;
}
