import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { disk, resetDisk } from '@test/mocks/expo-file-system.mock';

import { createDeviceDocumentPicker } from './device-document-picker';

jest.mock('expo-file-system', () =>
  jest.requireActual('@test/mocks/expo-file-system.mock').loadExpoFileSystem(),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ORIGINAL_URI =
  Platform.OS === 'ios' ? 'file:///shared/Voicemail.M4A' : 'content://provider/document/audio%3A7';
const OPTIONS = { mimeTypes: ['audio/*'], maxSizeBytes: 5 };
const picker = createDeviceDocumentPicker();

function selectDocument(content, size = content.length) {
  const uri =
    Platform.OS === 'ios' ? 'file:///var/mobile/App/tmp/app-Inbox/Voicemail.M4A' : ORIGINAL_URI;
  disk.files.set(ORIGINAL_URI, Buffer.from(content)).set(uri, Buffer.from(content));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'Voicemail.M4A', size }],
  });
}

beforeEach(resetDisk);

it('returns a staged copy of a file at the size limit', async () => {
  selectDocument('hello');

  const { uri, ...metadata } = await picker.pickDocument(OPTIONS);

  expect(metadata).toEqual({ name: 'Voicemail.M4A', sizeBytes: 5 });
  expect(uri).toMatch(/\/staging\/[\w-]+\.m4a$/);
  expect(disk.files.get(uri).toString()).toBe('hello');
});

it('leaves only the original and the staged copy', async () => {
  selectDocument('hello');

  const { uri } = await picker.pickDocument(OPTIONS);

  expect([...disk.files.keys()]).toEqual([ORIGINAL_URI, uri]);
});

it('filters by MIME type and disables the copy that the library makes', async () => {
  selectDocument('hello');

  await picker.pickDocument(OPTIONS);

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['audio/*'], copyToCacheDirectory: false });
});

it('returns null when the picker is closed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickDocument(OPTIONS)).toBeNull();
});

it('rejects an oversized file before any write', async () => {
  selectDocument('hello!');
  disk.freeBytes = 0;

  await expect(picker.pickDocument(OPTIONS)).rejects.toMatchObject({ code: 'FileTooLarge' });
});

it.each([6, null])('leaves no copy of an oversized file with reported size %p', async (size) => {
  selectDocument('hello!', size);

  await expect(picker.pickDocument(OPTIONS)).rejects.toMatchObject({ code: 'FileTooLarge' });

  expect([...disk.files.keys()]).toEqual([ORIGINAL_URI]);
});
