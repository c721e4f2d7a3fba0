import { DeviceEventEmitter, NativeModules } from 'react-native';

import { disk, resetDisk } from '@test/mocks/expo-file-system.mock';

import { createDeviceArchiver } from './device-archiver';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);

// The library's JavaScript runs unmocked, over this native module.
const nativeModule = (NativeModules.RNZipArchive = {
  zipFiles: jest.fn(async () => ''),
  zipFilesWithPassword: jest.fn(async () => ''),
  unzip: jest.fn(async () => ''),
  unzipWithPassword: jest.fn(async () => ''),
  listContents: jest.fn(),
  cancel: jest.fn(async () => {}),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

const ARCHIVE_URI = 'file:///cache/Rosemary%20backup.zip';
const ARCHIVE_PATH = '/cache/Rosemary backup.zip';
const sourceUris = ['file:///files/a.jpg', 'file:///files/b.jpg'];
const sourcePaths = ['/files/a.jpg', '/files/b.jpg'];
const extraction = { outputDirectoryUri: 'file:///cache/output', password: 'secret' };
const archiver = createDeviceArchiver();

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

beforeEach(resetDisk);

it('encrypts with AES-256 and passes decoded paths', async () => {
  await archiver.createArchive(ARCHIVE_URI, { sourceUris, password: 'secret' });

  expect(nativeModule.zipFilesWithPassword).toHaveBeenCalledWith(
    sourcePaths,
    ARCHIVE_PATH,
    'secret',
    'AES-256',
    1,
  );
});

it('creates a plain archive without a password', async () => {
  await archiver.createArchive(ARCHIVE_URI, { sourceUris });

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(sourcePaths, ARCHIVE_PATH, 1);
});

it.each([
  ['iOS', [0, 0.5, 1, 1]],
  ['Android', [0, 1, 1, 1]],
])('reports the share of files written from the events of %s', async (_name, values) => {
  const onProgress = jest.fn();
  nativeModule.zipFiles.mockImplementationOnce(async () => {
    for (const progress of values) DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  });

  await archiver.createArchive(ARCHIVE_URI, { sourceUris, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 1]);
});

it('rejects a cancellation only after native code has stopped', async () => {
  const controller = new AbortController();
  let hasStopped = false;
  nativeModule.zipFiles.mockImplementationOnce(async () => {
    controller.abort();
    await new Promise((resolve) => setTimeout(resolve));
    hasStopped = nativeModule.cancel.mock.calls.length === 1;
    throw createNativeError('ERR_CANCELLED');
  });

  await expect(
    archiver.createArchive(ARCHIVE_URI, { sourceUris, signal: controller.signal }),
  ).rejects.toMatchObject({ code: 'Cancelled' });

  expect(hasStopped).toBe(true);
});

it('extracts one entry with a password', async () => {
  await archiver.extractArchive(ARCHIVE_URI, { ...extraction, entryPath: 'a.json' });

  expect(nativeModule.unzipWithPassword).toHaveBeenCalledWith(
    ARCHIVE_PATH,
    '/cache/output',
    'secret',
    ['a.json'],
  );
});

it('extracts all of a plain archive', async () => {
  await archiver.extractArchive(ARCHIVE_URI, { ...extraction, password: undefined });

  expect(nativeModule.unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/cache/output', 'UTF-8', null);
});

it('lists uncompressed sizes', async () => {
  nativeModule.listContents.mockResolvedValueOnce([
    { path: 'a.json', size: 90, compressedSize: 40, isDirectory: false, isEncrypted: true },
  ]);

  expect(await archiver.listEntries(ARCHIVE_URI)).toEqual([
    { path: 'a.json', sizeBytes: 90, isEncrypted: true },
  ]);
});

it.each(['ERR_FILE_NOT_FOUND', 'ERR_CORRUPT_ARCHIVE'])(
  'reports %s in a listing as damage',
  async (code) => {
    nativeModule.listContents.mockRejectedValueOnce(createNativeError(code));

    await expect(archiver.listEntries(ARCHIVE_URI)).rejects.toMatchObject({
      code: 'DamagedBackup',
    });
  },
);

it.each([
  ['ERR_WRONG_PASSWORD', 'WrongPassword'],
  ['ERR_UNSAFE_PATH', 'UnsafeArchivePath'],
  ['ERR_UNZIP', 'DamagedBackup'],
])('reports %s in an extraction as %s', async (nativeCode, code) => {
  nativeModule.unzipWithPassword.mockRejectedValueOnce(createNativeError(nativeCode));

  await expect(archiver.extractArchive(ARCHIVE_URI, extraction)).rejects.toMatchObject({ code });
});

it('reports a failed extraction on a full disk as StorageFull', async () => {
  disk.freeBytes = 0;
  nativeModule.unzipWithPassword.mockRejectedValueOnce(createNativeError('ERR_UNZIP'));

  await expect(archiver.extractArchive(ARCHIVE_URI, extraction)).rejects.toMatchObject({
    code: 'StorageFull',
  });
});
