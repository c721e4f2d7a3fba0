import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { classifyWriteError } from './device-write-error';
import type { FileSystem } from './file-system';

function getNormalizedUri(entry: Directory | File): string {
  return entry.uri.replace(/\/$/, '');
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectoryUri: getNormalizedUri(Paths.document),
    cacheDirectoryUri: getNormalizedUri(Paths.cache),
    // Paths has no entry for tmp, which is a sibling of Documents in the iOS app container.
    systemTemporaryDirectoryUri:
      Platform.OS === 'ios'
        ? getNormalizedUri(new Directory(Paths.document.parentDirectory, 'tmp'))
        : null,

    async createDirectory(uri) {
      try {
        new Directory(uri).create({ intermediates: true, idempotent: true });
      } catch (error) {
        throw classifyWriteError(error, 0);
      }
    },

    async listDirectory(uri) {
      const directory = new Directory(uri);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({
        name: entry.name,
        uri: getNormalizedUri(entry),
        isDirectory: entry instanceof Directory,
      }));
    },

    async copyFile(sourceUri, destinationUri) {
      const source = new File(sourceUri);
      const destination = new File(destinationUri);
      // Checked first, so that the cleanup below deletes only what this call wrote.
      if (destination.exists) throw new Error(`destinationUri already exists: ${destinationUri}`);
      try {
        await source.copy(destination);
      } catch (error) {
        deleteIfExists(destination);
        throw source.exists ? classifyWriteError(error, source.size) : error;
      }
    },

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    async readFileHeader(uri, byteCount) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      try {
        return handle.readBytes(Math.min(byteCount, file.size));
      } finally {
        handle.close();
      }
    },

    async writeTextFile(uri, text) {
      try {
        new File(uri).write(text);
      } catch (error) {
        throw classifyWriteError(error, text.length);
      }
    },

    async computeMd5(uri) {
      // MD5 is the only hash that expo-file-system streams natively. Any read error gives null.
      const { md5 } = new File(uri);
      if (md5 === null) throw new Error(`uri is not a readable file: ${uri}`);
      return md5;
    },

    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
    deleteFile: async (uri) => deleteIfExists(new File(uri)),
    readTextFile: async (uri) => new File(uri).text(),
    getFreeBytes: async () => Paths.availableDiskSpace,
    getLoadableUri: (uri) => uri,
  };
}
