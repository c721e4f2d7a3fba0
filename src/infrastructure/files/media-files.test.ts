import { FakeFileSystem } from '@test/fakes/file-system.fake';

import {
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
