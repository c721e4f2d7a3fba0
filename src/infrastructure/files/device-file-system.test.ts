import { Platform } from 'react-native';

import { CACHE_URI, disk, DOCUMENT_URI, resetDisk } from '@test/mocks/expo-file-system.mock';

import { createDeviceFileSystem } from './device-file-system';
import { appendUriPath } from './file-uri';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);

const SOURCE_URI = `${CACHE_URI}/source.txt`;
const DESTINATION_URI = `${DOCUMENT_URI}/destination.txt`;
const MISSING_URI = `${CACHE_URI}/missing`;
const fileSystem = createDeviceFileSystem();

beforeEach(() => {
  resetDisk();
  disk.files.set(SOURCE_URI, Buffer.from('abc'));
});

it('reports its root directories without a trailing slash', () => {
  expect(fileSystem).toMatchObject({
    documentDirectoryUri: DOCUMENT_URI,
    cacheDirectoryUri: CACHE_URI,
    systemTemporaryDirectoryUri: Platform.OS === 'ios' ? 'file:///var/mobile/App/tmp' : null,
  });
});

it('keeps the files of a directory that is created twice', async () => {
  await fileSystem.createDirectory(CACHE_URI);

  expect(await fileSystem.getFileSize(SOURCE_URI)).toBe(3);
});

it.each([
  [2, 'ab'],
  [36, 'abc'],
])('reads a header of up to %i bytes and closes the file', async (byteCount, expectedText) => {
  const header = await fileSystem.readFileHeader(SOURCE_URI, byteCount);

  expect(Buffer.from(header).toString()).toBe(expectedText);
  expect(disk.openHandleCount).toBe(0);
});

it('lists direct children with decoded names', async () => {
  await fileSystem.writeTextFile(appendUriPath(DOCUMENT_URI, '100% é #1.txt'), '');
  await fileSystem.createDirectory(`${DOCUMENT_URI}/parent/child`);

  expect(await fileSystem.listDirectory(DOCUMENT_URI)).toEqual([
    {
      name: '100% é #1.txt',
      uri: `${DOCUMENT_URI}/100%25%20%C3%A9%20%231.txt`,
      isDirectory: false,
    },
    { name: 'parent', uri: `${DOCUMENT_URI}/parent`, isDirectory: true },
  ]);
});

it('deletes a directory with its files', async () => {
  await fileSystem.deleteDirectory(CACHE_URI);

  expect(disk.files.size).toBe(0);
});

it.each([
  ['listDirectory', []],
  ['getFileSize', null],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('resolves %s of a missing URI with %p', async (method, expected) => {
  await expect(fileSystem[method](MISSING_URI)).resolves.toEqual(expected);
});

it.each(['readTextFile', 'computeMd5', 'copyFile', 'moveFile'])(
  'rejects %s of a missing file',
  async (method) => {
    await expect(fileSystem[method](MISSING_URI, DESTINATION_URI)).rejects.toThrow(/file/);
  },
);

it.each([
  ['copyFile', 3],
  ['moveFile', null],
])('%s writes the destination and leaves a source of size %p', async (method, expectedSize) => {
  await fileSystem[method](SOURCE_URI, DESTINATION_URI);

  expect(await fileSystem.readTextFile(DESTINATION_URI)).toBe('abc');
  expect(await fileSystem.getFileSize(SOURCE_URI)).toBe(expectedSize);
});

it.each(['copyFile', 'moveFile'])('%s leaves an existing destination unchanged', async (method) => {
  await fileSystem.writeTextFile(DESTINATION_URI, 'existing');

  await expect(fileSystem[method](SOURCE_URI, DESTINATION_URI)).rejects.toThrow('already exists');

  expect(await fileSystem.readTextFile(DESTINATION_URI)).toBe('existing');
});

it('deletes the partial file of a failed copy', async () => {
  disk.freeBytes = 2;

  await expect(fileSystem.copyFile(SOURCE_URI, DESTINATION_URI)).rejects.toThrow();

  expect([...disk.files.keys()]).toEqual([SOURCE_URI]);
});

it.each([
  ['copyFile', [SOURCE_URI, DESTINATION_URI]],
  ['writeTextFile', [DESTINATION_URI, 'text']],
  ['createDirectory', [MISSING_URI]],
])('rejects %s with StorageFull whatever the native message is', async (method, parameters) => {
  disk.freeBytes = 0;

  await expect(fileSystem[method](...parameters)).rejects.toMatchObject({ code: 'StorageFull' });
});

it('computes the MD5 of a file', async () => {
  expect(await fileSystem.computeMd5(SOURCE_URI)).toBe('900150983cd24fb0d6963f7d28e17f72');
});
