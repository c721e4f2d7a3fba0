import { createHash } from 'node:crypto';

import { Platform } from 'react-native';

const isIos = Platform.OS === 'ios';
const CONTAINER_URI = isIos ? 'file:///var/mobile/App' : 'file:///data/user/0/app';
export const DOCUMENT_URI = `${CONTAINER_URI}/${isIos ? 'Documents' : 'files'}`;
export const CACHE_URI = `${CONTAINER_URI}/${isIos ? 'Library/Caches' : 'cache'}`;
export const PICKED_DIRECTORY_URI = isIos
  ? 'file:///shared/Saved'
  : 'content://provider/tree/Saved';

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  freeBytes: 0,
  openHandleCount: 0,
  largestReadBytes: 0,
  isPickerCancelled: false,
  isAppendIgnored: false,
};

export function resetDisk() {
  Object.assign(disk, {
    files: new Map(),
    directories: new Set([DOCUMENT_URI, CACHE_URI, PICKED_DIRECTORY_URI]),
    freeBytes: 1024 ** 3,
    openHandleCount: 0,
    largestReadBytes: 0,
    isPickerCancelled: false,
    isAppendIgnored: false,
  });
}

const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function readBytes(uri) {
  if (!disk.files.has(uri)) throw new Error('No such file');
  return disk.files.get(uri);
}

/** A full disk keeps the bytes that fit. The iOS message is in the phone's language. */
function writeBytes(uri, bytes) {
  if (!disk.directories.has(getParentUri(uri)))
    throw new Error('The destination path does not exist');
  disk.files.set(uri, bytes.subarray(0, disk.freeBytes));
  if (bytes.length > disk.freeBytes) throw new Error(isIos ? 'Das Volume ist voll' : 'ENOSPC');
}

const appendBytes = (uri, bytes) => writeBytes(uri, Buffer.concat([readBytes(uri), bytes]));

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? null;
  }
  get md5() {
    return this.exists ? createHash('md5').update(readBytes(this.uri)).digest('hex') : null;
  }
  async text() {
    return readBytes(this.uri).toString();
  }
  write(content, { append = false } = {}) {
    (append && !disk.isAppendIgnored ? appendBytes : writeBytes)(this.uri, Buffer.from(content));
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('path does not exist');
  }
  async copy(destination) {
    if (destination.exists) throw new Error('Destination already exists');
    writeBytes(destination.uri, readBytes(this.uri));
  }
  async move(destination) {
    await this.copy(destination);
    this.delete();
    this.uri = destination.uri;
  }
  open(mode) {
    const bytes = readBytes(this.uri);
    let offset = 0;
    disk.openHandleCount += 1;
    return {
      readBytes: (length) => {
        disk.largestReadBytes = Math.max(disk.largestReadBytes, length);
        offset += length;
        return bytes.subarray(offset - length, offset);
      },
      writeBytes: (chunk) => {
        if (mode === 'r') throw new Error('File opened read-only');
        // The ParcelFileDescriptor finalizer has run by the second write.
        if (this.uri.startsWith('content:') && offset > 0) throw new Error('Bad file descriptor');
        offset += chunk.length;
        appendBytes(this.uri, chunk);
      },
      close: () => {
        disk.openHandleCount -= 1;
      },
    };
  }
}

class FileSystemDirectory {
  constructor(uri) {
    this.key = uri.replace(/\/$/, '');
    this.uri = `${this.key}/`;
  }
  validatePath() {}
  get exists() {
    return disk.directories.has(this.key);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    const parent = new FileSystemDirectory(getParentUri(this.key));
    if (this.exists || disk.freeBytes === 0 || !(parent.exists || intermediates)) {
      throw new Error('directory already exists or could not be created');
    }
    parent.create({ intermediates, idempotent: true });
    disk.directories.add(this.key);
  }
  delete() {
    if (!disk.directories.delete(this.key)) throw new Error('path does not exist');
    for (const entries of [disk.files, disk.directories]) {
      for (const uri of entries.keys()) if (uri.startsWith(this.uri)) entries.delete(uri);
    }
  }
  listAsRecords() {
    if (!this.exists && isIos) throw new Error('No such directory');
    const isChild = (uri) => getParentUri(uri) === this.key;
    return [
      ...[...disk.files.keys()].filter(isChild).map((uri) => ({ uri, isDirectory: false })),
      ...[...disk.directories]
        .filter(isChild)
        .map((uri) => ({ uri: `${uri}/`, isDirectory: true })),
    ];
  }
  /** On a name conflict iOS throws, and an Android document provider numbers the new file. */
  createFile(name) {
    const file = new FileSystemFile(this.uri + encodeURIComponent(name));
    if (file.exists && isIos) throw new Error('File already exists');
    for (let copyNumber = 1; file.exists; copyNumber += 1) {
      file.uri = this.uri + encodeURIComponent(name.replace(/\.\w+$/, ` (${copyNumber})$&`));
    }
    file.write('');
    return file;
  }
}

const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${DOCUMENT_URI}/`,
  cacheDirectory: `${CACHE_URI}/`,
  get availableDiskSpace() {
    return disk.freeBytes;
  },
  async pickDirectoryAsync() {
    if (!disk.isPickerCancelled) return new FileSystemDirectory(PICKED_DIRECTORY_URI);
    throw new Error(`${isIos ? 'File picking' : 'The file picker'} was cancelled by the user`);
  },
};

/** Loads the real TypeScript half of expo-file-system over this mock of its Swift and Kotlin. */
export function loadExpoFileSystem() {
  const modulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name) =>
    name === 'FileSystem' ? nativeModule : requireNativeModule(name);
  return jest.requireActual('expo-file-system');
}
