import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  CACHE_URI,
  disk,
  PICKED_DIRECTORY_URI,
  resetDisk,
} from '@test/mocks/expo-file-system.mock';

import { createDeviceFileExporter } from './device-file-exporter';
import { createDeviceFileSystem } from './device-file-system';
import { deleteMediaFile, getMediaFileUri, moveFileToMedia } from './media-files';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const MEBIBYTE = 1024 * 1024;
const CONTENT = Buffer.alloc(10 * MEBIBYTE, 'abcdefg');
const FILE = { uri: `${CACHE_URI}/source.pdf`, name: 'Summary.pdf', mimeType: 'application/pdf' };
const SAVED_URI = `${PICKED_DIRECTORY_URI}/Summary.pdf`;
const exporter = createDeviceFileExporter();

beforeEach(() => {
  resetDisk();
  disk.files.set(FILE.uri, CONTENT);
});

it.each(['shareFile', 'saveFile'])('rejects %s of a missing file with NotFound', async (method) => {
  disk.files.clear();

  await expect(exporter[method](FILE)).rejects.toMatchObject({ code: 'NotFound' });
});

describe('shareFile', () => {
  it('shares a staged copy under the export name and keeps it for the receiver', async () => {
    await exporter.shareFile(FILE);

    const [sharedUri, options] = shareAsync.mock.calls[0];
    expect(sharedUri).toMatch(/\/staging\/[^/]+\/Summary\.pdf$/);
    expect(options).toEqual({ mimeType: 'application/pdf' });
    expect([...disk.files.keys()]).toEqual([FILE.uri, sharedUri]);
  });

  it('keeps one copy of a file that is shared twice', async () => {
    await exporter.shareFile(FILE);
    await exporter.shareFile(FILE);

    expect(disk.files.size).toBe(2);
  });

  it('leaves no copy of a media file that is then deleted', async () => {
    const fileSystem = createDeviceFileSystem();
    const mediaPath = await moveFileToMedia(fileSystem, FILE.uri);
    await exporter.shareFile({ ...FILE, uri: getMediaFileUri(fileSystem, mediaPath) });

    await deleteMediaFile(fileSystem, mediaPath);

    expect([...disk.files.keys()]).toEqual([]);
  });

  it('makes no copy of a file whose export name has a space', async () => {
    const uri = `${CACHE_URI}/Rosemary%20backup.zip`;
    disk.files.set(uri, CONTENT);

    await exporter.shareFile({ ...FILE, uri, name: 'Rosemary backup.zip' });

    expect(shareAsync).toHaveBeenCalledWith(uri, expect.anything());
  });

  it('makes no copy of a file that already has the export name', async () => {
    await exporter.shareFile({ ...FILE, name: 'source.pdf' });

    expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/pdf' });
  });
});

describe('saveFile', () => {
  it('copies every byte to the picked directory', async () => {
    expect(await exporter.saveFile(FILE)).toBe('saved');

    expect(disk.files.get(SAVED_URI).equals(CONTENT)).toBe(true);
  });

  it('reads at most 4 MiB at a time', async () => {
    await exporter.saveFile(FILE);

    expect(disk.largestReadBytes).toBe(4 * MEBIBYTE);
  });

  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();

    await exporter.saveFile(FILE, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  });

  it('numbers the name instead of replacing an existing file', async () => {
    disk.files.set(SAVED_URI, Buffer.from('existing'));

    await exporter.saveFile(FILE);

    expect(disk.files.get(SAVED_URI).toString()).toBe('existing');
    expect(disk.files.has(`${PICKED_DIRECTORY_URI}/Summary%20(1).pdf`)).toBe(true);
  });

  it('resolves as cancelled when the picker is closed', async () => {
    disk.isPickerCancelled = true;

    expect(await exporter.saveFile(FILE)).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(new Error('in progress'));

    await expect(exporter.saveFile(FILE)).rejects.toThrow('in progress');
  });

  it('deletes the partial file when the signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await exporter.saveFile(FILE, options)).toBe('cancelled');

    expect([...disk.files.keys()]).toEqual([FILE.uri]);
  });

  it('leaves no partial file or open handle when storage fills', async () => {
    disk.freeBytes = 5 * MEBIBYTE;

    await expect(exporter.saveFile(FILE)).rejects.toMatchObject({ code: 'StorageFull' });

    expect([...disk.files.keys()]).toEqual([FILE.uri]);
    expect(disk.openHandleCount).toBe(0);
  });

  if (Platform.OS === 'android') {
    it('rejects when the document provider truncates instead of appending', async () => {
      disk.isAppendIgnored = true;

      await expect(exporter.saveFile(FILE)).rejects.toThrow('file.size is 4194304');
    });
  }
});
