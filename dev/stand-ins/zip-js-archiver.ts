import {
  configure,
  type Entry,
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';

import { AppError } from '@/domain/app-error';
import type { Archiver } from '@/infrastructure/archive/archiver';
import type { FileSystem } from '@/infrastructure/files/file-system';
import { appendUriPath } from '@/infrastructure/files/file-uri';

import { getParentUri } from './memory-file-system';

const AES_256_STRENGTH = 3;

interface ByteFileSystem extends FileSystem {
  readBytes(uri: string): Uint8Array | Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

configure({ useWebWorkers: false });

function assertNotAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new AppError('Cancelled', 'signal was aborted');
}

function throwReadError(error: Error): never {
  const code = error.message === ERR_INVALID_PASSWORD ? 'WrongPassword' : 'DamagedBackup';
  throw new AppError(code, error.message, { cause: error });
}

/** Reads and writes real ZIP files, with WinZip AES, in memory. */
export function createZipJsArchiver(fileSystem: ByteFileSystem): Archiver {
  async function listFileUris(directoryUri: string): Promise<string[]> {
    const children = await fileSystem.listDirectory(directoryUri);
    const uris = children.map(({ uri, isDirectory }) => (isDirectory ? listFileUris(uri) : [uri]));
    return (await Promise.all(uris)).flat();
  }

  async function expandSource(sourceUri: string): Promise<{ uri: string; path: string }[]> {
    const isFile = (await fileSystem.getFileSize(sourceUri)) !== null;
    const baseUri = isFile ? getParentUri(sourceUri) : sourceUri;
    const uris = isFile ? [sourceUri] : await listFileUris(sourceUri);
    if (uris.length === 0) throw new Error(`No file exists at sourceUri ${sourceUri}`);
    return uris.map((uri) => ({ uri, path: decodeURIComponent(uri.slice(baseUri.length + 1)) }));
  }

  async function readEntries(archiveUri: string): Promise<Entry[]> {
    const reader = new ZipReader(new Uint8ArrayReader(await fileSystem.readBytes(archiveUri)));
    // The native libraries list unsafe paths too.
    return reader.getEntries({ filenameValidation: 'tolerant' }).catch(throwReadError);
  }

  return {
    async createArchive(archiveUri, { sourceUris, password, signal, onProgress }) {
      const files = (await Promise.all(sourceUris.map(expandSource))).flat();
      const options = { password, encryptionStrength: AES_256_STRENGTH } as const;
      const writer = new ZipWriter(new Uint8ArrayWriter(), options);
      for (const [index, { uri, path }] of files.entries()) {
        await writer.add(path, new Uint8ArrayReader(await fileSystem.readBytes(uri)));
        onProgress?.((index + 1) / files.length);
        assertNotAborted(signal);
      }
      await fileSystem.writeBytes(archiveUri, await writer.close());
    },

    async listEntries(archiveUri) {
      return (await readEntries(archiveUri)).map((entry) => ({
        path: entry.filename,
        sizeBytes: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      }));
    },

    async extractArchive(archiveUri, options) {
      const { outputDirectoryUri, password, entryPath, signal, onProgress } = options;
      const entries = (await readEntries(archiveUri)).filter(
        ({ filename }) => entryPath === undefined || filename === entryPath,
      );
      for (const [index, entry] of entries.entries()) {
        if (entry.directory || entry.symlink) continue;
        const bytes = await entry
          .getData(new Uint8ArrayWriter(), { password, checkCrc32: true })
          .catch(throwReadError);
        const uri = appendUriPath(outputDirectoryUri, entry.filename.replace(/^\.\//, ''));
        await fileSystem.createDirectory(getParentUri(uri));
        await fileSystem.writeBytes(uri, bytes);
        onProgress?.((index + 1) / entries.length);
        assertNotAborted(signal);
      }
    },
  };
}
