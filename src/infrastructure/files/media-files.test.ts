import { FakeFileSystem } from '@test/fakes/file-system.fake';

import {
  copyFileToMedia,
  deleteMediaFile,
  getLoadableMediaUri,
  getMediaFileUri,
  moveFileToMedia,
} from './media-files';

const SOURCE_URI = 'file:///app/Caches/ImagePicker/Beach.JPG';
const MEDIA_PATH = 'journal/media/00000000-0000-4000-8000-000000000001.jpg';
let fileSystem;

beforeEach(() => {
  fileSystem = new FakeFileSystem();
  fileSystem.seedFile(SOURCE_URI, 'pixels');
});

it('moves a file to a new media path that keeps only its extension', async () => {
  const mediaPath = await moveFileToMedia(fileSystem, SOURCE_URI);

  expect(mediaPath).toMatch(/^journal\/media\/[0-9a-f-]{36}\.jpg$/);
  expect(fileSystem.listFileUris()).toEqual([`file:///app/Documents/${mediaPath}`]);
});

it('never replaces the file at a given media path', async () => {
  const existingUri = fileSystem.seedFile(getMediaFileUri(fileSystem, MEDIA_PATH), 'existing');

  await expect(moveFileToMedia(fileSystem, SOURCE_URI, MEDIA_PATH)).rejects.toThrow('exists');

  expect(await fileSystem.readTextFile(existingUri)).toBe('existing');
});

it('keeps the source of a copy', async () => {
  const mediaPath = await copyFileToMedia(fileSystem, SOURCE_URI);

  expect(fileSystem.listFileUris()).toEqual([SOURCE_URI, `file:///app/Documents/${mediaPath}`]);
});

it('leaves only the source when a copy does not fit', async () => {
  fileSystem.freeBytes = 5;

  await expect(copyFileToMedia(fileSystem, SOURCE_URI)).rejects.toMatchObject({
    code: 'StorageFull',
  });

  expect(fileSystem.listFileUris()).toEqual([SOURCE_URI]);
});

it('deletes the staged copy when its move fails', async () => {
  jest.spyOn(fileSystem, 'moveFile').mockRejectedValue(new Error('EIO'));

  await expect(copyFileToMedia(fileSystem, SOURCE_URI)).rejects.toThrow('EIO');

  expect(fileSystem.listFileUris()).toEqual([SOURCE_URI]);
});

it('resolves a media path after the document directory moves', async () => {
  const mediaPath = await moveFileToMedia(fileSystem, SOURCE_URI);

  fileSystem.moveDocumentDirectory();

  expect(await fileSystem.readTextFile(getLoadableMediaUri(fileSystem, mediaPath))).toBe('pixels');
});

it('deletes a media file', async () => {
  const mediaPath = await moveFileToMedia(fileSystem, SOURCE_URI);

  await deleteMediaFile(fileSystem, mediaPath);

  expect(fileSystem.listFileUris()).toEqual([]);
});

it('refuses to delete a file outside the media directory', async () => {
  const databaseUri = fileSystem.seedFile('file:///app/Documents/journal/journal.db');

  await expect(deleteMediaFile(fileSystem, 'journal/journal.db')).rejects.toThrow();

  expect(fileSystem.listFileUris()).toContain(databaseUri);
});
